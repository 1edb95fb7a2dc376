"""Field work on an order. The REST actions and the queued operations both call these functions.

Queued work may have been done before a cancellation reached the phone. It is therefore stored on
a cancelled order too, and a queued completion replaces the cancellation.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.db.models import QuerySet
from django.template.defaultfilters import pluralize
from rest_framework.exceptions import ValidationError

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.conflicts import save_bulk_edit, save_order_edit
from wrenchline.orders.models import UNFINISHED_STATUSES, OrderStatus, StepOutcome, WorkOrder
from wrenchline.orders.services import check_not_cancelled, check_not_done
from wrenchline.orders.steps import apply_step_changes
from wrenchline.plans.calibration import refresh_calibration
from wrenchline.plans.models import ScheduleBasis
from wrenchline.plans.schedule import add_interval


@dataclass(frozen=True)
class FieldEntry:
    values: dict[str, Any]
    recorded_at: datetime
    is_queued: bool


def start_order(write: WriteTransaction, order: WorkOrder, entry: FieldEntry) -> None:
    _check_accepts_entry(order, entry)
    if order.started_at is not None:
        return
    save_order_edit(
        write,
        order,
        status=OrderStatus.IN_PROGRESS if order.status == OrderStatus.OPEN else order.status,
        started_at=entry.recorded_at,
        started_by_id=write.user_id,
        assignee_id=order.assignee_id or write.user_id,
    )


def record_step(write: WriteTransaction, order: WorkOrder, entry: FieldEntry) -> None:
    _check_accepts_entry(order, entry)
    steps_by_id = {step["id"]: step for step in order.step_results}
    step_id = str(entry.values["step_id"])
    if step_id not in steps_by_id:
        raise ValidationError({"stepId": "This step is not on the order's checklist."})
    steps_by_id[step_id] = apply_step_changes(
        steps_by_id[step_id], entry.values, user_id=write.user_id, recorded_at=entry.recorded_at
    )
    steps = list(steps_by_id.values())
    has_failed_step = any(step["outcome"] == StepOutcome.NOT_OK for step in steps)
    save_order_edit(write, order, step_results=steps, has_failed_step=has_failed_step)


def set_codes(write: WriteTransaction, order: WorkOrder, entry: FieldEntry) -> None:
    _check_accepts_entry(order, entry)
    save_order_edit(write, order, **entry.values)


def complete_order(write: WriteTransaction, order: WorkOrder, entry: FieldEntry) -> None:
    """Complete `order`, setting the codes in `entry.values` first."""
    _check_accepts_entry(order, entry)
    _check_is_completable(order, entry)
    save_order_edit(
        write,
        order,
        **entry.values,
        status=OrderStatus.DONE,
        completed_at=entry.recorded_at,
        completed_by_id=write.user_id,
        completed_version=write.version,
        received_at=write.now,
        to_print=False,
    )
    _reschedule_from_completion(write, order, entry.recorded_at)
    if order.is_calibration:
        refresh_calibration(write, order.object)


def cancel_order(write: WriteTransaction, order: WorkOrder, entry: FieldEntry) -> None:
    check_not_done(order)
    if order.status == OrderStatus.CANCELLED:
        return
    save_order_edit(
        write, order, **_build_cancellation(write, entry.values["note"], entry.recorded_at)
    )


def cancel_unfinished_orders(
    write: WriteTransaction, orders: QuerySet[WorkOrder], *, note: str
) -> None:
    unfinished_orders = orders.filter(status__in=UNFINISHED_STATUSES)
    save_bulk_edit(write, unfinished_orders, **_build_cancellation(write, note, write.now))


def _build_cancellation(
    write: WriteTransaction, note: str, cancelled_at: datetime
) -> dict[str, Any]:
    return {
        "status": OrderStatus.CANCELLED,
        "cancelled_at": cancelled_at,
        "cancelled_by_id": write.user_id,
        "cancel_note": note,
        "received_at": write.now,
        "to_print": False,
    }


def _check_accepts_entry(order: WorkOrder, entry: FieldEntry) -> None:
    check_not_done(order)
    if not entry.is_queued:
        check_not_cancelled(order)


def _check_is_completable(order: WorkOrder, entry: FieldEntry) -> None:
    if order.status == OrderStatus.OPEN:
        raise RuleViolationError("Start the order before completing it.", "order_not_started")
    errors = {}
    if unmarked_count := sum(not step["done"] for step in order.step_results):
        errors["stepResults"] = f"Mark {unmarked_count} remaining step{pluralize(unmarked_count)}."
    if entry.values.get("feedback_code", order.feedback_code_id) is None:
        errors["feedbackCodeId"] = "Choose a feedback code."
    if errors:
        raise ValidationError(errors)


def _reschedule_from_completion(
    write: WriteTransaction, order: WorkOrder, completed_at: datetime
) -> None:
    plan = order.plan
    if plan is None or plan.schedule_basis != ScheduleBasis.COMPLETION_DATE:
        return
    # A device time outside the order's lifetime comes from a wrong clock.
    if not order.created_at <= completed_at <= write.now:
        completed_at = write.now
    # After a cancellation the plan may have generated a newer order, which now sets the date.
    if not plan.orders.filter(number__gt=order.number).exists():
        completion_day = write.organisation.get_local_date(completed_at)
        write.update_record(plan, next_due=add_interval(plan, completion_day))
