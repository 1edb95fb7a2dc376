from typing import cast

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Coalesce
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.core.limits import (
    DECIMAL_DIGITS,
    DECIMAL_PLACES,
    MAX_NAME_LENGTH,
    MAX_STEP_TEXT_LENGTH,
    MAX_UNIT_LENGTH,
)
from wrenchline.core.models import VersionedModel
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import WorkOrder

MAX_MINUTES = 1440
# A reading on the checklist is named by its step's text.
MAX_MEASUREMENT_NAME_LENGTH = MAX_STEP_TEXT_LENGTH


class ResourceParentType(models.TextChoices):
    EVENT = "event"
    WORK_ORDER = "work_order", "Work order"


class ResourceKind(models.TextChoices):
    TIME = "time", "Staff time"
    PART = "part", "Spare part"
    MEASUREMENT = "measurement"
    TOOL = "tool"


class CalibrationState(models.TextChoices):
    """Whether an instrument was in calibration on a given day."""

    NOT_REQUIRED = "not_required", "Not required"
    NEVER = "never", "Never calibrated"
    VALID = "valid", "Calibrated"
    OVERDUE = "overdue", "Calibration overdue"
    FAILED = "failed", "Failed calibration"


class Resource(VersionedModel):
    table_name = "resources"

    event = models.ForeignKey(Event, null=True, on_delete=models.PROTECT, related_name="resources")
    work_order = models.ForeignKey(
        WorkOrder, null=True, on_delete=models.PROTECT, related_name="resources"
    )
    parent_type = models.GeneratedField(
        expression=models.Case(
            models.When(event__isnull=False, then=models.Value("event")),
            default=models.Value("work_order"),
        ),
        output_field=models.CharField(max_length=16),
        db_persist=True,
    )
    parent_id = models.GeneratedField(
        expression=Coalesce("event", "work_order", output_field=models.UUIDField()),
        output_field=models.UUIDField(),
        db_persist=True,
        db_index=True,
    )
    kind = models.CharField(max_length=16, choices=ResourceKind)

    person = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    minutes = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MinValueValidator(1), MaxValueValidator(MAX_MINUTES)]
    )

    part_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    part_no = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    quantity = models.DecimalField(
        max_digits=DECIMAL_DIGITS, decimal_places=DECIMAL_PLACES, null=True, blank=True
    )
    unit = models.CharField(max_length=MAX_UNIT_LENGTH, blank=True)

    measurement_name = models.CharField(max_length=MAX_MEASUREMENT_NAME_LENGTH, blank=True)
    measured_value = models.DecimalField(
        max_digits=DECIMAL_DIGITS, decimal_places=DECIMAL_PLACES, null=True, blank=True
    )
    lower_limit = models.DecimalField(
        max_digits=DECIMAL_DIGITS, decimal_places=DECIMAL_PLACES, null=True, blank=True
    )
    upper_limit = models.DecimalField(
        max_digits=DECIMAL_DIGITS, decimal_places=DECIMAL_PLACES, null=True, blank=True
    )
    out_of_limit = models.BooleanField(default=False, editable=False)
    # The checklist step whose reading this measurement is.
    step_id = models.UUIDField(null=True, blank=True)

    # The tool used, or the instrument with which a measurement was taken.
    tool_object = models.ForeignKey(
        MaintenanceObject, null=True, blank=True, on_delete=models.PROTECT, related_name="tool_uses"
    )
    tool_calibration_state = models.CharField(
        max_length=16,
        choices=CalibrationState,
        default=CalibrationState.NOT_REQUIRED,
        editable=False,
    )

    created_by = models.ForeignKey(User, editable=False, on_delete=models.PROTECT, related_name="+")
    # `recorded_at` is the device time and `received_at` the server time.
    recorded_at = models.DateTimeField(default=timezone.now)
    received_at = models.DateTimeField(default=timezone.now, editable=False)
    # True if the entry was made offline and arrived after its order was completed.
    is_late_entry = models.BooleanField(default=False, editable=False)
    # The device that wrote the current version, against which conflicts are recognised.
    last_editor_id = models.UUIDField(null=True, editable=False)

    class Meta(VersionedModel.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(event__isnull=True, work_order__isnull=False)
                | models.Q(event__isnull=False, work_order__isnull=True),
                name="resource_has_one_parent",
            ),
            models.CheckConstraint(
                condition=models.Q(minutes__range=(1, MAX_MINUTES)),
                name="resource_minutes_in_range",
            ),
            models.CheckConstraint(
                condition=models.Q(quantity__gt=0), name="resource_quantity_positive"
            ),
            models.CheckConstraint(
                condition=models.Q(lower_limit__lte=models.F("upper_limit")),
                name="resource_limits_ordered",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"

    def get_parent(self) -> Event | WorkOrder:
        # `resource_has_one_parent` guarantees that exactly one of them is set.
        return cast("Event | WorkOrder", self.event or self.work_order)
