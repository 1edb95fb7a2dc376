"""Reads records in their API form without model or serializer instances, which is much faster."""

from functools import cache
from typing import Any

from django.db.models import QuerySet

from wrenchline.core.serializers import RecordSerializer

Row = dict[str, Any]


def read_rows(serializer_class: type[RecordSerializer[Any]], queryset: QuerySet[Any]) -> list[Row]:
    """Return rows that render to the same JSON as `serializer_class(queryset, many=True).data`."""
    columns_by_field = _get_columns_by_field(serializer_class)
    field_names = list(columns_by_field)
    values = queryset.values_list(*columns_by_field.values())
    return [dict(zip(field_names, row, strict=True)) for row in values]


@cache
def _get_columns_by_field(serializer_class: type[RecordSerializer[Any]]) -> dict[str, str]:
    fields = serializer_class().fields
    return {name: str(field.source) for name, field in fields.items() if not field.write_only}
