import uuid

from django.db import models
from django.utils import timezone

from wrenchline.core.models import Organisation


class ImportKind(models.TextChoices):
    OBJECTS = "objects"
    PLANS = "plans"


class ImportUpload(models.Model):
    """A file between its upload and its commit. Phones do not replicate it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=ImportKind)
    # The sheets as JSON, so that a workbook is parsed once for any number of previews.
    sheets_file = models.FileField(upload_to="imports")
    created_at = models.DateTimeField(default=timezone.now)
    # The request and response of the latest commit, which a retry receives again.
    committed_options = models.JSONField(null=True)
    committed_result = models.JSONField(null=True)

    def __str__(self) -> str:
        return f"{self.kind} upload {self.id}"
