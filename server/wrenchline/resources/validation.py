"""The rules that span several fields of a resource."""

from rest_framework.exceptions import ValidationError

from wrenchline.orders.steps import StepResult
from wrenchline.plans.serializers import check_limit_order
from wrenchline.resources.models import Resource, ResourceKind

# Each API field that only some kinds have, with its model attribute.
ATTRIBUTES_BY_FIELD = {
    "personId": "person_id",
    "minutes": "minutes",
    "partName": "part_name",
    "partNo": "part_no",
    "quantity": "quantity",
    "unit": "unit",
    "measurementName": "measurement_name",
    "measuredValue": "measured_value",
    "lowerLimit": "lower_limit",
    "upperLimit": "upper_limit",
    "stepId": "step_id",
    "toolObjectId": "tool_object_id",
}

# Each required field maps to the message for a missing value.
REQUIRED_FIELDS_BY_KIND: dict[str, dict[str, str]] = {
    ResourceKind.TIME: {"personId": "Choose who did the work.", "minutes": "Enter the minutes."},
    ResourceKind.PART: {"partName": "Enter the part's name.", "quantity": "Enter a quantity."},
    ResourceKind.MEASUREMENT: {
        "measurementName": "Enter what was measured.",
        "measuredValue": "Enter the measured value.",
    },
    ResourceKind.TOOL: {"toolObjectId": "Choose a tool."},
}

OPTIONAL_FIELDS_BY_KIND: dict[str, set[str]] = {
    ResourceKind.TIME: set(),
    ResourceKind.PART: {"partNo", "unit"},
    ResourceKind.MEASUREMENT: {"unit", "lowerLimit", "upperLimit", "stepId", "toolObjectId"},
    ResourceKind.TOOL: set(),
}


def check_resource(resource: Resource) -> None:
    _check_fields_match_kind(resource)
    check_limit_order(resource.lower_limit, resource.upper_limit)
    if resource.step_id is not None and find_measurement_step(resource) is None:
        raise ValidationError({"stepId": "This is not a measurement on the order's checklist."})


def find_measurement_step(resource: Resource) -> StepResult | None:
    steps: list[StepResult] = resource.work_order.step_results if resource.work_order else []
    for step in steps:
        if step["id"] == str(resource.step_id) and step["measurement"] is not None:
            return step
    return None


def is_out_of_limit(resource: Resource) -> bool:
    value = resource.measured_value
    if value is None:
        return False
    is_too_low = resource.lower_limit is not None and value < resource.lower_limit
    is_too_high = resource.upper_limit is not None and value > resource.upper_limit
    return is_too_low or is_too_high


def _check_fields_match_kind(resource: Resource) -> None:
    required_fields = REQUIRED_FIELDS_BY_KIND[resource.kind]
    allowed_fields = {*required_fields, *OPTIONAL_FIELDS_BY_KIND[resource.kind]}
    errors = {}
    for field_name, attribute in ATTRIBUTES_BY_FIELD.items():
        has_value = getattr(resource, attribute) not in (None, "")
        if not has_value and field_name in required_fields:
            errors[field_name] = required_fields[field_name]
        elif has_value and field_name not in allowed_fields:
            kind_label = ResourceKind(resource.kind).label.lower()
            errors[field_name] = f"This does not belong to a {kind_label} entry."
    if errors:
        raise ValidationError(errors)
