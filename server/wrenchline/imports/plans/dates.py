"""Parses dates, and decides for a whole column whether the day or the month comes first."""

import re
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from time import strptime

from django.utils import dateformat

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.limits import MAX_DATE, MIN_DATE
from wrenchline.imports.fields import InvalidCellError
from wrenchline.imports.options import DateOrder
from wrenchline.imports.rows import Row

TIME_OF_DAY = re.compile(r"[T ]\d{1,2}:\d\d.*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
DATE_PART = re.compile(r"\d+|[^\W\d]+")

UNAMBIGUOUS_FORMATS = ("%Y %m %d", "%d %b %Y", "%d %b %y", "%b %d %Y", "%b %d %y", "%Y %b %d")
FORMATS_BY_ORDER: dict[str, tuple[str, ...]] = {
    DateOrder.DAY_FIRST: (*UNAMBIGUOUS_FORMATS, "%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: (*UNAMBIGUOUS_FORMATS, "%m %d %Y", "%m %d %y"),
}
MONTH_ABBREVIATION_LENGTH = 3
COMPACT_ISO_DATE = re.compile(r"^(\d{4})(\d\d)(\d\d)$")


@dataclass(frozen=True)
class DateCell:
    text: str
    dates_by_order: dict[str, date]
    """The date that `text` means under each `DateOrder` in which it is valid."""


@dataclass(frozen=True)
class DateQuestion:
    row_number: int
    value: str
    day_first: date
    month_first: date


class AmbiguousDateError(RuleViolationError):
    default_code = "date_order_required"

    def __init__(self, question: DateQuestion) -> None:
        self.question = question
        candidates = " or ".join(
            dateformat.format(day, "j M Y") for day in (question.day_first, question.month_first)
        )
        super().__init__(
            f"“{question.value}” in row {question.row_number} can be {candidates}. "
            "Choose whether the day or the month comes first."
        )


def parse_date_cell(text: str) -> DateCell:
    normalised_text = _normalise_date(text)
    dates_by_order = {
        order: parsed_date
        for order, formats in FORMATS_BY_ORDER.items()
        if (parsed_date := _parse_date(normalised_text, formats))
    }
    if not dates_by_order and text.isdigit():
        raise InvalidCellError("This is a number. Format the column as dates and save it again.")
    if not dates_by_order:
        raise InvalidCellError("This is not a date. Write it like 2027-03-31 or 31 Mar 2027.")
    if not all(MIN_DATE <= parsed_date <= MAX_DATE for parsed_date in dates_by_order.values()):
        raise InvalidCellError(f"Enter a date between {MIN_DATE.year} and {MAX_DATE.year}.")
    return DateCell(text, dates_by_order)


def resolve_dates(rows: list[Row], field_name: str, date_order: str | None) -> None:
    """Replace each row's `DateCell` with a date, or raise `AmbiguousDateError`."""
    cells_by_row = {
        row: cell for row in rows if isinstance(cell := row.values.get(field_name), DateCell)
    }
    order = DateOrder(date_order or _infer_order(cells_by_row))
    for row, cell in cells_by_row.items():
        if order in cell.dates_by_order:
            row.values[field_name] = cell.dates_by_order[order]
        else:
            row.add_error(
                field_name, f"This column's dates have the {order.label.lower()}, but not this one."
            )


def _infer_order(cells_by_row: dict[Row, DateCell]) -> str:
    proven_orders = [
        order
        for cell in cells_by_row.values()
        for order in cell.dates_by_order
        if len(cell.dates_by_order) == 1
    ]
    if len(set(proven_orders)) != 1:
        for row, cell in cells_by_row.items():
            if len(set(cell.dates_by_order.values())) > 1:
                day_first, month_first = cell.dates_by_order.values()
                raise AmbiguousDateError(
                    DateQuestion(row.number, cell.text, day_first, month_first)
                )
    # Without a proven order, every cell means the same date in both orders.
    return proven_orders[0] if proven_orders else DateOrder.DAY_FIRST


def _normalise_date(text: str) -> str:
    """Reduce `text` to its parts: "March 3rd, 2027 08:00" becomes "Mar 3 2027"."""
    text = ORDINAL_SUFFIX.sub("", TIME_OF_DAY.sub("", unicodedata.normalize("NFKC", text)))
    parts = DATE_PART.findall(COMPACT_ISO_DATE.sub(r"\1-\2-\3", text))
    return " ".join(part if part.isdigit() else part[:MONTH_ABBREVIATION_LENGTH] for part in parts)


def _parse_date(text: str, formats: tuple[str, ...]) -> date | None:
    # dateutil's parser is not used, because it fills in missing parts and swaps day and month.
    for date_format in formats:
        with suppress(ValueError):
            return date(*strptime(text, date_format)[:3])
    return None
