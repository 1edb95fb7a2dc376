"""Deletes an object that has no children and no history."""

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import MaintenanceObject
from wrenchline.selections.models import SavedSelection


def delete_object(write: WriteTransaction, *, record: MaintenanceObject) -> None:
    """Delete `record` with its plans, logged changes and attachments."""
    if record.children.exists():
        raise RuleViolationError(
            "This object contains other objects, so it can only be retired.", "object_has_children"
        )
    if record.orders.exists() or record.events.exists() or record.tool_uses.exists():
        raise RuleViolationError(
            "This object has history, so it can only be retired.", "object_has_history"
        )
    for dependent in [*record.plans.all(), *record.changes.all(), *record.attachments.all()]:
        write.delete_record(dependent)
    _clear_selection_locations(write, record)
    write.delete_record(record)


def _clear_selection_locations(write: WriteTransaction, record: MaintenanceObject) -> None:
    selections = SavedSelection.objects.filter(
        organisation=write.organisation, filter__locationId=str(record.id)
    )
    for selection in selections:
        write.update_record(selection, filter={**selection.filter, "locationId": None})
