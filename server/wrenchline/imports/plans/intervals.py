"""Parses intervals and lead times."""

import re
import unicodedata
from typing import NamedTuple

from wrenchline.imports.fields import ChoiceParser, InvalidCellError
from wrenchline.imports.rows import Row
from wrenchline.imports.text import normalise_keyword
from wrenchline.plans.models import MAX_INTERVAL_VALUE, MAX_LEAD_DAYS, IntervalUnit


class Interval(NamedTuple):
    value: int
    unit: str | None


parse_interval_unit = ChoiceParser(
    IntervalUnit,
    {
        IntervalUnit.DAY: "d, days, daily, Tag, Tage, täglich",
        IntervalUnit.WEEK: "w, wk, wks, weeks, weekly, Woche, Wochen, wöchentlich",
        IntervalUnit.MONTH: "m, mo, mth, mths, months, monthly, Monat, Monate, monatlich",
        IntervalUnit.YEAR: "y, yr, yrs, years, yearly, annual, annually, Jahr, Jahre, jährlich",
    },
)

# "Biweekly", "bimonthly" and "biannual" are absent, because each has two meanings.
INTERVAL_NAMES = {
    Interval(2, IntervalUnit.WEEK): "fortnight, fortnightly",
    Interval(3, IntervalUnit.MONTH): "quarter, quarterly, vierteljährlich",
    Interval(6, IntervalUnit.MONTH): "half-yearly, semi-annual, semi-annually, halbjährlich",
}
INTERVALS_BY_KEYWORD = {
    normalise_keyword(name): interval
    for interval, names in INTERVAL_NAMES.items()
    for name in names.split(",")
}

# Accepts "3.0", but not "1.000", which may be a thousand, nor the frequency "2/year".
QUANTITY = re.compile(
    r"(?:(?:every|alle) )?(?:(?P<number>[0-9]{1,9})(?:[.,]00?)?)?(?P<unit>[^\d/×*]*)", re.IGNORECASE
)


def parse_interval(text: str) -> Interval:
    """A number alone has no unit, which `resolve_intervals` then takes from elsewhere."""
    interval = _find_interval(text)
    if interval is None:
        raise InvalidCellError("Write the interval like “monthly”, “3 months” or “2 weeks”.")
    if not 1 <= interval.value <= MAX_INTERVAL_VALUE:
        raise InvalidCellError(f"The interval's number must be from 1 to {MAX_INTERVAL_VALUE}.")
    return interval


def parse_lead_days(text: str) -> int:
    match _find_interval(text):
        case Interval(day_count, None | IntervalUnit.DAY) if day_count <= MAX_LEAD_DAYS:
            return day_count
    raise InvalidCellError(f"Enter a whole number of days from 0 to {MAX_LEAD_DAYS}.")


def resolve_intervals(rows: list[Row], header: str) -> None:
    """Split each row's `Interval` into `interval_value` and `interval_unit`.

    The unit comes from the cell, the unit column, or a `header` such as "Interval (months)".
    """
    header_units = map(parse_interval_unit.find_value, re.findall(r"[^\W_]{3,}", header))
    header_unit = next(filter(None, header_units), None)
    for row in rows:
        column_unit = row.values.pop("interval_unit", None)
        if not isinstance(interval := row.values.get("interval"), Interval):
            continue
        if unit := interval.unit or column_unit or header_unit:
            row.values.update(interval_value=interval.value, interval_unit=unit)
        else:
            row.add_error("interval", f"Add a unit, as in “{interval.value} months”.")


def _find_interval(text: str) -> Interval | None:
    match = QUANTITY.fullmatch(unicodedata.normalize("NFKC", text))
    if match is None:
        return None
    unit = parse_interval_unit.find_value(match["unit"])
    if match["number"]:
        return Interval(int(match["number"]), unit) if unit or not match["unit"] else None
    return Interval(1, unit) if unit else INTERVALS_BY_KEYWORD.get(normalise_keyword(match["unit"]))
