# mypy: disable-error-code="assignment"
# DRF's stubs take a field named `label` for the attribute `Field.label`.

from rest_framework import serializers

from wrenchline.codes.models import CodeList
from wrenchline.core.serializers import ApiSerializer
from wrenchline.reports.catalogue.schema import FilterInput, ValueType
from wrenchline.reports.models import ReportSource
from wrenchline.reports.periods import RelativeRange
from wrenchline.reports.serializers import ReportDefinitionSerializer

VALUE_TYPE_HELP = (
    "`decimal` travels as a string, `percent` as a number from 0 to 1, `month` as the date of its"
    " first day, and `choice` as a `value` of the column's `choices`. Any value can be null."
)
FILTER_INPUT_HELP = (
    "`choices` takes a list of values from `choices`; `objects`, `users` and `codes` a list of"
    " ids; `location` one object id, and matches its subtree; `text` a string; `boolean` true or"
    " false, and matches both when absent; `switch` true, and is off when absent."
)


class ReportChoiceSerializer(ApiSerializer):
    value = serializers.CharField()
    label = serializers.CharField()

    def to_representation(self, instance: tuple[str, str]) -> dict[str, str]:
        value, label = instance
        return {"value": value, "label": label}


class ReportRelativeRangeSerializer(ReportChoiceSerializer):
    value = serializers.ChoiceField(RelativeRange.choices)


class ReportEntrySerializer(ApiSerializer):
    key = serializers.CharField()
    label = serializers.CharField()


class ReportAggregateSerializer(ApiSerializer):
    label = serializers.CharField()
    type = serializers.ChoiceField(ValueType.choices)


class ReportColumnSerializer(ReportEntrySerializer):
    type = serializers.ChoiceField(ValueType.choices, help_text=VALUE_TYPE_HELP)
    choices = ReportChoiceSerializer(many=True)
    is_sortable = serializers.BooleanField()
    aggregate = ReportAggregateSerializer(
        allow_null=True, help_text="What the column becomes in `totals` and in a grouped report."
    )


class ReportFilterSerializer(ReportEntrySerializer):
    input = serializers.ChoiceField(FilterInput.choices, help_text=FILTER_INPUT_HELP)
    choices = ReportChoiceSerializer(many=True)
    code_list = serializers.ChoiceField(CodeList.choices, allow_null=True)


class ReportGroupingSerializer(ReportEntrySerializer):
    is_period = serializers.BooleanField()


class ReportSourceSerializer(ReportEntrySerializer):
    key = serializers.ChoiceField(ReportSource.choices)
    columns = ReportColumnSerializer(many=True)
    default_columns = serializers.ListField(child=serializers.CharField())
    count_column = ReportColumnSerializer(help_text="Added to every grouped report.")
    filters = ReportFilterSerializer(many=True)
    groupings = ReportGroupingSerializer(many=True)
    date_fields = ReportEntrySerializer(many=True, help_text="The first is the default.")


class ReportStarterSerializer(ApiSerializer):
    key = serializers.CharField()
    description = serializers.CharField()
    definition = ReportDefinitionSerializer()


class ReportLimitsSerializer(ApiSerializer):
    xlsx_row_count = serializers.IntegerField()
    pdf_row_count = serializers.IntegerField()
    pdf_column_count = serializers.IntegerField()


class ReportCatalogueSerializer(ApiSerializer):
    sources = ReportSourceSerializer(many=True)
    relative_ranges = ReportRelativeRangeSerializer(many=True)
    starters = ReportStarterSerializer(many=True)
    limits = ReportLimitsSerializer()
