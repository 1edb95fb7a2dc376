"""The one XLSX writer: typed columns and rows in, a workbook with one worksheet out."""

import re
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import Enum, auto
from io import BytesIO
from itertools import chain, islice
from typing import Any
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.rich_text import CellRichText
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="1D4ED8")

# A worksheet stores its widths before its rows, so they are fitted to the first rows only.
WIDTH_SAMPLE_ROW_COUNT = 1000
MIN_COLUMN_WIDTH = 12
MAX_COLUMN_WIDTH = 60
CELL_PADDING = 2
FILTER_BUTTON_WIDTH = 3

INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
# Excel decodes `_x0041_` as "A", unless a run boundary follows the first underscore.
ESCAPE_SEQUENCE_BOUNDARY = re.compile("(?<=_)(?=x[0-9A-Fa-f]{4}_)")


class CellType(Enum):
    TEXT = auto()
    NUMBER = auto()
    PERCENT = auto()
    """A fraction: 0.25 is shown as 25.0%."""
    BOOLEAN = auto()
    """Written as "Yes" or "No"."""
    DATE = auto()
    MONTH = auto()
    """A date of which only the month and year are shown."""
    DATETIME = auto()
    """An aware datetime, written as local time."""


NUMBER_FORMATS = {
    CellType.TEXT: "@",
    CellType.NUMBER: "General",
    CellType.PERCENT: "0.0%",
    CellType.BOOLEAN: "@",
    CellType.DATE: "yyyy-mm-dd",
    CellType.MONTH: "mmm yyyy",
    CellType.DATETIME: "yyyy-mm-dd hh:mm",
}


@dataclass(frozen=True)
class WorkbookColumn:
    header: str
    cell_type: CellType = CellType.TEXT
    labels: Mapping[str, str] = field(default_factory=dict)
    """For a text column of enum values, the label that is written in place of each value."""


def write_workbook(
    *,
    sheet_name: str,
    columns: Sequence[WorkbookColumn],
    rows: Iterable[Sequence[Any]],
    time_zone: str,
) -> bytes:
    """Return an XLSX file with a frozen, filterable header row, followed by `rows`.

    `rows` is consumed once and is not held in memory. None and "" give an empty cell.
    `sheet_name` must be a valid worksheet name, so it cannot be user text.
    """
    workbook = Workbook(write_only=True)
    workbook.properties.creator = "Wrenchline"
    sheet = workbook.create_sheet(sheet_name)
    sheet.freeze_panes = "A2"
    sheet.print_title_rows = "1:1"
    encoders = [_build_encoder(sheet, column, ZoneInfo(time_zone)) for column in columns]

    remaining_rows = iter(rows)
    sample_rows = list(islice(remaining_rows, WIDTH_SAMPLE_ROW_COUNT))
    for index, column in enumerate(columns):
        dimension = sheet.column_dimensions[get_column_letter(index + 1)]
        dimension.width = _compute_width(column, (row[index] for row in sample_rows))
        # Applies to cells that the user fills in later, so a typed 00042 keeps its zeros.
        dimension.number_format = NUMBER_FORMATS[column.cell_type]

    sheet.append([_build_header_cell(sheet, column.header) for column in columns])
    row_count = 1
    for row in chain(sample_rows, remaining_rows):
        pairs = zip(encoders, row, strict=True)
        sheet.append([None if value in (None, "") else encode(value) for encode, value in pairs])
        row_count += 1
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(columns))}{row_count}"

    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _build_header_cell(sheet: Any, header: str) -> Cell:
    cell = WriteOnlyCell(sheet, header)
    cell.data_type = "s"
    cell.font = HEADER_FONT
    cell.fill = HEADER_FILL
    return cell


def _compute_width(column: WorkbookColumn, values: Iterable[Any]) -> int:
    lengths = [_get_display_length(column, value) for value in values if value not in (None, "")]
    width = max([len(column.header) + FILTER_BUTTON_WIDTH, *lengths]) + CELL_PADDING
    return min(max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)


def _get_display_length(column: WorkbookColumn, value: Any) -> int:
    match column.cell_type:
        case CellType.TEXT:
            return len(column.labels.get(value, value))
        case CellType.NUMBER:
            return len(str(float(value)))
    return len(NUMBER_FORMATS[column.cell_type])


def _build_encoder(sheet: Any, column: WorkbookColumn, time_zone: ZoneInfo) -> Callable[[Any], Any]:
    """Return a function that converts a value of `column` to what `sheet.append` takes."""
    # `append` writes a row at once, so one formatted cell serves the whole column.
    cell = WriteOnlyCell(sheet)
    cell.number_format = NUMBER_FORMATS[column.cell_type]

    def encode_text(value: str) -> str | Cell:
        text = INVALID_XML_CHARACTERS.sub("", column.labels.get(value, value))
        # A plain string is written faster than a cell, and no formula or number starts this way.
        if text[:1].isalpha() and "_x" not in text:
            return text
        runs = ESCAPE_SEQUENCE_BOUNDARY.split(text)
        cell.value = CellRichText(*runs) if len(runs) > 1 else text
        # openpyxl infers a formula from "=A1" and an error from "#N/A".
        cell.data_type = "s"
        return cell

    def encode_formatted_value(value: float | date) -> Cell:
        cell.value = value
        return cell

    def encode_datetime(instant: datetime) -> Cell:
        local_time = instant.astimezone(time_zone).replace(tzinfo=None, microsecond=0)
        return encode_formatted_value(local_time)

    match column.cell_type:
        case CellType.TEXT:
            return encode_text
        case CellType.NUMBER:
            return lambda number: number
        case CellType.BOOLEAN:
            return lambda flag: "Yes" if flag else "No"
        case CellType.PERCENT | CellType.DATE | CellType.MONTH:
            return encode_formatted_value
        case CellType.DATETIME:
            return encode_datetime
