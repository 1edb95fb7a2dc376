from rest_framework import serializers

from wrenchline.accounts.serializers import OrganisationSerializer
from wrenchline.core.serializers import ApiSerializer, Fields
from wrenchline.sync.tables import TABLES

DEFAULT_PAGE_SIZE = 5000
MAX_PAGE_SIZE = 20000


class PullQuerySerializer(ApiSerializer):
    cursor = serializers.CharField(max_length=150, allow_blank=True, default="")
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


class ChangedRecordsSerializer(ApiSerializer):
    def get_fields(self) -> Fields:
        return {table.model.table_name: table.serializer_class(many=True) for table in TABLES}


class TombstoneSerializer(ApiSerializer):
    table = serializers.ChoiceField([table.model.table_name for table in TABLES])
    id = serializers.UUIDField()


class ChangePageSerializer(ApiSerializer):
    cursor = serializers.CharField(help_text="Pass this to get the changes after this page.")
    has_more = serializers.BooleanField()
    reset = serializers.BooleanField(help_text="This page starts a new replica.")
    total_count = serializers.IntegerField(
        allow_null=True, help_text="With `reset`, the number of records on all pages."
    )
    organisation = OrganisationSerializer(allow_null=True, help_text="Null if nothing changed.")
    records = ChangedRecordsSerializer()
    tombstones = TombstoneSerializer(many=True)
