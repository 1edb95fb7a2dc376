from typing import Any

from django.db.models import Value
from django.db.models.functions import Lower
from rest_framework.exceptions import ValidationError

from wrenchline.accounts.models import User
from wrenchline.core.transactions import WriteTransaction
from wrenchline.selections.models import SavedSelection


def create_selection(
    write: WriteTransaction, *, user: User, values: dict[str, Any]
) -> SavedSelection:
    selection = SavedSelection(**values, user=user)
    _check_name_is_unique(selection, selection.name)
    write.insert_record(selection)
    return selection


def update_selection(
    write: WriteTransaction, *, selection: SavedSelection, changes: dict[str, Any]
) -> None:
    if "name" in changes:
        _check_name_is_unique(selection, changes["name"])
    write.update_record(selection, **changes)


def _check_name_is_unique(selection: SavedSelection, name: str) -> None:
    siblings = SavedSelection.objects.filter(user_id=selection.user_id).exclude(id=selection.id)
    if siblings.alias(lower_name=Lower("name")).filter(lower_name=Lower(Value(name))).exists():
        raise ValidationError({"name": "You already have a selection with this name."})
