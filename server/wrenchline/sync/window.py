"""The part of an organisation's history that a first sync delivers."""

from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q, QuerySet
from django.utils import timezone

from wrenchline.core.models import Organisation
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import UNFINISHED_STATUSES, WorkOrder

HISTORY_WINDOW = timedelta(days=90)


def match_recent_changes(organisation: Organisation) -> Q:
    return Q(organisation=organisation, changed_at__gte=_get_window_start())


def match_recent_events(organisation: Organisation) -> Q:
    return Q(organisation=organisation, received_at__gte=_get_window_start())


def match_recent_orders(organisation: Organisation) -> Q:
    is_recent = Q(status__in=UNFINISHED_STATUSES) | Q(received_at__gte=_get_window_start())
    return Q(is_recent, organisation=organisation)


def match_recent_resources(organisation: Organisation) -> Q:
    return Q(parent_id__in=_select_order_and_event_ids(organisation))


def match_recent_attachments(organisation: Organisation) -> Q:
    object_ids = MaintenanceObject.objects.filter(organisation=organisation).values("id")
    return Q(parent_id__in=_select_order_and_event_ids(organisation).union(object_ids))


def _select_order_and_event_ids(organisation: Organisation) -> QuerySet[Any]:
    order_ids = WorkOrder.objects.filter(match_recent_orders(organisation)).values("id")
    event_ids = Event.objects.filter(match_recent_events(organisation)).values("id")
    return order_ids.union(event_ids, all=True)


def _get_window_start() -> datetime:
    return timezone.now() - HISTORY_WINDOW
