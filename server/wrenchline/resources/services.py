from copy import copy
from decimal import Decimal
from typing import Any

from rest_framework.exceptions import ValidationError

from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.services import check_not_done
from wrenchline.orders.steps import StepResult
from wrenchline.plans.calibration import refresh_calibration
from wrenchline.resources.calibration import compute_calibration_state
from wrenchline.resources.models import CalibrationState, Resource, ResourceKind
from wrenchline.resources.parents import check_parent_is_editable, replace_parent_with_foreign_key
from wrenchline.resources.validation import check_resource, find_measurement_step, is_out_of_limit

IMMUTABLE_FIELDS = {"parent_type": "parentType", "parent_id": "parentId", "kind": "kind"}


def create_resource(
    write: WriteTransaction, *, values: dict[str, Any], base_version: int | None = None
) -> Resource:
    """Store a new entry. For a queued one, `base_version` is the order version that it saw."""
    values = {"recorded_at": write.now, **values, "created_by_id": write.user_id}
    resource = Resource(
        **replace_parent_with_foreign_key(values),
        last_editor_id=write.editor_id,
        received_at=write.now,
    )
    if order := resource.work_order:
        resource.is_late_entry = _precedes_completion(order, base_version)
        if not resource.is_late_entry:
            check_not_done(order)
    if resource.kind == ResourceKind.TIME:
        resource.person_id = resource.person_id or write.user_id
    if resource.kind == ResourceKind.MEASUREMENT and (step := find_measurement_step(resource)):
        for attribute, default in _build_step_defaults(step).items():
            setattr(resource, attribute, values.get(attribute, default))
    if resource.kind == ResourceKind.MEASUREMENT and resource.event:
        # A reading of a backdated event belongs at the event's time in the trend.
        resource.recorded_at = min(resource.recorded_at, resource.event.occurred_at)
    check_resource(resource)
    resource.out_of_limit = is_out_of_limit(resource)
    resource.tool_calibration_state = _compute_tool_state(write, resource)
    write.insert_record(resource)
    _refresh_order(write, resource.work_order)
    return resource


def update_resource(
    write: WriteTransaction, *, resource: Resource, changes: dict[str, Any]
) -> None:
    check_parent_is_editable(resource.work_order, resource.event)
    changes = dict(changes)
    for attribute, field_name in IMMUTABLE_FIELDS.items():
        stored_value = getattr(resource, attribute)
        if changes.pop(attribute, stored_value) != stored_value:
            raise ValidationError({field_name: "Remove this entry and add a new one instead."})
    edited_resource = copy(resource)
    for attribute, value in changes.items():
        setattr(edited_resource, attribute, value)
    check_resource(edited_resource)
    changes["out_of_limit"] = is_out_of_limit(edited_resource)
    if (
        edited_resource.tool_object_id != resource.tool_object_id
        or edited_resource.recorded_at != resource.recorded_at
    ):
        changes["tool_calibration_state"] = _compute_tool_state(write, edited_resource)
    write.update_record(resource, **changes, last_editor_id=write.editor_id)
    _refresh_order(write, resource.work_order)


def delete_resource(write: WriteTransaction, *, resource: Resource) -> None:
    check_parent_is_editable(resource.work_order, resource.event)
    write.delete_record(resource)
    _refresh_order(write, resource.work_order)


def _precedes_completion(order: WorkOrder, base_version: int | None) -> bool:
    if base_version is None or order.completed_version is None:
        return False
    return base_version < order.completed_version


def _build_step_defaults(step: StepResult) -> dict[str, Any]:
    lower_limit, upper_limit = step["measurement"]["lowerLimit"], step["measurement"]["upperLimit"]
    return {
        "measurement_name": step["text"],
        "unit": step["measurement"]["unit"],
        "lower_limit": None if lower_limit is None else Decimal(lower_limit),
        "upper_limit": None if upper_limit is None else Decimal(upper_limit),
    }


def _compute_tool_state(write: WriteTransaction, resource: Resource) -> CalibrationState:
    if resource.tool_object is None:
        return CalibrationState.NOT_REQUIRED
    # A device time in the future counts as the time of receipt.
    used_at = min(resource.recorded_at, resource.received_at)
    if resource.event:
        # An event can be recorded days after it occurred.
        used_at = min(used_at, resource.event.occurred_at)
    return compute_calibration_state(write.organisation, resource.tool_object, used_at)


def _refresh_order(write: WriteTransaction, order: WorkOrder | None) -> None:
    """Update what derives from the resources of `order`.

    The order always takes the new version, so an operation's `baseVersion` covers its resources.
    """
    if order is None:
        return
    write.update_record(order, has_out_of_limit=order.resources.filter(out_of_limit=True).exists())
    if order.is_calibration and order.completed_at is not None:
        refresh_calibration(write, order.object)
