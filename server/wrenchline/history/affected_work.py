"""Selects the orders and events that used an instrument since its last passed calibration."""

from datetime import UTC, datetime, time
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet

from wrenchline.events.models import Event
from wrenchline.history.entries import EntrySources, EntryType
from wrenchline.objects.models import MaintenanceObject
from wrenchline.orders.models import WorkOrder
from wrenchline.plans.calibration import list_calibrations
from wrenchline.resources.models import Resource


def find_last_good_calibration(instrument: MaintenanceObject) -> datetime | None:
    """Return when `instrument` last passed, else the start of its certificate's day, else None."""
    for calibration in list_calibrations(instrument):
        if calibration.has_passed:
            return calibration.calibrated_at
    plan = instrument.plans.filter(is_calibration=True).first()
    if plan is None or plan.certificate_date is None:
        return None
    time_zone = ZoneInfo(instrument.organisation.time_zone)
    return datetime.combine(plan.certificate_date, time.min, time_zone).astimezone(UTC)


def select_uses(instrument: MaintenanceObject, since: datetime | None) -> QuerySet[Resource]:
    if since is None:
        return instrument.tool_uses.all()
    # A use cannot precede its order, whatever the device's clock showed.
    is_in_later_order = Q(work_order__created_at__gte=since)
    return instrument.tool_uses.filter(Q(recorded_at__gte=since) | is_in_later_order)


def select_affected_work(uses: QuerySet[Resource]) -> EntrySources:
    return {
        EntryType.ORDER: WorkOrder.objects.filter(id__in=uses.values("work_order")),
        EntryType.EVENT: Event.objects.filter(id__in=uses.values("event")),
    }
