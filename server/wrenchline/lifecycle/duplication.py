"""Copies an object with its plans, for a row of identical machines."""

import uuid
from typing import Any

from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.services import create_object
from wrenchline.plans.models import MaintenancePlan
from wrenchline.plans.recurrence import Recurrence
from wrenchline.plans.services import create_plan

COPIED_OBJECT_FIELDS = ["parent", "name", "type", "manufacturer", "notes"]
COPIED_PLAN_FIELDS = [
    "title",
    "kind",
    "interval_value",
    "interval_unit",
    "schedule_basis",
    "start_date",
    "lead_days",
    "output",
    "recipient_group_id",
    "printer_id",
    "active",
    "is_calibration",
]


def duplicate_object(
    write: WriteTransaction, *, source: MaintenanceObject, values: dict[str, Any]
) -> MaintenanceObject:
    copied_values = {name: getattr(source, name) for name in COPIED_OBJECT_FIELDS}
    duplicate = create_object(write, values=copied_values | values)
    for plan in source.plans.select_related("default_assignee"):
        _duplicate_plan(write, plan, duplicate)
    return duplicate


def _duplicate_plan(
    write: WriteTransaction, source: MaintenancePlan, target_object: MaintenanceObject
) -> None:
    values = {name: getattr(source, name) for name in COPIED_PLAN_FIELDS}
    values["object"] = target_object
    values["steps"] = [{**step, "id": str(uuid.uuid4())} for step in source.steps]
    if source.default_assignee and source.default_assignee.active:
        values["default_assignee"] = source.default_assignee
    plan = create_plan(write, values=values)
    # `start_date` stays, since moving it from Jan 31 to Feb 28 would change the day of the month.
    recurrence = Recurrence(plan.start_date, plan.interval_value, plan.interval_unit)
    due_dates = recurrence.iterate_occurrences(write.organisation.get_today())
    write.update_record(plan, next_due=next(due_dates))
