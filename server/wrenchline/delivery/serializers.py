from rest_framework import serializers

from wrenchline.core.fields import OrganisationRelatedField, OrganisationRelatedListField
from wrenchline.core.serializers import ApiSerializer
from wrenchline.orders.models import WorkOrder
from wrenchline.presets.models import RecipientGroup

MAX_PRINT_ORDER_COUNT = 100


class SendOrderSerializer(ApiSerializer):
    recipient_group = OrganisationRelatedField(
        queryset=RecipientGroup.objects.all(),
        required=False,
        allow_null=True,
        help_text="Replaces the order's group. Required if the order has none.",
    )
    confirm_resend = serializers.BooleanField(
        required=False,
        help_text="Must be true once `pdfSentAt` is set, or the request is refused with the code"
        " `resend_needs_confirmation`.",
    )


class PrintJobSerializer(ApiSerializer):
    order_ids = OrganisationRelatedListField(
        source="orders",
        queryset=WorkOrder.objects.only("id"),
        max_length=MAX_PRINT_ORDER_COUNT,
        error_messages={
            "empty": "Choose at least one order.",
            "max_length": "You can print up to {max_length} orders at once. Choose fewer orders.",
        },
    )
