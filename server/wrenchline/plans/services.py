from copy import copy
from datetime import date
from itertools import islice
from typing import Any

from rest_framework.exceptions import ValidationError

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import CALIBRATABLE_TYPES, ChangeKind
from wrenchline.objects.services import log_change
from wrenchline.plans.calibration import refresh_calibration
from wrenchline.plans.models import EMAIL_OUTPUTS, MaintenancePlan
from wrenchline.plans.schedule import compute_next_due, describe_schedule, iterate_due_dates

PREVIEW_DATE_COUNT = 4


def create_plan(write: WriteTransaction, *, values: dict[str, Any]) -> MaintenancePlan:
    plan = _build_new_plan(values)
    _check_plan(write, plan)
    write.insert_record(plan)
    refresh_calibration(write, plan.object)
    return plan


def update_plan(write: WriteTransaction, *, plan: MaintenancePlan, changes: dict[str, Any]) -> None:
    if changes.get("object", plan.object) != plan.object:
        raise ValidationError({"objectId": "A plan cannot be moved to another object."})
    edited_plan = _build_edited_plan(plan, changes, write.organisation.get_today())
    _check_plan(write, edited_plan)
    log_schedule_change(write, plan, edited_plan)
    write.update_record(plan, **changes, next_due=edited_plan.next_due)
    if "is_calibration" in changes:
        unfinished_orders = plan.orders.filter(received_at=None)
        write.update_records(unfinished_orders, is_calibration=plan.is_calibration)
    refresh_calibration(write, plan.object)


def delete_plan(write: WriteTransaction, *, plan: MaintenancePlan) -> None:
    if plan.orders.exists():
        raise RuleViolationError(
            "This plan has work orders, so it can only be deactivated.", "plan_has_orders"
        )
    write.delete_record(plan)
    refresh_calibration(write, plan.object)


def log_schedule_change(
    write: WriteTransaction, stored_plan: MaintenancePlan, edited_plan: MaintenancePlan
) -> None:
    old_schedule, new_schedule = describe_schedule(stored_plan), describe_schedule(edited_plan)
    if new_schedule != old_schedule:
        log_change(
            write,
            object_id=edited_plan.object_id,
            kind=ChangeKind.PLAN_SCHEDULE,
            plan_title=edited_plan.title,
            old_value=old_schedule,
            new_value=new_schedule,
        )


def preview_due_dates(
    *, plan: MaintenancePlan | None, values: dict[str, Any], today: date
) -> list[date]:
    """Return the next due dates that saving `values` on an active plan would give."""
    if plan is None:
        plan = _build_new_plan(values)
    else:
        plan = _build_edited_plan(plan, {**values, "active": True}, today)
    return list(islice(iterate_due_dates(plan, today), PREVIEW_DATE_COUNT))


def _build_new_plan(values: dict[str, Any]) -> MaintenancePlan:
    return MaintenancePlan(**values, next_due=values["start_date"])


def _build_edited_plan(
    plan: MaintenancePlan, changes: dict[str, Any], today: date
) -> MaintenancePlan:
    """Return an unsaved copy of `plan` with `changes` applied."""
    edited_plan = copy(plan)
    for field_name, value in changes.items():
        setattr(edited_plan, field_name, value)
    edited_plan.next_due = compute_next_due(plan, changes, today)
    return edited_plan


def _check_plan(write: WriteTransaction, plan: MaintenancePlan) -> None:
    if plan.output in EMAIL_OUTPUTS and plan.recipient_group_id is None:
        raise ValidationError({"recipientGroupId": "Choose who receives the e-mail."})
    if plan.certificate_date and plan.certificate_date > write.organisation.get_today():
        raise ValidationError({"certificateDate": "The last calibration cannot be in the future."})
    if not plan.is_calibration:
        return
    if plan.object.type not in CALIBRATABLE_TYPES:
        raise ValidationError(
            {"isCalibration": "Only a tool or measuring instrument can have a calibration plan."}
        )
    if other_plan := plan.object.plans.filter(is_calibration=True).exclude(id=plan.id).first():
        raise ValidationError(
            {"isCalibration": f"“{other_plan.title}” is already this object's calibration."}
        )
