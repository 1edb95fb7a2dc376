"""Every operation type that `POST /sync` accepts."""

from wrenchline.orders import operations as order_operations

HANDLERS_BY_TYPE = {handler.name: handler for handler in [*order_operations.OPERATION_HANDLERS]}
