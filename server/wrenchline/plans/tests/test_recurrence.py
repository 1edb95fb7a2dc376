from calendar import monthrange
from datetime import date, timedelta
from itertools import count, islice

import pytest
from dateutil.relativedelta import relativedelta
from hypothesis import given, settings, strategies

from wrenchline.plans.recurrence import Recurrence

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=300)

dates = strategies.dates(date(1990, 1, 1), date(2110, 12, 31))
month_ends = dates.map(lambda day: day.replace(day=monthrange(day.year, day.month)[1]))
recurrences = strategies.builds(
    Recurrence,
    anchor=dates | month_ends,
    interval_value=strategies.integers(1, 12) | strategies.integers(1, 999),
    interval_unit=strategies.sampled_from(["day", "week", "month", "year"]),
)
indexes = strategies.integers(0, 6)


def compute_reference_occurrence(recurrence, index):
    interval = relativedelta(**{f"{recurrence.interval_unit}s": recurrence.interval_value})
    return recurrence.anchor + interval * index


@pytest.mark.parametrize(
    ("interval_value", "interval_unit", "expected_dates"),
    [
        (1, "month", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]),
        (1, "month", ["2028-01-31", "2028-02-29", "2028-03-31"]),
        (3, "month", ["2027-11-30", "2028-02-29", "2028-05-30"]),
        (1, "year", ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]),
        (2, "week", ["2027-12-20", "2028-01-03"]),
        (30, "day", ["2027-03-01", "2027-03-31", "2027-04-30"]),
    ],
)
def test_occurrences_match_the_calendar(interval_value, interval_unit, expected_dates):
    anchor = date.fromisoformat(expected_dates[0])

    occurrences = Recurrence(anchor, interval_value, interval_unit).iterate_occurrences(anchor)

    assert [day.isoformat() for day in islice(occurrences, len(expected_dates))] == expected_dates


@seeded
@given(recurrences, indexes)
def test_occurrence_equals_the_reference(recurrence, index):
    assert recurrence.get_occurrence(index) == compute_reference_occurrence(recurrence, index)


@seeded
@given(recurrences, strategies.integers(-40, 1500))
def test_index_after_a_day_equals_a_linear_search(recurrence, day_offset):
    day = recurrence.anchor + timedelta(days=day_offset)
    expected_index = next(i for i in count() if compute_reference_occurrence(recurrence, i) > day)

    assert recurrence.find_index_after(day) == expected_index


@seeded
@given(recurrences, indexes)
def test_stepping_from_an_occurrence_does_not_drift(recurrence, index):
    following = recurrence.find_occurrence_after(compute_reference_occurrence(recurrence, index))

    assert following == compute_reference_occurrence(recurrence, index + 1)


@seeded
@given(recurrences, indexes)
def test_iteration_includes_an_occurrence_on_its_first_day(recurrence, index):
    occurrence = compute_reference_occurrence(recurrence, index)

    assert next(recurrence.iterate_occurrences(occurrence)) == occurrence
