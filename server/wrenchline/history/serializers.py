from rest_framework import serializers

from wrenchline.core.fields import ExactDecimalField
from wrenchline.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from wrenchline.core.serializers import ApiSerializer
from wrenchline.events.serializers import EventSerializer
from wrenchline.history.cursor import HistoryCursor
from wrenchline.history.entries import EntryType
from wrenchline.history.measurements import MAX_READINGS_PER_SERIES
from wrenchline.objects.serializers import ObjectChangeSerializer
from wrenchline.orders.serializers import WorkOrderSerializer
from wrenchline.resources.models import ResourceParentType
from wrenchline.resources.serializers import ResourceSerializer


class HistoryQuerySerializer(ApiSerializer):
    cursor = serializers.CharField(
        allow_blank=True, default="", help_text="The `nextCursor` of the previous page."
    )
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )

    def validate_cursor(self, text: str) -> HistoryCursor | None:
        return HistoryCursor.parse(text) if text else None


class HistoryEntrySerializer(ApiSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(EntryType.choices)
    at = serializers.DateTimeField()
    order = WorkOrderSerializer(allow_null=True)
    event = EventSerializer(allow_null=True)
    change = ObjectChangeSerializer(allow_null=True)
    resources = ResourceSerializer(many=True)
    attachment_count = serializers.IntegerField()


class HistoryPageSerializer(ApiSerializer):
    results = HistoryEntrySerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True, help_text="Null on the last page.")


class AffectedWorkPageSerializer(HistoryPageSerializer):
    since = serializers.DateTimeField(
        allow_null=True, help_text="The last good calibration. If null, every use is listed."
    )
    count = serializers.IntegerField(help_text="The number of entries on all pages.")


class MeasurementReadingSerializer(ApiSerializer):
    id = serializers.UUIDField(help_text="The id of the resource.")
    parent_type = serializers.ChoiceField(ResourceParentType.choices)
    parent_id = serializers.UUIDField()
    recorded_at = serializers.DateTimeField()
    measured_value = ExactDecimalField()
    lower_limit = ExactDecimalField(allow_null=True)
    upper_limit = ExactDecimalField(allow_null=True)
    out_of_limit = serializers.BooleanField()


class MeasurementSeriesSerializer(ApiSerializer):
    measurement_name = serializers.CharField()
    unit = serializers.CharField(allow_blank=True)
    readings = MeasurementReadingSerializer(
        many=True, help_text=f"The latest {MAX_READINGS_PER_SERIES} readings, oldest first."
    )


class MeasurementSeriesListSerializer(ApiSerializer):
    results = MeasurementSeriesSerializer(many=True)
