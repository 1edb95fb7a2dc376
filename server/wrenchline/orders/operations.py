"""Pairs each order transition with its input serializer, for REST and for `POST /sync`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.request import Request

from wrenchline.core.operations import OperationHandler, QueuedOperation, get_target_record
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import ApiSerializer, validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders import transitions
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.serializers import (
    CancellationSerializer,
    OrderCodesSerializer,
    StepChangeSerializer,
)
from wrenchline.orders.transitions import FieldEntry

FIELD_WORK_ROLES = ALL_ROLES


@dataclass(frozen=True)
class OrderTransition:
    name: str
    serializer_class: type[ApiSerializer] | None
    service: Callable[[WriteTransaction, WorkOrder, FieldEntry], None]

    def apply_request(self, write: WriteTransaction, order: WorkOrder, request: Request) -> None:
        values = self._validate_body(request.data, request)
        self.service(write, order, FieldEntry(values, write.now, is_queued=False))

    def apply_operation(self, write: WriteTransaction, operation: QueuedOperation) -> UUID:
        order = get_target_record(WorkOrder, write, operation)
        values = self._validate_body(operation.payload, operation.request)
        self.service(write, order, FieldEntry(values, operation.recorded_at, is_queued=True))
        return order.id

    def _validate_body(self, body: object, request: Request) -> dict[str, Any]:
        return validate_input(self.serializer_class, body, request) if self.serializer_class else {}


START = OrderTransition("order.start", None, transitions.start_order)
STEP = OrderTransition("order.step", StepChangeSerializer, transitions.record_step)
CODES = OrderTransition("order.codes", OrderCodesSerializer, transitions.set_codes)
COMPLETE = OrderTransition("order.complete", OrderCodesSerializer, transitions.complete_order)
CANCEL = OrderTransition("order.cancel", CancellationSerializer, transitions.cancel_order)

OPERATION_HANDLERS = [
    OperationHandler(
        transition.name, transition.serializer_class, FIELD_WORK_ROLES, transition.apply_operation
    )
    for transition in (START, STEP, CODES, COMPLETE, CANCEL)
]
