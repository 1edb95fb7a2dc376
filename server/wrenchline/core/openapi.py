"""Adjusts drf-spectacular so that the generated types match what the API sends."""

from typing import Any

from django.utils.module_loading import import_string
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import build_array_type, get_lib_doc_excludes
from drf_spectacular.utils import Direction
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        # `fields` cannot be a class attribute, because `Serializer.fields` exists.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=messages),
        }


class ApiSchema(AutoSchema):
    def _map_basic_serializer(self, serializer: Any, direction: Direction) -> dict[str, Any]:
        """Mark every response property as required: optional input is still always sent back."""
        schema: dict[str, Any] = AutoSchema._map_basic_serializer(self, serializer, direction)
        if direction == "response" and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
        return schema

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        """Add the shared error shape to every operation."""
        error_schema = self.resolve_serializer(ErrorSerializer(), direction).ref
        error_response = {
            "description": "Error",
            "content": {"application/json": {"schema": error_schema}},
        }
        return {**super()._get_response_bodies(direction), "default": error_response}


def get_undocumented_classes() -> list[type]:
    """List the base classes whose docstrings must not become descriptions in the OpenAPI file."""
    base_class_paths = [
        "wrenchline.core.serializers.ApiSerializer",
        "wrenchline.core.serializers.RecordSerializer",
        "wrenchline.core.views.AnonymousView",
        "wrenchline.core.views.RecordViewSet",
    ]
    # Importing a view loads this module through DEFAULT_SCHEMA_CLASS, so these load on demand.
    return [*get_lib_doc_excludes(), *map(import_string, base_class_paths)]


class DocumentFieldExtension(OpenApiSerializerFieldExtension):
    target_class = "wrenchline.core.fields.DocumentField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> Any:
        schema = self.target.schema
        if isinstance(schema, serializers.ListSerializer):
            item_schema: Any = schema.child
            return build_array_type(auto_schema.resolve_serializer(item_schema, direction).ref)
        return auto_schema.resolve_serializer(schema, direction).ref
