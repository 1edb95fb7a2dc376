"""The contract between `POST /sync` and the apps whose writes can be queued offline."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from rest_framework.request import Request
from rest_framework.serializers import Serializer

from wrenchline.core.errors import RecordNotFoundError
from wrenchline.core.models import RecordT
from wrenchline.core.roles import Role
from wrenchline.core.transactions import WriteTransaction


@dataclass(frozen=True)
class QueuedOperation:
    """One entry of a phone's queue."""

    request: Request
    record_id: UUID
    """The record that the operation creates or changes."""
    payload: dict[str, Any]
    """The body that the matching REST endpoint takes, not yet validated."""
    base_version: int | None
    """The version of the affected order that the phone held, or None if it held none."""
    recorded_at: datetime
    """The device time of the entry."""


@dataclass(frozen=True)
class OperationHandler:
    name: str
    """The operation's `type` on the wire, such as `order.start`."""
    payload_serializer: type[Serializer[Any]] | None
    """Describes `payload` in the OpenAPI file. None if the operation has no payload."""
    allowed_roles: frozenset[Role]
    apply: Callable[[WriteTransaction, QueuedOperation], UUID | None]
    """Validates and applies the operation, and returns the id of the order that it affected."""


def get_target_record(
    model: type[RecordT], write: WriteTransaction, operation: QueuedOperation
) -> RecordT:
    """Return the existing record that `operation` changes, or raise `RecordNotFoundError`."""
    records = model._default_manager.filter(organisation=write.organisation)
    record = records.filter(id=operation.record_id).first()
    if record is None:
        raise RecordNotFoundError
    return record
