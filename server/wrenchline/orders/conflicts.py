"""Records which device edited an order, so that a queued edit can be flagged as a conflict."""

from typing import Any
from uuid import UUID

from django.db.models import Func, JSONField, QuerySet, Value

from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.models import WorkOrder


def save_order_edit(write: WriteTransaction, order: WorkOrder, **changes: Any) -> None:
    """Store `changes` that a person made. Changes by the system use `write.update_record`."""
    edit_versions = {**order.edit_versions, str(write.editor_id): write.version}
    write.update_record(order, **changes, edit_versions=edit_versions)


def save_bulk_edit(write: WriteTransaction, orders: QuerySet[WorkOrder], **changes: Any) -> None:
    """Do what `save_order_edit` does for each of `orders`, in one statement."""
    new_entry = Value({str(write.editor_id): write.version}, JSONField())
    edit_versions = Func("edit_versions", new_entry, function="jsonb_concat")
    write.update_records(orders, **changes, edit_versions=edit_versions)


def has_conflict(write: WriteTransaction, order_id: UUID, base_version: int) -> bool:
    """Return whether a device other than the writer's edited the order after `base_version`."""
    orders = WorkOrder.objects.filter(organisation=write.organisation, id=order_id)
    edit_versions = orders.values_list("edit_versions", flat=True).first() or {}
    return any(
        editor_id != str(write.editor_id) and version > base_version
        for editor_id, version in edit_versions.items()
    )
