from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from django.utils import timezone

from wrenchline.documents.templatetags.formats import (
    format_date,
    format_datetime,
    format_decimal,
    format_limits,
    format_minutes,
)


@timezone.override("America/Los_Angeles")
def test_date_is_not_shifted_by_the_time_zone():
    assert format_date(date(2027, 11, 1)) == "1 Nov 2027"


@timezone.override("Pacific/Auckland")
def test_date_of_an_instant_is_its_local_day():
    assert format_date(datetime(2027, 1, 10, 11, 0, tzinfo=UTC)) == "11 Jan 2027"


@timezone.override("Europe/Berlin")
def test_instant_is_shown_in_local_time():
    assert format_datetime(datetime(2027, 7, 1, 7, 5, tzinfo=UTC)) == "1 Jul 2027, 09:05"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (Decimal("100.000000"), "100"),
        (Decimal("0.000000"), "0"),
        (Decimal("-18.500000"), "-18.5"),
        (Decimal("999999999999.000001"), "999999999999.000001"),
        ("0.000001", "0.000001"),
    ],
)
def test_decimal_is_exact_without_trailing_zeros(value, expected):
    assert format_decimal(value) == expected


@pytest.mark.parametrize(
    ("total_minutes", "expected"), [(0, "0 min"), (45, "45 min"), (120, "2 h"), (90, "1 h 30")]
)
def test_minutes_are_split_into_hours(total_minutes, expected):
    assert format_minutes(total_minutes) == expected


@pytest.mark.parametrize(
    ("lower_limit", "upper_limit", "expected"),
    [("-20", "0", "-20 to 0"), (0, None, "min. 0"), (None, "10.50", "max. 10.5"), (None, None, "")],
)
def test_limits_name_only_the_bounds_that_are_set(lower_limit, upper_limit, expected):
    assert format_limits(lower_limit, upper_limit) == expected


@pytest.mark.parametrize("function", [format_date, format_datetime, format_decimal, format_minutes])
def test_none_is_formatted_as_empty_text(function):
    assert function(None) == ""
