"""Calendar periods, and the date ranges that are relative to today."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from django.db import models


class Period(models.TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class RelativeRange(models.TextChoices):
    LAST_7_DAYS = "last_7_days", "Last 7 days"
    LAST_30_DAYS = "last_30_days", "Last 30 days"
    LAST_90_DAYS = "last_90_days", "Last 90 days"
    LAST_6_MONTHS = "last_6_months", "Last 6 months"
    LAST_12_MONTHS = "last_12_months", "Last 12 months"
    THIS_WEEK = "this_week", "This week"
    LAST_WEEK = "last_week", "Last week"
    THIS_MONTH = "this_month", "This month"
    LAST_MONTH = "last_month", "Last month"
    THIS_YEAR = "this_year", "This year"
    LAST_YEAR = "last_year", "Last year"
    NEXT_7_DAYS = "next_7_days", "Next 7 days"
    NEXT_30_DAYS = "next_30_days", "Next 30 days"


# The unit of each range, and the offsets of its first and last period from the current one.
RANGE_OFFSETS = {
    RelativeRange.LAST_7_DAYS: (Period.DAY, -6, 0),
    RelativeRange.LAST_30_DAYS: (Period.DAY, -29, 0),
    RelativeRange.LAST_90_DAYS: (Period.DAY, -89, 0),
    RelativeRange.LAST_6_MONTHS: (Period.MONTH, -5, 0),
    RelativeRange.LAST_12_MONTHS: (Period.MONTH, -11, 0),
    RelativeRange.THIS_WEEK: (Period.WEEK, 0, 0),
    RelativeRange.LAST_WEEK: (Period.WEEK, -1, -1),
    RelativeRange.THIS_MONTH: (Period.MONTH, 0, 0),
    RelativeRange.LAST_MONTH: (Period.MONTH, -1, -1),
    RelativeRange.THIS_YEAR: (Period.YEAR, 0, 0),
    RelativeRange.LAST_YEAR: (Period.YEAR, -1, -1),
    RelativeRange.NEXT_7_DAYS: (Period.DAY, 0, 6),
    RelativeRange.NEXT_30_DAYS: (Period.DAY, 0, 29),
}


def get_period_start(period: Period, day: date, offset: int = 0) -> date:
    """Return the first day of the period `offset` periods after the one that contains `day`.

    A week starts on Monday, as in PostgreSQL's `date_trunc`.
    """
    match period:
        case Period.DAY:
            return day + timedelta(days=offset)
        case Period.WEEK:
            return day + timedelta(weeks=offset, days=-day.weekday())
        case Period.MONTH:
            return day + relativedelta(months=offset, day=1)
        case Period.YEAR:
            return date(day.year + offset, 1, 1)


def resolve_relative_range(relative_range: RelativeRange, today: date) -> tuple[date, date]:
    """Return the first and the last day of `relative_range`."""
    period, first_offset, last_offset = RANGE_OFFSETS[relative_range]
    start_date = get_period_start(period, today, first_offset)
    if first_offset < 0 and last_offset == 0:
        # "Last 6 months" excludes the days of the current month that are still to come.
        return start_date, today
    return start_date, get_period_start(period, today, last_offset + 1) - timedelta(days=1)
