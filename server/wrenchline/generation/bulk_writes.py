"""The two statements that store a batch.

They bypass `bulk_create`, which spends most of its time escaping the JSON of the checklists.
"""

from datetime import date
from typing import Any
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS, connection, connections

from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.models import WorkOrder

_ADVANCE_PLANS_SQL = """
    UPDATE plans_maintenanceplan plan
    SET last_generated = plan.next_due, next_due = advance.next_due, version = %s
    FROM unnest(%s::uuid[], %s::date[]) AS advance (plan_id, next_due)
    WHERE plan.id = advance.plan_id
"""


def insert_orders(write: WriteTransaction, rows: list[dict[str, Any]]) -> None:
    """Store `rows`, which are keyed by column name. Omitted columns take the model's defaults."""
    fields = {field.attname: field for field in WorkOrder._meta.fields}
    database = connections[DEFAULT_DB_ALIAS]

    def adapt_row(row: dict[str, Any]) -> dict[str, Any]:
        return {name: fields[name].get_db_prep_save(value, database) for name, value in row.items()}

    template = WorkOrder(
        organisation=write.organisation, version=write.version, created_at=write.now
    )
    default_row = adapt_row({name: getattr(template, name) for name in fields})
    with (
        database.wrap_database_errors,
        database.cursor() as cursor,
        cursor.copy(f"COPY orders_workorder ({', '.join(fields)}) FROM STDIN") as copy,
    ):
        for row in rows:
            copy.write_row(list((default_row | adapt_row(row)).values()))


def advance_plans(write: WriteTransaction, next_due_by_plan: dict[UUID, date]) -> None:
    """Set each plan's new `next_due`, and move the previous one to `last_generated`."""
    with connection.cursor() as cursor:
        cursor.execute(
            _ADVANCE_PLANS_SQL,
            [write.version, list(next_due_by_plan), list(next_due_by_plan.values())],
        )
