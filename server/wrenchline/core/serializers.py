"""Base serializers. Fields are declared in snake_case and travel in camelCase."""

from datetime import date
from typing import Any, TypeVar

from django.db import models
from inflection import camelize
from rest_framework import serializers
from rest_framework.request import Request

from wrenchline.core.fields import (
    BoundedDateField,
    BoundedDateTimeField,
    IdField,
    OrganisationRelatedField,
    TextField,
)

ModelT = TypeVar("ModelT", bound=models.Model)
Fields = dict[str, "serializers.Field[Any, Any, Any, Any]"]


class ApiSerializer(serializers.Serializer[Any]):
    """A request or response body that is not a stored record."""

    def get_fields(self) -> Fields:
        return _rename_fields(super().get_fields())


class RecordSerializer(serializers.ModelSerializer[ModelT]):
    """A stored record. Each readable field must be a column, because the pull reads `.values()`."""

    serializer_related_field = OrganisationRelatedField
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
        models.TextField: TextField,
        models.DateField: BoundedDateField,
        models.DateTimeField: BoundedDateTimeField,
    }

    id = IdField(required=False)

    def get_fields(self) -> Fields:
        fields = _rename_fields(super().get_fields())
        if self.instance is not None:
            fields["id"].read_only = True
        return fields

    def get_validators(self) -> list[Any]:
        """Leave unique constraints to the services, which name the offending field."""
        return []


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: object, request: Request
) -> dict[str, Any]:
    """Return `data` validated and keyed in snake_case, or raise `ValidationError`."""
    serializer = serializer_class(data=data, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def check_date_order(start_date: date | None, end_date: date | None, end_field_name: str) -> None:
    if start_date and end_date and end_date < start_date:
        raise serializers.ValidationError({end_field_name: "The end must not be before the start."})


def _rename_fields(fields: Fields) -> Fields:
    """Map `serial_no` to `serialNo`, the relation `parent` to `parentId`.

    A relation that names an actor keeps its name: `created_by` is `createdBy`.
    """
    renamed_fields = {}
    for name, field in fields.items():
        api_name = camelize(name, uppercase_first_letter=False)
        if isinstance(field, serializers.RelatedField) and not name.endswith("_by"):
            api_name += "Id"
        if api_name != name and field.source is None:
            field.source = name
        renamed_fields[api_name] = field
    return renamed_fields
