from typing import Any
from uuid import UUID

from django.db.models import Value
from django.db.models.functions import Lower
from rest_framework.exceptions import ValidationError

from wrenchline.core.limits import MAX_TREE_DEPTH
from wrenchline.core.transactions import WriteTransaction
from wrenchline.objects.models import (
    CALIBRATABLE_TYPES,
    ChangeKind,
    MaintenanceObject,
    ObjectChange,
    ObjectStatus,
)
from wrenchline.objects.tree import get_subtree_height, select_lineage_ids


def create_object(write: WriteTransaction, *, values: dict[str, Any]) -> MaintenanceObject:
    record = MaintenanceObject(**values, created_at=write.now, updated_at=write.now)
    _check_code_is_unique(write, record.id, record.code)
    _check_parent(record.id, record.parent)
    write.insert_record(record)
    return record


def update_object(
    write: WriteTransaction, *, record: MaintenanceObject, changes: dict[str, Any]
) -> None:
    if "code" in changes:
        _check_code_is_unique(write, record.id, changes["code"])
    if "type" in changes:
        _check_type_suits_plans(record, changes["type"])
    if "parent" in changes and changes["parent"] != record.parent:
        _check_parent(record.id, changes["parent"])
        log_change(
            write,
            object_id=record.id,
            kind=ChangeKind.MOVE,
            old_value=record.parent.name if record.parent else "",
            new_value=changes["parent"].name if changes["parent"] else "",
        )
        if not _has_new_position(record, changes):
            # A position on the old parent's canvas could cover a tile on the new one.
            changes = {**changes, "nav_x": None, "nav_y": None}
    if changes.get("status", record.status) != record.status:
        log_change(
            write,
            object_id=record.id,
            kind=ChangeKind.STATUS,
            old_value=ObjectStatus(record.status).label,
            new_value=ObjectStatus(changes["status"]).label,
        )
    write.update_record(record, **changes, updated_at=write.now)


def log_change(
    write: WriteTransaction,
    *,
    object_id: UUID,
    kind: ChangeKind,
    old_value: str,
    new_value: str,
    plan_title: str = "",
) -> None:
    write.insert_record(
        ObjectChange(
            object_id=object_id,
            kind=kind,
            plan_title=plan_title,
            old_value=old_value,
            new_value=new_value,
            changed_by_id=write.user_id,
            changed_at=write.now,
        )
    )


def _check_code_is_unique(write: WriteTransaction, object_id: UUID, code: str) -> None:
    duplicate = (
        MaintenanceObject.objects.alias(lower_code=Lower("code"))
        .filter(organisation=write.organisation, lower_code=Lower(Value(code)))
        .exclude(id=object_id)
        .first()
    )
    if duplicate:
        raise ValidationError({"code": f"{duplicate.name} already has this code."})


def _check_type_suits_plans(record: MaintenanceObject, object_type: str) -> None:
    plan = record.plans.filter(is_calibration=True).first()
    if plan and object_type not in CALIBRATABLE_TYPES:
        raise ValidationError(
            {"type": f"The calibration plan “{plan.title}” needs a tool or measuring instrument."}
        )


def _check_parent(object_id: UUID, parent: MaintenanceObject | None) -> None:
    if parent is None:
        return
    lineage = MaintenanceObject.objects.filter(id__in=select_lineage_ids([parent.id]))
    ancestor_ids = set(lineage.values_list("id", flat=True))
    if object_id in ancestor_ids:
        raise ValidationError({"parentId": "An object cannot be moved inside itself."})
    if len(ancestor_ids) + get_subtree_height(object_id) > MAX_TREE_DEPTH:
        raise ValidationError(
            {"parentId": f"Objects can be nested at most {MAX_TREE_DEPTH} levels deep."}
        )


def _has_new_position(record: MaintenanceObject, changes: dict[str, Any]) -> bool:
    position = (changes.get("nav_x", record.nav_x), changes.get("nav_y", record.nav_y))
    return position != (record.nav_x, record.nav_y)
