"""Reads one page of an organisation's changes."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import compress
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Q, QuerySet

from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import OrganisationSerializer
from wrenchline.core.models import Organisation, OrganisationCounter, Tombstone
from wrenchline.core.rows import Row, read_rows
from wrenchline.sync.cursor import MIN_ID, Cursor
from wrenchline.sync.tables import TABLES, ReplicatedTable

_HAS_CHANGES_SQL = """(
    SELECT true FROM {db_table}
    WHERE organisation_id = %(organisation_id)s AND (version, id) > (%(version)s, %(id)s)
    ORDER BY version, id LIMIT 1
)"""


def pull_changes(user: User, cursor: Cursor | None, page_size: int) -> dict[str, Any]:
    """Return the page after `cursor`, in the form that `ChangePageSerializer` describes."""
    counters = OrganisationCounter.objects.filter(organisation=user.organisation)
    counter = counters.get()
    start = _choose_start(user, cursor, counter)
    page = {
        "cursor": str(start),
        "hasMore": False,
        "reset": start != cursor,
        "totalCount": None,
        "organisation": None,
        "records": _build_empty_records(),
        "tombstones": [],
    }
    # Most pulls find no change, and they need no transaction.
    if start != start.advance_to(counter.version):
        with _read_snapshot():
            counter = counters.select_related("organisation").get()
            page |= _read_page(counter, user, start, page_size, count_rows=start != cursor)
    return page


@contextmanager
def _read_snapshot() -> Iterator[None]:
    """Let all queries see one state. Otherwise a row that changes between them leaves its page."""
    is_outermost = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        yield


def _choose_start(user: User, cursor: Cursor | None, counter: OrganisationCounter) -> Cursor:
    """Start over after a restored backup or a change of role."""
    if (
        cursor is not None
        and (cursor.epoch, cursor.role) == (counter.epoch, user.role)
        and 0 <= cursor.initial_version <= counter.version
        and 0 <= cursor.version <= counter.version
    ):
        return cursor
    return Cursor(counter.epoch, user.role, counter.version, version=0, record_id=MIN_ID)


def _read_page(
    counter: OrganisationCounter, user: User, start: Cursor, page_size: int, *, count_rows: bool
) -> dict[str, Any]:
    """Read a page of the first sync or a page of later changes, never a mixture.

    A later change is delivered whatever its age, because the phone may hold the row.
    """
    organisation = counter.organisation
    last_version = start.initial_version if start.is_in_first_sync else counter.version
    is_pending = Q(organisation=organisation, version__lte=last_version) & start.match_rows_after()
    tables = [table for table in TABLES if user.role in table.roles]
    tombstones = Tombstone.objects.filter(
        is_pending,
        version__gt=start.initial_version,
        table__in=[table.model.table_name for table in tables],
    )
    querysets = {
        table: _select_rows(table, organisation, user, start).filter(is_pending)
        for table in _find_changed_tables(tables, organisation, start)
    }
    last_key = _find_last_key([tombstones, *querysets.values()], page_size)
    end = start.advance_to(*last_key) if last_key else start.advance_to(last_version)
    records = _build_empty_records()
    for table, queryset in querysets.items():
        page_queryset = queryset.filter(end.match_rows_up_to())
        records[table.model.table_name] = _read_redacted_rows(table, page_queryset, user)
    deletions = tombstones.filter(end.match_rows_up_to()).values_list("table", "record_id")
    return {
        "cursor": str(end),
        "hasMore": end != start.advance_to(counter.version),
        "totalCount": sum(rows.count() for rows in querysets.values()) if count_rows else None,
        "organisation": OrganisationSerializer(organisation).data,
        "records": records,
        "tombstones": [{"table": table, "id": record_id} for table, record_id in deletions],
    }


def _build_empty_records() -> dict[str, list[Row]]:
    return {table.model.table_name: [] for table in TABLES}


def _find_changed_tables(
    tables: list[ReplicatedTable], organisation: Organisation, start: Cursor
) -> list[ReplicatedTable]:
    """Return those of `tables` that have a row after `start`.

    Most pulls deliver one change. Building a queryset for every table would be most of their cost.
    """
    subqueries = [_HAS_CHANGES_SQL.format(db_table=table.model._meta.db_table) for table in tables]
    with connection.cursor() as cursor:
        cursor.execute(
            f"SELECT {', '.join(subqueries)}",
            {"organisation_id": organisation.id, "version": start.version, "id": start.record_id},
        )
        return list(compress(tables, cursor.fetchone()))


def _select_rows(
    table: ReplicatedTable, organisation: Organisation, user: User, start: Cursor
) -> QuerySet[Any]:
    queryset = table.model._default_manager.all()
    if table.owner_field:
        queryset = queryset.filter(**{table.owner_field: user})
    if table.build_recency_condition and start.is_in_first_sync:
        queryset = queryset.filter(table.build_recency_condition(organisation))
    return queryset


def _find_last_key(querysets: list[QuerySet[Any]], page_size: int) -> tuple[int, UUID] | None:
    """Return the `(version, id)` of the page's last row, or None if no row follows the page."""
    keys, *other_keys = (
        queryset.order_by("version", "id").values_list("version", "id")[: page_size + 1]
        for queryset in querysets
    )
    if other_keys:
        keys = keys.union(*other_keys, all=True).order_by("version", "id")
    boundary_keys = list(keys[page_size - 1 : page_size + 1])
    return boundary_keys[0] if len(boundary_keys) == 2 else None


def _read_redacted_rows(table: ReplicatedTable, queryset: QuerySet[Any], user: User) -> list[Row]:
    rows = read_rows(table.serializer_class, queryset)
    return [table.redact_row(row, user) for row in rows] if table.redact_row else rows
