import uuid
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from wrenchline.accounts.models import User
from wrenchline.core.fields import (
    BoundedDateField,
    DocumentField,
    ExactDecimalField,
    IdField,
    OrganisationRelatedField,
    TextField,
)
from wrenchline.core.limits import MAX_STEP_COUNT, MAX_STEP_TEXT_LENGTH, MAX_UNIT_LENGTH
from wrenchline.core.serializers import ApiSerializer, Fields, RecordSerializer, check_date_order
from wrenchline.plans.models import (
    MAX_INTERVAL_VALUE,
    IntervalUnit,
    MaintenancePlan,
    ScheduleBasis,
)


def check_limit_order(lower_limit: Decimal | None, upper_limit: Decimal | None) -> None:
    if lower_limit is not None and upper_limit is not None and lower_limit > upper_limit:
        raise serializers.ValidationError(
            {"lowerLimit": "The lower limit must not be above the upper limit."}
        )


def validate_unique_step_ids(steps: list[dict[str, Any]]) -> None:
    if len({step["id"] for step in steps}) < len(steps):
        raise serializers.ValidationError("Two steps have the same id.")


def validate_active_user(user: User) -> None:
    if not user.active:
        raise serializers.ValidationError(f"{user.display_name} is deactivated.")


class StepMeasurementSerializer(ApiSerializer):
    unit = TextField(max_length=MAX_UNIT_LENGTH, allow_blank=True, default="")
    lower_limit = ExactDecimalField(allow_null=True, default=None)
    upper_limit = ExactDecimalField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        check_limit_order(attrs["lower_limit"], attrs["upper_limit"])
        return attrs


class PlanStepSerializer(ApiSerializer):
    id = IdField(default=uuid.uuid4)
    text = serializers.CharField(max_length=MAX_STEP_TEXT_LENGTH)
    measurement = StepMeasurementSerializer(allow_null=True, default=None)


def build_checklist_field(**kwargs: Any) -> DocumentField:
    schema: serializers.ListSerializer[Any] = serializers.ListSerializer(
        child=PlanStepSerializer(),
        max_length=MAX_STEP_COUNT,
        error_messages={"max_length": "A checklist can have at most {max_length} steps."},
    )
    return DocumentField(schema, required=False, validators=[validate_unique_step_ids], **kwargs)


class MaintenancePlanSerializer(RecordSerializer[MaintenancePlan]):
    steps = build_checklist_field()

    class Meta:
        model = MaintenancePlan
        fields = [
            "id",
            "version",
            "object",
            "title",
            "kind",
            "interval_value",
            "interval_unit",
            "schedule_basis",
            "start_date",
            "lead_days",
            "next_due",
            "last_generated",
            "steps",
            "default_assignee",
            "output",
            "recipient_group",
            "printer",
            "active",
            "is_calibration",
            "certificate_date",
        ]
        extra_kwargs = {
            "default_assignee": {"validators": [validate_active_user]},
            # DRF would derive an unconditional validator from the partial unique constraint.
            "object": {"validators": []},
        }


class PlanPreviewSerializer(ApiSerializer):
    """A schedule as typed in the editor. `planId` names the plan being edited, if any."""

    plan = OrganisationRelatedField(queryset=MaintenancePlan.objects.all(), required=False)
    interval_value = serializers.IntegerField(min_value=1, max_value=MAX_INTERVAL_VALUE)
    interval_unit = serializers.ChoiceField(IntervalUnit.choices)
    schedule_basis = serializers.ChoiceField(ScheduleBasis.choices, required=False)
    start_date = BoundedDateField()


class DueDatesSerializer(ApiSerializer):
    due_dates = serializers.ListField(child=serializers.DateField())


class ForecastQuerySerializer(ApiSerializer):
    def get_fields(self) -> Fields:
        # `from` is a keyword, so it cannot be a class attribute.
        return {
            "from": BoundedDateField(source="first_day", help_text="The first day to include."),
            "to": BoundedDateField(
                source="last_day",
                help_text="The last day to include, at most the end of this month next year.",
            ),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        check_date_order(attrs["first_day"], attrs["last_day"], "to")
        return attrs


class PlanForecastSerializer(DueDatesSerializer):
    plan_id = serializers.UUIDField()


class ForecastSerializer(ApiSerializer):
    results = PlanForecastSerializer(many=True)
