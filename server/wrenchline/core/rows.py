"""Reads records in their API form without model or serializer instances, which is much faster."""

from collections.abc import Sequence
from functools import cache
from typing import Any

import orjson
import psycopg
from django.db import connection
from django.db.models import QuerySet
from psycopg.adapt import Buffer, Loader
from psycopg.pq import Format

from wrenchline.core.serializers import RecordSerializer

Row = dict[str, Any]

# Django replaces psycopg's compiled loader with one in Python, which doubles the cost of a row.
TIMESTAMPTZ_OID = psycopg.adapters.types["timestamptz"].oid
TIMESTAMPTZ_LOADER = psycopg.adapters.get_loader(TIMESTAMPTZ_OID, Format.TEXT)


class JsonFragmentLoader(Loader):
    """Passes a JSON column to the response without parsing it."""

    def load(self, data: Buffer) -> orjson.Fragment:
        return orjson.Fragment(bytes(data))


def read_rows(
    serializer_class: type[RecordSerializer[Any]],
    queryset: QuerySet[Any],
    annotation_names: Sequence[str] = (),
) -> list[Row]:
    """Return rows that render to the same JSON as `serializer_class(queryset, many=True).data`.

    Each row also holds the annotations of `queryset` that `annotation_names` lists.
    """
    columns_by_field = _get_columns_by_field(serializer_class)
    field_names = [*columns_by_field, *annotation_names]
    values = queryset.values_list(*columns_by_field.values(), *annotation_names)
    sql, params = values.query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.adapters.register_loader("timestamptz", TIMESTAMPTZ_LOADER)
        cursor.adapters.register_loader("jsonb", JsonFragmentLoader)
        cursor.execute(sql, params)
        return [dict(zip(field_names, row, strict=True)) for row in cursor.fetchall()]


@cache
def _get_columns_by_field(serializer_class: type[RecordSerializer[Any]]) -> dict[str, str]:
    fields = serializer_class().fields
    return {name: str(field.source) for name, field in fields.items() if not field.write_only}
