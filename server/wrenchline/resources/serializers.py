from decimal import Decimal

from rest_framework import serializers

from wrenchline.core.fields import IdField
from wrenchline.core.serializers import Fields, RecordSerializer
from wrenchline.events.models import Event
from wrenchline.orders.models import WorkOrder
from wrenchline.resources.models import Resource, ResourceParentType
from wrenchline.resources.parents import ParentIdField


def validate_positive_quantity(quantity: Decimal) -> None:
    if quantity <= 0:
        raise serializers.ValidationError("Enter a quantity greater than 0.")


class ResourceSerializer(RecordSerializer[Resource]):
    parent_type = serializers.ChoiceField(ResourceParentType.choices)
    parent_id = ParentIdField(
        {ResourceParentType.EVENT: Event, ResourceParentType.WORK_ORDER: WorkOrder}
    )
    step_id = IdField(
        required=False,
        allow_null=True,
        help_text="A measurement step of the order. It supplies an omitted name, unit or limit.",
    )

    class Meta:
        model = Resource
        fields = [
            "id",
            "version",
            "parent_type",
            "parent_id",
            "kind",
            "person",
            "minutes",
            "part_name",
            "part_no",
            "quantity",
            "unit",
            "measurement_name",
            "measured_value",
            "lower_limit",
            "upper_limit",
            "out_of_limit",
            "step_id",
            "tool_object",
            "tool_calibration_state",
            "created_by",
            "recorded_at",
            "received_at",
            "is_late_entry",
        ]
        extra_kwargs = {"quantity": {"validators": [validate_positive_quantity]}}


class ResourceChangeSerializer(ResourceSerializer):
    """Changes the fields that are present. The parent and the kind cannot change."""

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        del fields["id"]
        for field in fields.values():
            field.required = False
        return fields
