from django.core.files import File
from rest_framework import serializers

from wrenchline.attachments.models import Attachment, AttachmentParentType
from wrenchline.core.serializers import RecordSerializer
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import WorkOrder
from wrenchline.resources.parents import ParentIdField

MAX_FILE_MEGABYTES = 25


def validate_file_size(upload: "File[bytes]") -> None:
    if upload.size > MAX_FILE_MEGABYTES * 1024 * 1024:
        raise serializers.ValidationError(f"Choose a file of at most {MAX_FILE_MEGABYTES} MB.")


class AttachmentSerializer(RecordSerializer[Attachment]):
    parent_type = serializers.ChoiceField(AttachmentParentType.choices)
    parent_id = ParentIdField(
        {
            AttachmentParentType.EVENT: Event,
            AttachmentParentType.WORK_ORDER: WorkOrder,
            AttachmentParentType.OBJECT: MaintenanceObject,
        }
    )
    file = serializers.FileField(
        write_only=True,
        validators=[validate_file_size],
        help_text=f"A JPEG, PNG or WebP photo or a PDF, of at most {MAX_FILE_MEGABYTES} MB.",
    )

    class Meta:
        model = Attachment
        fields = [
            "id",
            "version",
            "parent_type",
            "parent_id",
            "file",
            "kind",
            "file_name",
            "byte_size",
            "width",
            "height",
            "created_by",
            "created_at",
        ]
