from django.db import models
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.codes.models import CodedModel
from wrenchline.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from wrenchline.objects.models import MaintenanceObject
from wrenchline.plans.models import MaintenancePlan, WorkKind
from wrenchline.presets.models import PrinterPreset, RecipientGroup


class OrderStatus(models.TextChoices):
    OPEN = "open"
    IN_PROGRESS = "in_progress", "In progress"
    DONE = "done"
    CANCELLED = "cancelled"


UNFINISHED_STATUSES = [OrderStatus.OPEN, OrderStatus.IN_PROGRESS]


class StepOutcome(models.TextChoices):
    OK = "ok", "OK"
    NOT_OK = "not_ok", "Not OK"
    NOT_APPLICABLE = "not_applicable", "Not applicable"


class EmailStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class WorkOrder(CodedModel):
    table_name = "orders"

    number = models.PositiveIntegerField(editable=False)
    object = models.ForeignKey(MaintenanceObject, on_delete=models.PROTECT, related_name="orders")
    plan = models.ForeignKey(
        MaintenancePlan, null=True, editable=False, on_delete=models.PROTECT, related_name="orders"
    )
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    description = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    kind = models.CharField(max_length=16, choices=WorkKind, default=WorkKind.MAINTENANCE)
    is_calibration = models.BooleanField(default=False, editable=False)
    due_date = models.DateField()
    skipped_cycle_count = models.PositiveIntegerField(default=0, editable=False)
    assignee = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="assigned_orders"
    )
    status = models.CharField(
        max_length=16, choices=OrderStatus, default=OrderStatus.OPEN, editable=False
    )
    # A list in the form of `StepResultSerializer`.
    step_results = models.JSONField(default=list)
    has_failed_step = models.BooleanField(default=False, editable=False)
    has_out_of_limit = models.BooleanField(default=False, editable=False)

    # `started_at`, `completed_at` and `cancelled_at` are device times.
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    started_at = models.DateTimeField(null=True, editable=False)
    started_by = models.ForeignKey(
        User, null=True, editable=False, on_delete=models.PROTECT, related_name="+"
    )
    completed_at = models.DateTimeField(null=True, editable=False)
    completed_by = models.ForeignKey(
        User, null=True, editable=False, on_delete=models.PROTECT, related_name="+"
    )
    cancelled_at = models.DateTimeField(null=True, editable=False)
    cancelled_by = models.ForeignKey(
        User, null=True, editable=False, on_delete=models.PROTECT, related_name="+"
    )
    cancel_note = models.TextField(blank=True, editable=False)
    # The server time at which the completion or cancellation arrived.
    received_at = models.DateTimeField(null=True, editable=False)
    # The version of the completing transaction, against which late resources are recognised.
    completed_version = models.BigIntegerField(null=True, editable=False)
    # Maps each device that edited the order to the version of its latest edit.
    edit_versions = models.JSONField(default=dict, editable=False)

    recipient_group = models.ForeignKey(
        RecipientGroup, null=True, editable=False, on_delete=models.PROTECT, related_name="orders"
    )
    email_status = models.CharField(
        max_length=8, choices=EmailStatus, default=EmailStatus.NONE, editable=False
    )
    email_error = models.TextField(blank=True, editable=False)
    # Set while the scheduled job retries a failed e-mail.
    email_retry_until = models.DateTimeField(null=True, editable=False)
    pdf_sent_at = models.DateTimeField(null=True, editable=False)
    printer = models.ForeignKey(
        PrinterPreset, null=True, editable=False, on_delete=models.PROTECT, related_name="orders"
    )
    to_print = models.BooleanField(default=False, editable=False)

    class Meta(CodedModel.Meta):
        indexes = [
            *CodedModel.Meta.indexes,
            models.Index(
                fields=["organisation", "due_date", "number"],
                condition=models.Q(status__in=UNFINISHED_STATUSES),
                name="order_unfinished_by_due_date",
            ),
            models.Index(
                fields=["organisation", "received_at", "number"], name="order_by_received_at"
            ),
            models.Index(
                fields=["organisation", "number"],
                condition=models.Q(email_status=EmailStatus.PENDING),
                name="order_with_pending_email",
            ),
            models.Index(
                fields=["email_retry_until"],
                condition=models.Q(email_retry_until__isnull=False),
                name="order_with_email_retry",
            ),
            # With the included columns, a default report by period reads only this index.
            models.Index(
                fields=["organisation", "due_date"],
                include=["status", "has_failed_step"],
                name="order_by_due_date",
            ),
            models.Index(fields=["organisation", "completed_at"], name="order_by_completed_at"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["organisation", "number"], name="order_number_unique"),
            models.UniqueConstraint(
                fields=["plan"],
                condition=models.Q(status__in=UNFINISHED_STATUSES),
                name="order_one_unfinished_per_plan",
            ),
        ]

    def __str__(self) -> str:
        return f"#{self.number} {self.title}"
