"""Retires an object. Its descendants change in bulk, because a site can hold thousands."""

from django.db.models import QuerySet, TextChoices

from wrenchline.core.batches import batch_writes
from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import ChangeKind, MaintenanceObject, ObjectChange, ObjectStatus
from wrenchline.objects.tree import select_subtree_ids
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.transitions import cancel_unfinished_orders


class ChildAction(TextChoices):
    RETIRE = "retire"
    MOVE_UP = "move_up"
    KEEP = "keep"


class OrderAction(TextChoices):
    CANCEL = "cancel"
    KEEP = "keep"


def retire_object(
    write: WriteTransaction, *, record: MaintenanceObject, child_action: str, order_action: str
) -> None:
    """Retire `record`. `order_action` also applies to the descendants that retire with it."""
    if child_action == ChildAction.RETIRE:
        targets = MaintenanceObject.objects.filter(id__in=select_subtree_ids(record.id))
    else:
        targets = MaintenanceObject.objects.filter(id=record.id)
    if child_action == ChildAction.MOVE_UP:
        _move_children_up(write, record)
    if order_action == OrderAction.CANCEL:
        # PostgreSQL underestimates a recursive subquery, and would read every closed order too.
        orders = WorkOrder.objects.filter(object__in=list(targets.values_list("id", flat=True)))
        cancel_unfinished_orders(write, orders, note=f"{record.name} was retired.")
    for old_status in set(ObjectStatus) - {ObjectStatus.RETIRED}:
        objects = targets.filter(status=old_status)
        _log_changes(
            write, objects, ChangeKind.STATUS, old_status.label, ObjectStatus.RETIRED.label
        )
        write.update_records(objects, status=ObjectStatus.RETIRED, updated_at=write.now)


def _move_children_up(write: WriteTransaction, record: MaintenanceObject) -> None:
    children = record.children.all()
    new_parent_name = record.parent.name if record.parent else ""
    _log_changes(write, children, ChangeKind.MOVE, record.name, new_parent_name)
    write.update_records(
        children, parent=record.parent, nav_x=None, nav_y=None, updated_at=write.now
    )


def _log_changes(
    write: WriteTransaction,
    objects: QuerySet[MaintenanceObject],
    kind: ChangeKind,
    old_value: str,
    new_value: str,
) -> None:
    with batch_writes(write) as batched_write:
        for object_id in objects.values_list("id", flat=True):
            change = ObjectChange(
                object_id=object_id,
                kind=kind,
                old_value=old_value,
                new_value=new_value,
                changed_by_id=write.user_id,
                changed_at=write.now,
            )
            batched_write.insert_record(change)
