"""The resource writes that a phone can queue."""

from uuid import UUID

from wrenchline.core.idempotency import find_replayed_record
from wrenchline.core.operations import OperationHandler, QueuedOperation, get_target_record
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.operations import FIELD_WORK_ROLES
from wrenchline.resources import services
from wrenchline.resources.models import Resource
from wrenchline.resources.serializers import ResourceChangeSerializer, ResourceSerializer


def apply_create(write: WriteTransaction, operation: QueuedOperation) -> UUID | None:
    """Return the order's id for a late entry only, since no other new entry can conflict."""
    body = {**operation.payload, "id": operation.record_id}
    if find_replayed_record(Resource.objects.filter(organisation=write.organisation), body):
        return None
    values = validate_input(ResourceSerializer, body, operation.request)
    values.setdefault("recorded_at", operation.recorded_at)
    resource = services.create_resource(write, values=values, base_version=operation.base_version)
    return resource.work_order_id if resource.is_late_entry else None


def apply_update(write: WriteTransaction, operation: QueuedOperation) -> None:
    resource = get_target_record(Resource, write, operation)
    changes = validate_input(ResourceChangeSerializer, operation.payload, operation.request)
    services.update_resource(write, resource=resource, changes=changes)


def apply_delete(write: WriteTransaction, operation: QueuedOperation) -> None:
    """Succeed for a resource that does not exist, since that is the requested state."""
    resources = Resource.objects.filter(organisation=write.organisation)
    if resource := resources.filter(id=operation.record_id).first():
        services.delete_resource(write, resource=resource)


CREATE = OperationHandler("resource.create", ResourceSerializer, FIELD_WORK_ROLES, apply_create)
UPDATE = OperationHandler(
    "resource.update", ResourceChangeSerializer, FIELD_WORK_ROLES, apply_update
)
DELETE = OperationHandler("resource.delete", None, FIELD_WORK_ROLES, apply_delete)

OPERATION_HANDLERS = [CREATE, UPDATE, DELETE]
