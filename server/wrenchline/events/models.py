from django.db import models
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.codes.models import CodedModel
from wrenchline.core.limits import MAX_TEXT_LENGTH
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import WorkOrder


class EventType(models.TextChoices):
    FAULT = "fault"
    REPAIR = "repair"
    CONVERSION = "conversion"
    ACCEPTANCE = "acceptance"
    AUDIT_ACTION = "audit_action", "Audit action"
    OTHER = "other"


class Event(CodedModel):
    table_name = "events"

    object = models.ForeignKey(MaintenanceObject, on_delete=models.PROTECT, related_name="events")
    # The order during which the event was recorded.
    work_order = models.ForeignKey(
        WorkOrder, null=True, blank=True, on_delete=models.PROTECT, related_name="events"
    )
    follow_up_order = models.ForeignKey(
        WorkOrder, null=True, editable=False, on_delete=models.PROTECT, related_name="+"
    )
    type = models.CharField(max_length=16, choices=EventType)
    occurred_at = models.DateTimeField()
    description = models.TextField(max_length=MAX_TEXT_LENGTH)
    created_by = models.ForeignKey(User, editable=False, on_delete=models.PROTECT, related_name="+")
    received_at = models.DateTimeField(default=timezone.now, editable=False)
    voided_at = models.DateTimeField(null=True, editable=False)
    voided_by = models.ForeignKey(
        User, null=True, editable=False, on_delete=models.PROTECT, related_name="+"
    )
    void_reason = models.TextField(blank=True, editable=False)

    class Meta(CodedModel.Meta):
        indexes = [
            *CodedModel.Meta.indexes,
            models.Index(fields=["organisation", "occurred_at"], name="event_by_occurred_at"),
            models.Index(fields=["organisation", "received_at"], name="event_by_received_at"),
        ]

    def __str__(self) -> str:
        return f"{self.type} at {self.occurred_at}"
