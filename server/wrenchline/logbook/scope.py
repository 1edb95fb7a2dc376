"""Selects the records that a logbook covers."""

from dataclasses import dataclass
from datetime import date
from zoneinfo import ZoneInfo

from django.db.models import QuerySet, Value
from django.db.models.functions import Coalesce, Greatest, Least, TruncDate

from wrenchline.documents.field_work import count_order_rows
from wrenchline.events.models import Event
from wrenchline.objects.models import MaintenanceObject, ObjectChange
from wrenchline.objects.tree import select_subtree_ids
from wrenchline.orders.models import WorkOrder
from wrenchline.plans.models import MaintenancePlan
from wrenchline.resources.models import Resource


@dataclass(frozen=True, kw_only=True)
class LogbookScope:
    """Both dates are inclusive days in the organisation's time zone."""

    root: MaintenanceObject
    start_date: date | None = None
    end_date: date | None = None
    includes_subtree: bool = False

    def select_objects(self) -> QuerySet[MaintenanceObject]:
        object_ids = select_subtree_ids(self.root.id) if self.includes_subtree else [self.root.id]
        return MaintenanceObject.objects.filter(id__in=object_ids)

    def select_plans(self) -> QuerySet[MaintenancePlan]:
        return MaintenancePlan.objects.filter(object__in=self.select_objects())

    def select_orders(self) -> QuerySet[WorkOrder]:
        """Select the orders that were due, overdue or closed on a day of the range."""
        start_date, end_date = self._get_date_range()
        closed_at = Least(Coalesce("completed_at", "cancelled_at"), "received_at")
        closing_date = self._convert_to_local_date(closed_at)
        today = Value(self.root.organisation.get_today())
        orders = WorkOrder.objects.filter(object__in=self.select_objects())
        # PostgreSQL's LEAST and GREATEST ignore null arguments.
        return orders.alias(
            first_date=Least("due_date", closing_date),
            last_date=Greatest("due_date", Coalesce(closing_date, today)),
        ).filter(first_date__lte=end_date, last_date__gte=start_date)

    def select_events(self) -> QuerySet[Event]:
        events = Event.objects.alias(day=self._convert_to_local_date("occurred_at"))
        return events.filter(object__in=self.select_objects(), day__range=self._get_date_range())

    def select_changes(self) -> QuerySet[ObjectChange]:
        changes = ObjectChange.objects.alias(day=self._convert_to_local_date("changed_at"))
        return changes.filter(object__in=self.select_objects(), day__range=self._get_date_range())

    def count_rows(self) -> int:
        return (
            self.select_objects().count()
            + self.select_plans().count()
            + count_order_rows(self.select_orders())
            + self.select_events().count()
            + Resource.objects.filter(event__in=self.select_events()).count()
            + self.select_changes().count()
        )

    def _get_date_range(self) -> tuple[date, date]:
        return self.start_date or date.min, self.end_date or date.max

    def _convert_to_local_date(self, instant: str | Least) -> TruncDate:
        return TruncDate(instant, tzinfo=ZoneInfo(self.root.organisation.time_zone))
