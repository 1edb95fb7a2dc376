from typing import Any

from rest_framework import serializers

from wrenchline.accounts.models import User
from wrenchline.codes.models import Code, CodeList
from wrenchline.core.fields import (
    BoundedDateField,
    DocumentField,
    ExactDecimalField,
    IdField,
    OrganisationRelatedField,
    OrganisationRelatedListField,
    TextField,
)
from wrenchline.core.limits import MAX_TEXT_LENGTH
from wrenchline.core.serializers import ApiSerializer, RecordSerializer
from wrenchline.orders.models import StepOutcome, WorkOrder
from wrenchline.plans.serializers import (
    PlanStepSerializer,
    build_checklist_field,
    validate_active_user,
)

MAX_BULK_ORDER_COUNT = 500


class PreviousReadingSerializer(ApiSerializer):
    value = ExactDecimalField()
    recorded_at = serializers.DateTimeField()


class StepResultSerializer(PlanStepSerializer):
    previous_reading = PreviousReadingSerializer(allow_null=True)
    done = serializers.BooleanField()
    outcome = serializers.ChoiceField(StepOutcome.choices, allow_null=True)
    note = serializers.CharField(allow_blank=True)
    marked_by = serializers.UUIDField(allow_null=True)
    marked_at = serializers.DateTimeField(allow_null=True)


class WorkOrderSerializer(RecordSerializer[WorkOrder]):
    steps = build_checklist_field(
        write_only=True, help_text="The checklist of a new order. It cannot be changed later."
    )
    step_results = DocumentField(StepResultSerializer(many=True), read_only=True)

    class Meta:
        model = WorkOrder
        fields = [
            "id",
            "version",
            "number",
            "object",
            "plan",
            "title",
            "description",
            "kind",
            "is_calibration",
            "due_date",
            "skipped_cycle_count",
            "assignee",
            "status",
            "steps",
            "step_results",
            "has_failed_step",
            "has_out_of_limit",
            "cause_code",
            "fault_code",
            "feedback_code",
            "created_at",
            "started_at",
            "started_by",
            "completed_at",
            "completed_by",
            "cancelled_at",
            "cancelled_by",
            "cancel_note",
            "received_at",
            "recipient_group",
            "email_status",
            "email_error",
            "pdf_sent_at",
            "printer",
            "to_print",
        ]
        extra_kwargs = {"assignee": {"validators": [validate_active_user]}}


class OrderBulkUpdateSerializer(ApiSerializer):
    """Changes the fields that are present on all the orders, or on none if one is refused."""

    order_ids = OrganisationRelatedListField(
        source="orders",
        queryset=WorkOrder.objects.only("number", "status"),
        max_length=MAX_BULK_ORDER_COUNT,
        error_messages={
            "empty": "Select at least one order.",
            "max_length": "Select at most {max_length} orders at once.",
        },
    )
    assignee = OrganisationRelatedField(
        queryset=User.objects.all(),
        allow_null=True,
        required=False,
        validators=[validate_active_user],
    )
    due_date = BoundedDateField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "assignee" not in attrs and "due_date" not in attrs:
            raise serializers.ValidationError("Choose an assignee or a due date.")
        return attrs


class UpdatedOrdersSerializer(ApiSerializer):
    results = WorkOrderSerializer(many=True)


class StepChangeSerializer(ApiSerializer):
    """Changes the fields that are present. `done` is short for the outcome `ok` or null."""

    step_id = IdField()
    done = serializers.BooleanField(required=False)
    outcome = serializers.ChoiceField(StepOutcome.choices, allow_null=True, required=False)
    note = TextField(max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "done" in attrs:
            attrs.setdefault("outcome", StepOutcome.OK if attrs.pop("done") else None)
        return attrs


def build_code_field(code_list: CodeList) -> OrganisationRelatedField:
    codes = Code.objects.filter(list=code_list)
    return OrganisationRelatedField(queryset=codes, allow_null=True, required=False)


class OrderCodesSerializer(ApiSerializer):
    """Changes the codes that are present."""

    cause_code = build_code_field(CodeList.CAUSE)
    fault_code = build_code_field(CodeList.FAULT)
    feedback_code = build_code_field(CodeList.FEEDBACK)


class CancellationSerializer(ApiSerializer):
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH)
