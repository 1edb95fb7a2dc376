"""Merges orders, events and logged changes into one list, newest first."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import Count, F, Q, QuerySet, Value
from django.db.models.functions import Coalesce

from wrenchline.attachments.models import Attachment
from wrenchline.core.models import Organisation
from wrenchline.core.serializers import RecordSerializer
from wrenchline.events.serializers import EventSerializer
from wrenchline.history.cursor import HistoryCursor
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.serializers import ObjectChangeSerializer
from wrenchline.orders.serializers import WorkOrderSerializer
from wrenchline.resources.models import Resource
from wrenchline.resources.serializers import ResourceSerializer
from wrenchline.sync.rows import Row, read_rows


class EntryType(models.TextChoices):
    ORDER = "order"
    EVENT = "event"
    CHANGE = "change"


class EntryKey(NamedTuple):
    at: datetime
    id: UUID
    type: str


EntrySources = Mapping[EntryType, QuerySet[Any]]

INSTANTS_BY_TYPE = {
    EntryType.ORDER: Coalesce("completed_at", "cancelled_at", "created_at"),
    EntryType.EVENT: F("occurred_at"),
    EntryType.CHANGE: F("changed_at"),
}
SERIALIZERS_BY_TYPE: dict[EntryType, type[RecordSerializer[Any]]] = {
    EntryType.ORDER: WorkOrderSerializer,
    EntryType.EVENT: EventSerializer,
    EntryType.CHANGE: ObjectChangeSerializer,
}


def select_history(record: MaintenanceObject) -> EntrySources:
    return {
        EntryType.ORDER: record.orders.all(),
        EntryType.EVENT: record.events.all(),
        EntryType.CHANGE: record.changes.all(),
    }


def read_entry_page(
    organisation: Organisation, sources: EntrySources, *, cursor: HistoryCursor | None, limit: int
) -> dict[str, Any]:
    """Return the entries after `cursor`, in the form that `HistoryPageSerializer` describes."""
    keys = _read_keys(sources, cursor, limit + 1)
    next_cursor = None
    if len(keys) > limit:
        keys = keys[:limit]
        next_cursor = str(HistoryCursor(keys[-1].at, keys[-1].id))
    return {"results": _read_entries(organisation, sources, keys), "nextCursor": next_cursor}


def _read_keys(sources: EntrySources, cursor: HistoryCursor | None, limit: int) -> list[EntryKey]:
    is_after_cursor = Q()
    if cursor:
        is_after_cursor = Q(at__lt=cursor.at) | Q(at=cursor.at, id__lt=cursor.entry_id)
    first_keys, *other_keys = (
        queryset.annotate(at=INSTANTS_BY_TYPE[entry_type])
        .filter(is_after_cursor)
        .values_list("at", "id", Value(entry_type.value))
        for entry_type, queryset in sources.items()
    )
    keys = first_keys.union(*other_keys, all=True).order_by("-at", "-id")
    return [EntryKey(*key) for key in keys[:limit]]


def _read_entries(
    organisation: Organisation, sources: EntrySources, keys: list[EntryKey]
) -> list[Row]:
    rows_by_key: dict[tuple[str, UUID], Row] = {}
    for entry_type, queryset in sources.items():
        if record_ids := [key.id for key in keys if key.type == entry_type]:
            rows = read_rows(SERIALIZERS_BY_TYPE[entry_type], queryset.filter(id__in=record_ids))
            rows_by_key |= {(entry_type, row["id"]): row for row in rows}
    has_listed_parent = Q(organisation=organisation, parent_id__in=[key.id for key in keys])
    resources_by_parent = _read_resources_by_parent(has_listed_parent)
    attachment_counts = _count_attachments_by_parent(has_listed_parent)
    return [
        {
            "id": key.id,
            "type": key.type,
            "at": key.at,
            "order": None,
            "event": None,
            "change": None,
            key.type: rows_by_key[key.type, key.id],
            "resources": resources_by_parent[key.id],
            "attachmentCount": attachment_counts.get(key.id, 0),
        }
        for key in keys
    ]


def _read_resources_by_parent(condition: Q) -> defaultdict[UUID, list[Row]]:
    resources = Resource.objects.filter(condition).order_by("recorded_at", "id")
    rows_by_parent = defaultdict(list)
    for row in read_rows(ResourceSerializer, resources):
        rows_by_parent[row["parentId"]].append(row)
    return rows_by_parent


def _count_attachments_by_parent(condition: Q) -> dict[UUID, int]:
    return dict(Attachment.objects.filter(condition).values_list("parent_id").annotate(Count("id")))
