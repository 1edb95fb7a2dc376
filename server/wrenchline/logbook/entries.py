"""Merges orders, events and logged changes into one list, oldest first."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, time
from zoneinfo import ZoneInfo

from wrenchline.core.models import Organisation
from wrenchline.documents.field_work import OrderDetails, get_closing_time
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject, ObjectChange
from wrenchline.resources.models import Resource


@dataclass(frozen=True)
class LogbookEntry:
    template_name: str
    record: OrderDetails | Event | ObjectChange
    instant: datetime
    object: MaintenanceObject
    resources: Iterable[Resource] = ()


def merge_entries(
    organisation: Organisation,
    *,
    orders: Iterable[OrderDetails],
    events: Iterable[Event],
    changes: Iterable[ObjectChange],
) -> list[LogbookEntry]:
    entries = [
        *(_build_order_entry(organisation, details) for details in orders),
        *map(_build_event_entry, events),
        *map(_build_change_entry, changes),
    ]
    return sorted(entries, key=lambda entry: entry.instant)


def _build_order_entry(organisation: Organisation, details: OrderDetails) -> LogbookEntry:
    """An order is listed at its closing time, or at the end of its due date while unfinished."""
    order = details.order
    due_at = datetime.combine(order.due_date, time.max, ZoneInfo(organisation.time_zone))
    instant = get_closing_time(order) or due_at
    return LogbookEntry("logbook/order.html", details, instant, order.object, details.resources)


def _build_event_entry(event: Event) -> LogbookEntry:
    resources = event.resources.all()
    return LogbookEntry("logbook/event.html", event, event.occurred_at, event.object, resources)


def _build_change_entry(change: ObjectChange) -> LogbookEntry:
    return LogbookEntry("logbook/change.html", change, change.changed_at, change.object)
