from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.core.limits import MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from wrenchline.core.models import VersionedModel


class ObjectType(models.TextChoices):
    SITE = "site"
    BUILDING = "building"
    PLANT = "plant"
    ASSEMBLY = "assembly"
    MACHINE = "machine"
    TOOL = "tool"
    MEASURING_INSTRUMENT = "measuring_instrument", "Measuring instrument"
    OTHER = "other"


CALIBRATABLE_TYPES = (ObjectType.TOOL, ObjectType.MEASURING_INSTRUMENT)


class ObjectStatus(models.TextChoices):
    ACTIVE = "active"
    OUT_OF_SERVICE = "out_of_service", "Out of service"
    RETIRED = "retired"


class CalibrationResult(models.TextChoices):
    """The result of an object's latest calibration."""

    NOT_REQUIRED = "not_required", "Not required"
    NEVER = "never", "Never calibrated"
    PASSED = "passed"
    FAILED = "failed"


class MaintenanceObject(VersionedModel):
    table_name = "objects"

    parent = models.ForeignKey(
        "self", null=True, blank=True, on_delete=models.PROTECT, related_name="children"
    )
    code = models.CharField(max_length=MAX_CODE_LENGTH)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(max_length=24, choices=ObjectType)
    status = models.CharField(max_length=16, choices=ObjectStatus, default=ObjectStatus.ACTIVE)
    manufacturer = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    serial_no = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    notes = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    # The tile's position on the parent's canvas, in points. Null until the tile is positioned.
    nav_x = models.FloatField(null=True, blank=True)
    nav_y = models.FloatField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    # Derived from history that is older than a phone's replica.
    last_event_at = models.DateTimeField(null=True, editable=False)
    calibration_result = models.CharField(
        max_length=16,
        choices=CalibrationResult,
        default=CalibrationResult.NOT_REQUIRED,
        editable=False,
    )
    calibrated_until = models.DateField(null=True, editable=False)

    class Meta(VersionedModel.Meta):
        constraints = [
            models.UniqueConstraint("organisation", Lower("code"), name="object_code_unique"),
            models.CheckConstraint(
                condition=~models.Q(parent=models.F("id")), name="object_is_not_own_parent"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.code} {self.name}"


class ChangeKind(models.TextChoices):
    MOVE = "move"
    STATUS = "status"
    PLAN_SCHEDULE = "plan_schedule", "Plan schedule"


class ObjectChange(VersionedModel):
    """A logged change. Its values are display text, so they outlive a rename or deletion."""

    table_name = "changes"

    object = models.ForeignKey(MaintenanceObject, on_delete=models.PROTECT, related_name="changes")
    kind = models.CharField(max_length=16, choices=ChangeKind)
    plan_title = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    old_value = models.TextField(blank=True)
    new_value = models.TextField(blank=True)
    changed_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    changed_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.kind}: {self.old_value} -> {self.new_value}"
