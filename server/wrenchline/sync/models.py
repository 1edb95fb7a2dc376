from django.db import models
from django.utils import timezone

from wrenchline.core.models import Organisation


class OperationStatus(models.TextChoices):
    APPLIED = "applied"
    REJECTED = "rejected"
    FAILED = "failed"


class OperationResult(models.Model):
    """The outcome of a queued operation, kept so that a replay returns it again."""

    organisation = models.ForeignKey(
        Organisation, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    operation_id = models.UUIDField()
    status = models.CharField(max_length=8, choices=OperationStatus)
    conflict = models.BooleanField(default=False)
    error = models.JSONField(null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "operation_id"], name="operation_result_unique"
            )
        ]

    def __str__(self) -> str:
        return f"{self.operation_id} {self.status}"
