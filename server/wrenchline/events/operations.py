"""The event writes that a phone can queue."""

from wrenchline.core.idempotency import find_replayed_record
from wrenchline.core.operations import OperationHandler, QueuedOperation, get_target_record
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.events import services
from wrenchline.events.models import Event
from wrenchline.events.serializers import EventSerializer, EventVoidSerializer
from wrenchline.orders.operations import FIELD_WORK_ROLES


def apply_create(write: WriteTransaction, operation: QueuedOperation) -> None:
    body = {**operation.payload, "id": operation.record_id}
    if find_replayed_record(Event.objects.filter(organisation=write.organisation), body):
        return
    services.create_event(write, values=validate_input(EventSerializer, body, operation.request))


def apply_void(write: WriteTransaction, operation: QueuedOperation) -> None:
    event = get_target_record(Event, write, operation)
    values = validate_input(EventVoidSerializer, operation.payload, operation.request)
    services.void_event(write, event=event, reason=values["reason"])


OPERATION_HANDLERS = [
    OperationHandler("event.create", EventSerializer, FIELD_WORK_ROLES, apply_create),
    OperationHandler("event.void", EventVoidSerializer, FIELD_WORK_ROLES, apply_void),
]
