from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from inflection import camelize
from rest_framework import serializers

from wrenchline.core.fields import BoundedDateTimeField, IdField
from wrenchline.core.openapi import ErrorSerializer
from wrenchline.core.operations import OperationHandler
from wrenchline.core.serializers import ApiSerializer
from wrenchline.sync.handlers import HANDLERS_BY_TYPE
from wrenchline.sync.models import OperationStatus

MAX_BATCH_SIZE = 500


class OperationSerializer(ApiSerializer):
    id = IdField()
    type = serializers.ChoiceField(list(HANDLERS_BY_TYPE))
    record_id = IdField(help_text="The record that the operation creates or changes.")
    base_version = serializers.IntegerField(
        min_value=0,
        allow_null=True,
        default=None,
        help_text="The version of the affected order that the device held. For `resource.update` "
        "and `resource.delete`, the version of the resource serves too.",
    )
    recorded_at = BoundedDateTimeField(required=False, help_text="The device time of the entry.")
    payload = serializers.DictField(default=dict)


def build_operation_schema(handler: OperationHandler) -> type[OperationSerializer]:
    """Narrow `type` and `payload` to those of `handler`, for the OpenAPI file."""
    fields: dict[str, Any] = {"type": serializers.ChoiceField([handler.name])}
    fields["payload"] = handler.payload_serializer() if handler.payload_serializer else None
    class_name = f"{camelize(handler.name.replace('.', '_'))}OperationSerializer"
    return type(class_name, (OperationSerializer,), fields)


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Operation",
        serializers={
            name: build_operation_schema(handler) for name, handler in HANDLERS_BY_TYPE.items()
        },
        resource_type_field_name="type",
    )
)
class OperationField(serializers.Field[Any, Any, Any, Any]):
    """Checks only the id, so that one invalid operation is rejected without its batch."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        if not isinstance(data, dict):
            raise serializers.ValidationError("An operation must be an object.")
        return {**data, "id": IdField().run_validation(data.get("id"))}


class PushSerializer(ApiSerializer):
    operations = serializers.ListField(child=OperationField(), max_length=MAX_BATCH_SIZE)


class OperationResultSerializer(ApiSerializer):
    id = serializers.UUIDField(source="operation_id")
    status = serializers.ChoiceField(OperationStatus.choices)
    conflict = serializers.BooleanField()
    error = ErrorSerializer(allow_null=True)


class PushResultSerializer(ApiSerializer):
    results = OperationResultSerializer(many=True)
