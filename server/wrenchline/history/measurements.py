"""The trend of each measurement on one object."""

from itertools import groupby
from operator import attrgetter
from typing import Any

from django.db.models import F, Window
from django.db.models.functions import RowNumber

from wrenchline.objects.models import MaintenanceObject
from wrenchline.resources.models import Resource, ResourceKind

MAX_READINGS_PER_SERIES = 2000


def list_measurement_series(record: MaintenanceObject) -> list[dict[str, Any]]:
    """Return one series for each name and unit, with its latest readings in ascending time."""
    event_ids = record.events.filter(voided_at=None).values("id")
    parent_ids = record.orders.values("id").union(event_ids, all=True)
    recency_rank = Window(
        RowNumber(),
        partition_by=[F("measurement_name"), F("unit")],
        order_by=F("recorded_at").desc(),
    )
    readings = (
        Resource.objects.filter(organisation=record.organisation_id, parent_id__in=parent_ids)
        .filter(kind=ResourceKind.MEASUREMENT)
        .annotate(recency_rank=recency_rank)
        .filter(recency_rank__lte=MAX_READINGS_PER_SERIES)
        .order_by("measurement_name", "unit", "recorded_at", "id")
    )
    return [
        {"measurement_name": name, "unit": unit, "readings": list(series)}
        for (name, unit), series in groupby(readings, attrgetter("measurement_name", "unit"))
    ]
