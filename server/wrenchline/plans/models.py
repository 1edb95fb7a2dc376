from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from wrenchline.accounts.models import User
from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.models import Organisation, VersionedModel
from wrenchline.objects.models import MaintenanceObject, ObjectStatus
from wrenchline.presets.models import PrinterPreset, RecipientGroup

MAX_INTERVAL_VALUE = 999
MAX_LEAD_DAYS = 90


class WorkKind(models.TextChoices):
    INSPECTION = "inspection"
    MAINTENANCE = "maintenance"


class IntervalUnit(models.TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class ScheduleBasis(models.TextChoices):
    DUE_DATE = "due_date", "Due date"
    COMPLETION_DATE = "completion_date", "Completion date"


class PlanOutput(models.TextChoices):
    NONE = "none"
    PRINT = "print"
    EMAIL = "email", "E-mail"
    BOTH = "both", "Print and e-mail"


EMAIL_OUTPUTS = (PlanOutput.EMAIL, PlanOutput.BOTH)
PRINT_OUTPUTS = (PlanOutput.PRINT, PlanOutput.BOTH)

# The first day on which a plan generates the order for `next_due`.
GENERATION_DAY = models.ExpressionWrapper(
    models.F("next_due") - models.F("lead_days"), models.DateField()
)


class MaintenancePlan(VersionedModel):
    table_name = "plans"

    object = models.ForeignKey(MaintenanceObject, on_delete=models.PROTECT, related_name="plans")
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    kind = models.CharField(max_length=16, choices=WorkKind)
    interval_value = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_INTERVAL_VALUE)]
    )
    interval_unit = models.CharField(max_length=8, choices=IntervalUnit)
    schedule_basis = models.CharField(
        max_length=16, choices=ScheduleBasis, default=ScheduleBasis.DUE_DATE
    )
    start_date = models.DateField()
    lead_days = models.PositiveSmallIntegerField(
        default=0, validators=[MaxValueValidator(MAX_LEAD_DAYS)]
    )
    next_due = models.DateField(editable=False)
    # The due date of the latest generated order.
    last_generated = models.DateField(null=True, editable=False)
    # A list in the form of `PlanStepSerializer`.
    steps = models.JSONField(default=list)
    default_assignee = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="default_plans"
    )
    output = models.CharField(max_length=8, choices=PlanOutput, default=PlanOutput.NONE)
    recipient_group = models.ForeignKey(
        RecipientGroup, null=True, blank=True, on_delete=models.PROTECT, related_name="plans"
    )
    printer = models.ForeignKey(
        PrinterPreset, null=True, blank=True, on_delete=models.PROTECT, related_name="plans"
    )
    active = models.BooleanField(default=True)
    is_calibration = models.BooleanField(default=False)
    # The day of the last calibration before the instrument was entered here.
    certificate_date = models.DateField(null=True, blank=True)

    class Meta(VersionedModel.Meta):
        indexes = [
            *VersionedModel.Meta.indexes,
            models.Index("organisation", GENERATION_DAY, name="plan_by_generation_day"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(interval_value__range=(1, MAX_INTERVAL_VALUE)),
                name="plan_interval_in_range",
            ),
            models.CheckConstraint(
                condition=models.Q(lead_days__lte=MAX_LEAD_DAYS), name="plan_lead_days_in_range"
            ),
            models.UniqueConstraint(
                fields=["object"],
                condition=models.Q(is_calibration=True),
                name="plan_one_calibration_per_object",
            ),
        ]

    def __str__(self) -> str:
        return self.title


def select_generating_plans(organisation: Organisation) -> models.QuerySet[MaintenancePlan]:
    """Return the plans that generate orders: the active ones whose object is not retired."""
    active_plans = MaintenancePlan.objects.filter(organisation=organisation, active=True)
    return active_plans.exclude(object__status=ObjectStatus.RETIRED)
