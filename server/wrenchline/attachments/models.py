from typing import Any

from django.db import models, transaction
from django.db.models.functions import Coalesce
from django.utils import timezone

from wrenchline.accounts.models import User
from wrenchline.core.models import VersionedModel
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import WorkOrder

MAX_FILE_NAME_LENGTH = 255


class AttachmentParentType(models.TextChoices):
    EVENT = "event"
    WORK_ORDER = "work_order", "Work order"
    OBJECT = "object"


class AttachmentKind(models.TextChoices):
    PHOTO = "photo"
    DOCUMENT = "document"


def build_storage_path(attachment: "Attachment", file_name: str) -> str:
    return f"attachments/{attachment.organisation_id}/{file_name}"


class Attachment(VersionedModel):
    table_name = "attachments"

    event = models.ForeignKey(
        Event, null=True, on_delete=models.PROTECT, related_name="attachments"
    )
    work_order = models.ForeignKey(
        WorkOrder, null=True, on_delete=models.PROTECT, related_name="attachments"
    )
    object = models.ForeignKey(
        MaintenanceObject, null=True, on_delete=models.PROTECT, related_name="attachments"
    )
    parent_type = models.GeneratedField(
        expression=models.Case(
            models.When(event__isnull=False, then=models.Value("event")),
            models.When(work_order__isnull=False, then=models.Value("work_order")),
            default=models.Value("object"),
        ),
        output_field=models.CharField(max_length=16),
        db_persist=True,
    )
    parent_id = models.GeneratedField(
        expression=Coalesce("event", "work_order", "object", output_field=models.UUIDField()),
        output_field=models.UUIDField(),
        db_persist=True,
        db_index=True,
    )

    kind = models.CharField(max_length=16, choices=AttachmentKind, editable=False)
    file_name = models.CharField(max_length=MAX_FILE_NAME_LENGTH, editable=False)
    # A JPEG for a photo and a PDF for a document. Only a photo has a thumbnail and dimensions.
    file = models.FileField(upload_to=build_storage_path, max_length=200)
    thumbnail = models.FileField(upload_to=build_storage_path, max_length=200, blank=True)
    byte_size = models.PositiveIntegerField(editable=False)
    width = models.PositiveIntegerField(null=True, editable=False)
    height = models.PositiveIntegerField(null=True, editable=False)

    created_by = models.ForeignKey(User, editable=False, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta(VersionedModel.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(event__isnull=False, work_order=None, object=None)
                | models.Q(event=None, work_order__isnull=False, object=None)
                | models.Q(event=None, work_order=None, object__isnull=False),
                name="attachment_has_one_parent",
            )
        ]

    def __str__(self) -> str:
        return self.file_name

    def delete(self, *args: Any, **kwargs: Any) -> tuple[int, dict[str, int]]:
        """Delete the files after commit, because a rollback could not restore them."""
        transaction.on_commit(self.delete_files, robust=True)
        return super().delete(*args, **kwargs)

    def delete_files(self) -> None:
        self.file.delete(save=False)
        self.thumbnail.delete(save=False)
