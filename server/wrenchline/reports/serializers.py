"""The one definition shape that running, exporting, templates and starters share."""

from collections.abc import Collection, Mapping
from copy import copy
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wrenchline.core.fields import BoundedDateField, DocumentField, TextField
from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.permissions import get_organisation
from wrenchline.core.serializers import ApiSerializer, RecordSerializer, check_date_order
from wrenchline.reports.definitions import resolve_definition
from wrenchline.reports.models import (
    MAX_KEY_LENGTH,
    ChartKind,
    ReportSource,
    ReportTemplate,
    SortDirection,
)
from wrenchline.reports.periods import RelativeRange

MAX_COLUMN_COUNT = 100

FILTER_SCHEMA = {
    "type": "object",
    "additionalProperties": {
        "oneOf": [
            {"type": "boolean"},
            {"type": "string"},
            {"type": "array", "items": {"type": "string"}},
        ]
    },
}


@extend_schema_field(FILTER_SCHEMA)
class FilterValuesField(serializers.DictField):
    pass


class StrictSerializer(serializers.Serializer[Any]):
    # Ignoring a misspelt property would silently report on the wrong records.
    ignored_keys: Collection[str] = ()

    def to_internal_value(self, data: Any) -> Any:
        for key in data if isinstance(data, Mapping) else ():
            if key not in self.fields and key not in self.ignored_keys:
                raise serializers.ValidationError({key: f'"{key}" is not a setting of a report.'})
        return super().to_internal_value(data)


def build_key_field(help_text: str) -> serializers.CharField:
    return serializers.CharField(
        max_length=MAX_KEY_LENGTH, allow_null=True, required=False, help_text=help_text
    )


class ReportSortSerializer(StrictSerializer, ApiSerializer):
    column = serializers.CharField(
        max_length=MAX_KEY_LENGTH,
        help_text="A sortable column of the source. With `groupBy`, a column of the result.",
    )
    direction = serializers.ChoiceField(SortDirection.choices, default="asc")


class ReportDateRangeSerializer(StrictSerializer, ApiSerializer):
    """Either `relative`, or inclusive local dates of which one or both may be null."""

    field = build_key_field(
        "One of the source's `dateFields`, by default the first. Periods are grouped by it too."
    )
    relative = serializers.ChoiceField(RelativeRange.choices, allow_null=True, required=False)
    start_date = BoundedDateField(allow_null=True, required=False)
    end_date = BoundedDateField(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start_date, end_date = attrs.get("start_date"), attrs.get("end_date")
        if attrs.get("relative") and (start_date or end_date):
            raise serializers.ValidationError("Choose either a relative range or fixed dates.")
        check_date_order(start_date, end_date, "endDate")
        return attrs


class DefinitionFieldsSerializer(StrictSerializer):
    # A stored template can be sent as a definition.
    ignored_keys = ("id", "version", "orgId")

    # DRF's stubs take a field named `source` for the attribute `Field.source`.
    source = serializers.ChoiceField(ReportSource.choices)  # type: ignore[assignment]
    columns = serializers.ListField(
        child=serializers.CharField(max_length=MAX_KEY_LENGTH),
        max_length=MAX_COLUMN_COUNT,
        help_text="Column keys in display order. `groupBy` shows only those with an `aggregate`.",
    )
    filter = FilterValuesField(required=False, help_text="Values by filter key.")
    group_by = build_key_field("One of the source's `groupings`.")
    sort = DocumentField(ReportSortSerializer(), allow_null=True, required=False)
    date_range = DocumentField(ReportDateRangeSerializer(), allow_null=True, required=False)
    chart = serializers.ChoiceField(
        ChartKind.choices, required=False, help_text="Drawn only with `groupBy`."
    )
    chart_column = build_key_field(
        "One of `columns` that has an `aggregate`. Null charts the record count."
    )


class ReportDefinitionSerializer(DefinitionFieldsSerializer, ApiSerializer):
    name = TextField(
        max_length=MAX_NAME_LENGTH,
        allow_blank=True,
        required=False,
        help_text="The title and file name. Derived from `source` and `groupBy` if blank.",
    )


class ReportTemplateSerializer(DefinitionFieldsSerializer, RecordSerializer[ReportTemplate]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)

    class Meta:
        model = ReportTemplate
        fields = [
            "id",
            "version",
            "org_id",
            "name",
            "source",
            "columns",
            "filter",
            "group_by",
            "sort",
            "date_range",
            "chart",
            "chart_column",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A template can still be renamed after a record in its filter was deleted.
        if attrs.keys() <= {"name"}:
            return attrs
        definition = copy(self.instance) or ReportTemplate()
        for field_name, value in attrs.items():
            setattr(definition, field_name, value)
        report = resolve_definition(definition, get_organisation(self.context["request"]))
        filter_values = {key: parsed.value for key, parsed in report.filter_values.items()}
        return {**attrs, "filter": filter_values}


class ExportQuerySerializer(ApiSerializer):
    format = serializers.ChoiceField(["xlsx", "pdf"])
