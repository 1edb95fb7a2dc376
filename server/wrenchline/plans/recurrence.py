"""The date arithmetic of a repeating schedule."""

from calendar import monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count

DAYS_PER_UNIT = {"day": 1, "week": 7}
MONTHS_PER_UNIT = {"month": 1, "year": 12}


@dataclass(frozen=True)
class Recurrence:
    """Occurrence n is `anchor + n * interval`, clamped to the month's end, so it never drifts."""

    anchor: date
    interval_value: int
    interval_unit: str

    def get_occurrence(self, index: int) -> date:
        unit_count = index * self.interval_value
        if self.interval_unit in DAYS_PER_UNIT:
            return self.anchor + timedelta(days=unit_count * DAYS_PER_UNIT[self.interval_unit])
        return _add_months(self.anchor, unit_count * MONTHS_PER_UNIT[self.interval_unit])

    def find_index_after(self, day: date) -> int:
        """Return the index of the first occurrence that is later than `day`."""
        if day < self.anchor:
            return 0
        if self.interval_unit in DAYS_PER_UNIT:
            elapsed_units = (day - self.anchor).days // DAYS_PER_UNIT[self.interval_unit]
        else:
            elapsed_months = (day.year - self.anchor.year) * 12 + day.month - self.anchor.month
            elapsed_units = elapsed_months // MONTHS_PER_UNIT[self.interval_unit]
        index = elapsed_units // self.interval_value
        return index if self.get_occurrence(index) > day else index + 1

    def find_occurrence_after(self, day: date) -> date:
        return self.get_occurrence(self.find_index_after(day))

    def iterate_occurrences(self, first_day: date) -> Iterator[date]:
        """Yield every occurrence on or after `first_day`."""
        first_index = self.find_index_after(first_day - timedelta(days=1))
        return map(self.get_occurrence, count(first_index))


def _add_months(day: date, month_count: int) -> date:
    """Equals `day + relativedelta(months=month_count)`, which is too slow for the forecast."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    _, month_length = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(day.day, month_length))
