"""A planner's changes to orders. A technician's changes are in `transitions.py`."""

from typing import Any

from django.db.models import Max
from rest_framework.exceptions import ValidationError

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.conflicts import save_bulk_edit, save_order_edit
from wrenchline.orders.models import OrderStatus, WorkOrder
from wrenchline.orders.steps import build_step_results


def get_next_order_number(write: WriteTransaction) -> int:
    """Orders are never deleted and `write` holds the lock, so the numbers have no gaps."""
    orders = WorkOrder.objects.filter(organisation=write.organisation)
    last_number: int = orders.aggregate(last_number=Max("number", default=0))["last_number"]
    return last_number + 1


def create_order(write: WriteTransaction, *, values: dict[str, Any]) -> WorkOrder:
    values = dict(values)
    step_results = build_step_results(values.pop("steps", []), previous_readings={})
    order = WorkOrder(**values, number=get_next_order_number(write), step_results=step_results)
    write.insert_record(order)
    return order


def update_order(write: WriteTransaction, *, order: WorkOrder, changes: dict[str, Any]) -> None:
    check_not_done(order)
    check_not_cancelled(order)
    if "steps" in changes:
        raise ValidationError({"steps": "The checklist of an existing order cannot be changed."})
    if "object" in changes and changes["object"].id != order.object_id:
        raise ValidationError({"objectId": "An order cannot be moved to another object."})
    save_order_edit(write, order, **changes)


def update_orders(
    write: WriteTransaction, *, orders: list[WorkOrder], changes: dict[str, Any]
) -> list[WorkOrder]:
    """Apply `changes` to all `orders` and return the stored rows, or raise and change none."""
    for order in orders:
        check_not_done(order)
        check_not_cancelled(order)
    queryset = WorkOrder.objects.filter(id__in=[order.id for order in orders])
    save_bulk_edit(write, queryset, **changes)
    return list(queryset.order_by("number"))


def check_not_done(order: WorkOrder) -> None:
    if order.status == OrderStatus.DONE:
        raise RuleViolationError(
            f"Order #{order.number} is already done and cannot be changed.", "order_done"
        )


def check_not_cancelled(order: WorkOrder) -> None:
    if order.status == OrderStatus.CANCELLED:
        raise RuleViolationError(f"Order #{order.number} was cancelled.", "order_cancelled")
