from rest_framework import serializers

from wrenchline.core.fields import OrganisationRelatedListField
from wrenchline.core.serializers import ApiSerializer
from wrenchline.labels.sheets import LABEL_SHEETS
from wrenchline.objects.models import MaintenanceObject

MAX_LABEL_COUNT = 500


class LabelsSerializer(ApiSerializer):
    object_ids = OrganisationRelatedListField(
        source="objects",
        queryset=MaintenanceObject.objects.all(),
        max_length=MAX_LABEL_COUNT,
        error_messages={
            "empty": "Choose at least one object.",
            "max_length": "You can print up to {max_length} labels at once. Choose fewer objects.",
        },
        help_text="One label is printed for each item, in this order.",
    )
    sheet = serializers.ChoiceField(
        list(LABEL_SHEETS),
        default="a4",
        help_text=" ".join(
            f"`{key}` is {sheet.product_name}: {sheet.label_count} labels of"
            f" {sheet.label_width} × {sheet.label_height} mm."
            for key, sheet in LABEL_SHEETS.items()
        ),
    )
