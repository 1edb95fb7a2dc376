import uuid

from rest_framework import serializers

from wrenchline.core.fields import BoundedDateField, IdField
from wrenchline.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from wrenchline.core.serializers import ApiSerializer, RecordSerializer
from wrenchline.events.models import Event


class FollowUpSerializer(ApiSerializer):
    id = IdField(default=uuid.uuid4)
    title = serializers.CharField(max_length=MAX_NAME_LENGTH)
    due_date = BoundedDateField()


class EventSerializer(RecordSerializer[Event]):
    follow_up = FollowUpSerializer(
        write_only=True,
        required=False,
        allow_null=True,
        help_text="Creates an order without a plan on the event's object.",
    )

    class Meta:
        model = Event
        fields = [
            "id",
            "version",
            "object",
            "work_order",
            "follow_up",
            "follow_up_order",
            "type",
            "occurred_at",
            "description",
            "cause_code",
            "fault_code",
            "feedback_code",
            "created_by",
            "received_at",
            "voided_at",
            "voided_by",
            "void_reason",
        ]


class EventVoidSerializer(ApiSerializer):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)
