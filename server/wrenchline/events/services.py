from typing import Any

from django.db.models import Max
from rest_framework.exceptions import ValidationError

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.idempotency import UNUSABLE_ID_MESSAGE
from wrenchline.core.transactions import WriteTransaction
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.services import create_order


def create_event(write: WriteTransaction, *, values: dict[str, Any]) -> Event:
    values = {**values, "created_by_id": write.user_id, "received_at": write.now}
    follow_up = values.pop("follow_up", None)
    event = Event(**values)
    if follow_up:
        event.follow_up_order = _create_follow_up_order(write, event, follow_up)
    write.insert_record(event)
    _refresh_last_event_at(write, event.object)
    return event


def void_event(write: WriteTransaction, *, event: Event, reason: str) -> None:
    """Mark `event` as wrong. A repeated call keeps the first reason."""
    if event.voided_at is not None:
        return
    write.update_record(event, voided_at=write.now, voided_by_id=write.user_id, void_reason=reason)
    _refresh_last_event_at(write, event.object)


def check_not_voided(event: Event) -> None:
    if event.voided_at is not None:
        raise RuleViolationError("This event was voided and cannot be changed.", "event_voided")


def _create_follow_up_order(
    write: WriteTransaction, event: Event, values: dict[str, Any]
) -> WorkOrder:
    if WorkOrder.objects.filter(id=values["id"]).exists():
        raise ValidationError({"followUp": {"id": UNUSABLE_ID_MESSAGE}})
    return create_order(
        write, values={**values, "object": event.object, "description": event.description}
    )


def _refresh_last_event_at(write: WriteTransaction, record: MaintenanceObject) -> None:
    events = record.events.filter(voided_at=None)
    last_event_at = events.aggregate(last_event_at=Max("occurred_at"))["last_event_at"]
    if last_event_at != record.last_event_at:
        write.update_record(record, last_event_at=last_event_at)
