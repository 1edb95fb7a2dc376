"""Loads orders and events with everything that the shared templates in `parts/` show."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from django.db.models import Count, Func, IntegerField, Prefetch, QuerySet, Sum
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.core.models import Organisation
from wrenchline.events.models import Event
from wrenchline.orders.models import UNFINISHED_STATUSES, OrderStatus, StepOutcome, WorkOrder
from wrenchline.orders.steps import Reading, StepResult
from wrenchline.resources.models import Resource

# Bounds the rendering time and memory of one request.
MAX_ROW_COUNT = 3000

CODE_FIELDS = ("cause_code", "fault_code", "feedback_code")


@dataclass(frozen=True, kw_only=True)
class ChecklistStep:
    text: str
    measurement: dict[str, Any] | None
    previous_reading: Reading | None
    readings: list[Resource]
    outcome: StepOutcome | None
    note: str
    marked_by_name: str
    marked_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class OrderDetails:
    order: WorkOrder
    steps: list[ChecklistStep]
    resources: list[Resource]
    """The resources that are not the reading of a step."""
    is_unfinished: bool
    delay_in_days: int
    """From the due date to the completion, or to today while unfinished. 0 if not late."""


def load_order_details(
    organisation: Organisation, orders: QuerySet[WorkOrder]
) -> list[OrderDetails]:
    users = User.objects.filter(organisation=organisation).values_list("id", "display_name")
    user_names = {str(user_id): name for user_id, name in users}
    orders = orders.select_related(
        "object", "assignee", "started_by", "completed_by", "cancelled_by", *CODE_FIELDS
    ).prefetch_related(_prefetch_resources())
    return [
        OrderDetails(
            order=order,
            steps=[_build_step(order, step, user_names) for step in order.step_results],
            resources=[resource for resource in order.resources.all() if not resource.step_id],
            is_unfinished=order.status in UNFINISHED_STATUSES,
            delay_in_days=_compute_delay(organisation, order),
        )
        for order in orders
    ]


def load_events(events: QuerySet[Event]) -> list[Event]:
    events = events.select_related(
        "object", "work_order", "follow_up_order", "created_by", "voided_by", *CODE_FIELDS
    )
    return list(events.prefetch_related(_prefetch_resources()).order_by("occurred_at", "id"))


def count_order_rows(orders: QuerySet[WorkOrder]) -> int:
    """Count `orders` with their steps and resources. Rendering time grows with this number."""
    step_count = Func("step_results", function="jsonb_array_length", output_field=IntegerField())
    row_count: int = orders.aggregate(total=Count("id") + Sum(step_count, default=0))["total"]
    return row_count + Resource.objects.filter(work_order__in=orders).count()


def get_closing_time(order: WorkOrder) -> datetime | None:
    """Return when `order` was completed or cancelled, but no time after the server received it."""
    device_time = order.completed_at or order.cancelled_at
    return min(device_time, order.received_at) if device_time and order.received_at else device_time


def _prefetch_resources() -> "Prefetch[str]":
    resources = Resource.objects.select_related("person", "tool_object", "created_by")
    return Prefetch("resources", resources.order_by("recorded_at", "version", "id"))


def _build_step(order: WorkOrder, step: StepResult, user_names: dict[str, str]) -> ChecklistStep:
    return ChecklistStep(
        text=step["text"],
        measurement=step["measurement"],
        previous_reading=_parse_reading(step["previousReading"]),
        readings=[row for row in order.resources.all() if str(row.step_id) == step["id"]],
        outcome=StepOutcome(step["outcome"]) if step["outcome"] else None,
        note=step["note"],
        marked_by_name=user_names.get(step["markedBy"], ""),
        marked_at=datetime.fromisoformat(step["markedAt"]) if step["markedAt"] else None,
    )


def _parse_reading(reading: dict[str, str] | None) -> Reading | None:
    if reading is None:
        return None
    return Reading(Decimal(reading["value"]), datetime.fromisoformat(reading["recordedAt"]))


def _compute_delay(organisation: Organisation, order: WorkOrder) -> int:
    if order.status == OrderStatus.CANCELLED:
        return 0
    last_day = organisation.get_local_date(get_closing_time(order) or timezone.now())
    return max((last_day - order.due_date).days, 0)
