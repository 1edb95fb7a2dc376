from django.contrib.postgres.fields import ArrayField
from django.db import models

from wrenchline.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from wrenchline.core.models import VersionedModel


class RecipientGroup(VersionedModel):
    table_name = "recipients"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    emails = ArrayField(models.EmailField())

    def __str__(self) -> str:
        return self.name


class PrinterPreset(VersionedModel):
    table_name = "printers"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    description = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)

    def __str__(self) -> str:
        return self.name
