"""Merges orders, events and logged changes into one list, newest first."""

from collections import defaultdict
from collections.abc import Mapping
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, F, Q, QuerySet
from django.db.models.functions import Coalesce

from wrenchline.attachments.models import Attachment
from wrenchline.core.models import Organisation
from wrenchline.core.rows import Row, read_rows
from wrenchline.core.serializers import RecordSerializer
from wrenchline.events.serializers import EventSerializer
from wrenchline.history.cursor import HistoryCursor
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.serializers import ObjectChangeSerializer
from wrenchline.orders.serializers import WorkOrderSerializer
from wrenchline.resources.models import Resource
from wrenchline.resources.serializers import ResourceSerializer


class EntryType(models.TextChoices):
    ORDER = "order"
    EVENT = "event"
    CHANGE = "change"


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
    candidates = [
        entry
        for entry_type, queryset in sources.items()
        for entry in _read_entries(entry_type, queryset, cursor, limit + 1)
    ]
    entries = sorted(candidates, key=itemgetter("at", "id"), reverse=True)[:limit]
    next_cursor = None
    if len(candidates) > limit:
        next_cursor = str(HistoryCursor(entries[-1]["at"], entries[-1]["id"]))
    return {"results": _add_children(organisation, entries), "nextCursor": next_cursor}


def _read_entries(
    entry_type: EntryType, queryset: QuerySet[Any], cursor: HistoryCursor | None, limit: int
) -> list[Row]:
    queryset = queryset.annotate(at=INSTANTS_BY_TYPE[entry_type]).order_by("-at", "-id")
    if cursor:
        queryset = queryset.filter(Q(at__lt=cursor.at) | Q(at=cursor.at, id__lt=cursor.entry_id))
    rows = read_rows(SERIALIZERS_BY_TYPE[entry_type], queryset[:limit], annotation_names=["at"])
    type_name = entry_type.value
    blank_entry = {"type": type_name, "order": None, "event": None, "change": None}
    return [{**blank_entry, "id": row["id"], "at": row.pop("at"), type_name: row} for row in rows]


def _add_children(organisation: Organisation, entries: list[Row]) -> list[Row]:
    """Return `entries` with their `resources` and `attachmentCount`."""
    if not entries:
        return []
    is_child = Q(organisation=organisation, parent_id__in=[entry["id"] for entry in entries])
    resources = Resource.objects.filter(is_child).order_by("recorded_at", "id")
    resources_by_parent: dict[UUID, list[Row]] = defaultdict(list)
    for row in read_rows(ResourceSerializer, resources):
        resources_by_parent[row["parentId"]].append(row)
    attachments = Attachment.objects.filter(is_child)
    attachment_counts = dict(attachments.values_list("parent_id").annotate(Count("id")))
    return [
        {
            **entry,
            "resources": resources_by_parent[entry["id"]],
            "attachmentCount": attachment_counts.get(entry["id"], 0),
        }
        for entry in entries
    ]
