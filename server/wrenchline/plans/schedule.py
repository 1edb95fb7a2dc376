"""Decides when a plan is next due."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any, NamedTuple

from django.template.defaultfilters import pluralize
from django.utils import dateformat

from wrenchline.plans.models import MaintenancePlan, ScheduleBasis
from wrenchline.plans.recurrence import Recurrence

MIN_MONTH_LENGTH = 28


class ScheduleRow(NamedTuple):
    """The columns of a plan that determine its due dates. It loads faster than a model."""

    start_date: date
    interval_value: int
    interval_unit: str
    schedule_basis: str
    next_due: date


Schedule = MaintenancePlan | ScheduleRow


class Advance(NamedTuple):
    next_due: date
    skipped_cycle_count: int


def add_interval(plan: Schedule, day: date) -> date:
    return Recurrence(day, plan.interval_value, plan.interval_unit).get_occurrence(1)


def compute_advance(plan: Schedule, due_date: date, today: date) -> Advance:
    """Return where `plan` continues once its order for `due_date` is generated on `today`."""
    recurrence = _build_recurrence(plan, due_date)
    following_index = recurrence.find_index_after(due_date)
    next_index = recurrence.find_index_after(today) if today > due_date else following_index
    return Advance(recurrence.get_occurrence(next_index), next_index - following_index)


def iterate_due_dates(plan: Schedule, today: date, first_day: date = date.min) -> Iterator[date]:
    """Yield the due dates, from `first_day` on, of future orders if each is completed on time."""
    if plan.next_due >= first_day:
        yield plan.next_due
    due_date = compute_advance(plan, plan.next_due, today).next_due
    # Counted from completion, a clamped day persists: Jan 31 gives Feb 28, which gives Mar 28.
    while _follows_completion(plan) and due_date.day > MIN_MONTH_LENGTH:
        if due_date >= first_day:
            yield due_date
        due_date = add_interval(plan, due_date)
    yield from _build_recurrence(plan, due_date).iterate_occurrences(max(due_date, first_day))


def compute_next_due(plan: MaintenancePlan, changes: dict[str, Any], today: date) -> date:
    """Return the `next_due` of the stored `plan` after an edit that applies `changes`."""
    stored_recurrence = Recurrence(plan.start_date, plan.interval_value, plan.interval_unit)
    recurrence = Recurrence(
        changes.get("start_date", plan.start_date),
        changes.get("interval_value", plan.interval_value),
        changes.get("interval_unit", plan.interval_unit),
    )
    yesterday = today - timedelta(days=1)
    last_excluded_day = max(yesterday, plan.last_generated or yesterday)
    is_reactivated = changes.get("active", False) and not plan.active
    if recurrence != stored_recurrence:
        # Duplication and reactivation move `next_due` past the start date without an order.
        is_start_skipped = recurrence.anchor == plan.start_date < plan.next_due
        if plan.last_generated is None and not is_reactivated and not is_start_skipped:
            return recurrence.anchor
        return recurrence.find_occurrence_after(last_excluded_day)
    if is_reactivated:
        return _build_recurrence(plan, plan.next_due).find_occurrence_after(last_excluded_day)
    return plan.next_due


def describe_schedule(plan: MaintenancePlan) -> str:
    """Return display text such as "Every 3 months from 31 Jan 2027, 7 lead days"."""
    interval = plan.interval_unit
    if plan.interval_value > 1:
        interval = f"{plan.interval_value} {plan.interval_unit}s"
    parts = [f"Every {interval} from {dateformat.format(plan.start_date, 'j M Y')}"]
    if _follows_completion(plan):
        parts.append("counted from completion")
    if plan.lead_days:
        parts.append(f"{plan.lead_days} lead day{pluralize(plan.lead_days)}")
    if not plan.active:
        parts.append("inactive")
    return ", ".join(parts)


def _build_recurrence(plan: Schedule, due_date: date) -> Recurrence:
    anchor = due_date if _follows_completion(plan) else plan.start_date
    return Recurrence(anchor, plan.interval_value, plan.interval_unit)


def _follows_completion(plan: Schedule) -> bool:
    return plan.schedule_basis == ScheduleBasis.COMPLETION_DATE
