from dataclasses import dataclass

from django.db import models

from wrenchline.imports.mapping import ColumnMapping
from wrenchline.objects.models import ObjectType
from wrenchline.plans.models import WorkKind


class DateOrder(models.TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


@dataclass(frozen=True)
class ImportOptions:
    """The user's choices, and the defaults that the API and the commands share."""

    mapping: ColumnMapping
    skip_invalid_rows: bool = False

    # Objects
    default_type: str = ObjectType.OTHER.value
    blank_parent_repeats: bool = False
    create_missing_parents: bool = False
    parent_type: str = ObjectType.SITE.value

    # Plans
    default_kind: str = WorkKind.MAINTENANCE.value
    date_order: str | None = None
