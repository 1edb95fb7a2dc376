from rest_framework import serializers

from wrenchline.core.fields import DocumentField, OrganisationRelatedField, TextField
from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.serializers import ApiSerializer, RecordSerializer
from wrenchline.objects.models import MaintenanceObject, ObjectStatus, ObjectType
from wrenchline.selections.models import SavedSelection

DUE_WINDOWS = ["any", "overdue", "7_days", "30_days"]
CALIBRATION_STATES = ["never", "valid", "overdue", "failed"]


class SelectionFilterSerializer(ApiSerializer):
    """An object must match every field. An empty list, empty text or null matches all objects."""

    types = serializers.MultipleChoiceField(choices=ObjectType.choices, default=set)
    statuses = serializers.MultipleChoiceField(choices=ObjectStatus.choices, default=set)
    location = OrganisationRelatedField(
        queryset=MaintenanceObject.objects.all(), allow_null=True, default=None
    )
    due_window = serializers.ChoiceField(DUE_WINDOWS, default="any")
    calibration_states = serializers.MultipleChoiceField(choices=CALIBRATION_STATES, default=set)
    text = TextField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")


class SavedSelectionSerializer(RecordSerializer[SavedSelection]):
    filter = DocumentField(SelectionFilterSerializer())

    class Meta:
        model = SavedSelection
        fields = ["id", "version", "user", "name", "filter", "sort"]
