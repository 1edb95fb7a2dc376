"""Every operation type that `POST /sync` accepts."""

from wrenchline.events import operations as event_operations
from wrenchline.orders import operations as order_operations
from wrenchline.resources import operations as resource_operations

HANDLERS = [
    *order_operations.OPERATION_HANDLERS,
    *event_operations.OPERATION_HANDLERS,
    *resource_operations.OPERATION_HANDLERS,
]
HANDLERS_BY_TYPE = {handler.name: handler for handler in HANDLERS}

# These can overwrite another device's edit of the resource that `recordId` names.
RESOURCE_EDIT_HANDLERS = [resource_operations.UPDATE, resource_operations.DELETE]
