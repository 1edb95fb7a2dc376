from datetime import date

import pytest

from wrenchline.imports.fields import InvalidCellError
from wrenchline.imports.plans.dates import parse_date_cell
from wrenchline.imports.plans.intervals import parse_interval, parse_lead_days
from wrenchline.imports.plans.steps import parse_step_texts


@pytest.mark.parametrize(
    ("text", "expected_interval"),
    [
        ("monthly", (1, "month")),
        ("3 months", (3, "month")),
        ("2 Weeks", (2, "week")),
        ("Every 10 days", (10, "day")),
        ("every year", (1, "year")),
        ("Annually.", (1, "year")),
        ("6-monthly", (6, "month")),
        ("Quarterly", (3, "month")),
        ("half yearly", (6, "month")),
        ("5y", (5, "year")),
        ("３ Monate", (3, "month")),
    ],
)
def test_interval_is_understood(text, expected_interval):
    assert parse_interval(text) == expected_interval


@pytest.mark.parametrize(
    "text",
    [
        "biweekly",
        "1.5 years",
        "0 days",
        "1000 days",
        "-3 months",
        "500 hours",
        "2x weekly",
        "2/year",
    ],
)
def test_unclear_or_unsupported_interval_is_invalid(text):
    with pytest.raises(InvalidCellError):
        parse_interval(text)


@pytest.mark.parametrize("text", ["7", "7.0", "7,0", "7 days", "７"])
def test_lead_days_are_understood(text):
    assert parse_lead_days(text) == 7


@pytest.mark.parametrize("text", ["91", "-1", "7.5", "1.000", "1 month", "NaN", "n/a"])
def test_lead_days_other_than_0_to_90_whole_days_are_invalid(text):
    with pytest.raises(InvalidCellError):
        parse_lead_days(text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-04",
        "2027/3/4",
        "20270304",
        "2027-03-04 00:00:00",
        "2027-03-04T08:30Z",
        "4 Mar 2027",
        "04-MAR-27",
        "March 4th, 2027",
    ],
)
def test_unambiguous_date_is_the_same_in_both_orders(text):
    assert list(parse_date_cell(text).dates_by_order.values()) == [date(2027, 3, 4)] * 2


@pytest.mark.parametrize(
    "text", ["31/02/2027", "2027-13-01", "March 2027", "3/4", "soon", "1899-12-31"]
)
def test_impossible_or_incomplete_date_is_invalid(text):
    with pytest.raises(InvalidCellError):
        parse_date_cell(text)


def test_serial_date_asks_for_a_date_format():
    with pytest.raises(InvalidCellError, match="Format the column as dates"):
        parse_date_cell("46450")


@pytest.mark.parametrize(
    "text", ["Drain; Refill;", "Drain | Refill", "1. Drain\n2) Refill", "- Drain\n\n• Refill"]
)
def test_steps_are_split_and_lose_their_list_markers(text):
    assert parse_step_texts(text) == ["Drain", "Refill"]


def test_semicolon_stays_in_a_step_when_lines_separate_the_steps():
    assert parse_step_texts("Stop; lock out\n1.5 bar test") == ["Stop; lock out", "1.5 bar test"]


@pytest.mark.parametrize("text", ["x;" * 201, "x" * 501], ids=["count", "length"])
def test_steps_over_a_limit_are_invalid(text):
    with pytest.raises(InvalidCellError):
        parse_step_texts(text)
