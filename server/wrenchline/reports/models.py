from django.db import models

from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.models import VersionedModel

MAX_KEY_LENGTH = 64


class ReportSource(models.TextChoices):
    OBJECTS = "objects"
    ORDERS = "orders"
    EVENTS = "events"
    RESOURCES = "resources"


class ChartKind(models.TextChoices):
    NONE = "none"
    BAR = "bar"
    LINE = "line"


class SortDirection(models.TextChoices):
    ASCENDING = "asc"
    DESCENDING = "desc"


class ReportTemplate(VersionedModel):
    """A report definition. Running or exporting a report uses an unsaved instance."""

    table_name = "templates"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    source = models.CharField(max_length=16, choices=ReportSource)
    # The JSON columns are in the form of `ReportDefinitionSerializer`.
    columns = models.JSONField(default=list)
    filter = models.JSONField(default=dict)
    # `group_by` and `chart_column` are nullable text, because the pull sends them as stored.
    group_by = models.CharField(max_length=MAX_KEY_LENGTH, null=True)  # noqa: DJ001
    sort = models.JSONField(null=True)
    date_range = models.JSONField(null=True)
    chart = models.CharField(max_length=8, choices=ChartKind, default=ChartKind.NONE)
    chart_column = models.CharField(max_length=MAX_KEY_LENGTH, null=True)  # noqa: DJ001

    def __str__(self) -> str:
        return self.name
