# mypy: disable-error-code="assignment"
# DRF's stubs take a field named `label` for the attribute `Field.label`.

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wrenchline.core.serializers import ApiSerializer
from wrenchline.reports.catalogue_serializers import ReportColumnSerializer

ROW_SCHEMA = {
    "type": "object",
    "additionalProperties": {
        "oneOf": [{"type": "string", "nullable": True}, {"type": "number"}, {"type": "boolean"}]
    },
}


@extend_schema_field(ROW_SCHEMA, component_name="ReportRow")
class RowField(serializers.JSONField):
    pass


class ReportChartPointSerializer(ApiSerializer):
    label = serializers.CharField(help_text='Such as "Jan 2027" or "CMP-01 · Compressor".')
    short_label = serializers.CharField(help_text='Such as "Jan" or "CMP-01".')
    value = serializers.FloatField(allow_null=True, help_text="Null for an average of no records.")
    value_label = serializers.CharField()


class ReportChartTickSerializer(ApiSerializer):
    value = serializers.FloatField()
    label = serializers.CharField()


class ReportChartSerializer(ApiSerializer):
    """Independent of `sort`, `limit` and `offset`."""

    title = serializers.CharField()
    total_label = serializers.CharField()
    is_time_series = serializers.BooleanField()
    points = ReportChartPointSerializer(
        many=True, help_text="Every period in date order, or the largest categories."
    )
    omitted_count = serializers.IntegerField(help_text="The number of categories without a point.")
    ticks = ReportChartTickSerializer(many=True, help_text="The value axis, from 0 to its end.")


class ReportResultSerializer(ApiSerializer):
    title = serializers.CharField()
    date_range_label = serializers.CharField()
    filter_labels = serializers.DictField(
        child=serializers.CharField(), help_text='By filter key, text such as "Status: Done".'
    )
    columns = ReportColumnSerializer(many=True)
    rows = serializers.ListField(child=RowField(), help_text="Values by column key.")
    row_count = serializers.IntegerField(help_text="The number of rows on all pages.")
    totals = RowField(
        help_text="`count`, the number of records, and the `aggregate` of each column that has"
        " one, over all pages. The total of quantities in different units is null."
    )
    chart = ReportChartSerializer(allow_null=True, help_text="Null without `groupBy`.")
