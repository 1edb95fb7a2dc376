"""The due dates of the orders that plans have yet to generate."""

from datetime import date
from itertools import takewhile
from uuid import UUID

from dateutil.relativedelta import relativedelta
from rest_framework.exceptions import ValidationError

from wrenchline.core.models import Organisation
from wrenchline.plans.models import select_generating_plans
from wrenchline.plans.schedule import ScheduleRow, iterate_due_dates

# `day=31` extends the horizon to the month's end, so a calendar can request its last month whole.
FORECAST_HORIZON = relativedelta(months=12, day=31)


def compute_forecast(
    organisation: Organisation, *, first_day: date, last_day: date
) -> dict[UUID, list[date]]:
    """Map plan ids to their due dates from `first_day` to `last_day`. Omit plans with none."""
    today = organisation.get_today()
    if last_day > today + FORECAST_HORIZON:
        raise ValidationError({"to": "The forecast reaches at most twelve months ahead."})
    plans = select_generating_plans(organisation).filter(next_due__lte=last_day).order_by("id")
    due_dates_by_plan = {}
    for plan_id, *columns in plans.values_list("id", *ScheduleRow._fields):
        all_due_dates = iterate_due_dates(ScheduleRow(*columns), today, first_day)
        if due_dates := list(takewhile(lambda due_date: due_date <= last_day, all_due_dates)):
            due_dates_by_plan[plan_id] = due_dates
    return due_dates_by_plan
