import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from wrenchline.core.errors import RuleViolationError
from wrenchline.imports.limits import MAX_COLUMN_COUNT, MAX_UNPACKED_SIZE, MEGABYTE
from wrenchline.imports.reading.headers import Cells
from wrenchline.imports.reading.sheets import check_row_count
from wrenchline.imports.reading.xlsx_row_counts import estimate_row_counts

EXCEL_MAX_ROW_COUNT = 1_048_576
EXCEL_SIGNIFICANT_DIGITS = 15

# A number format that pads with zeros after an optional literal, such as `00000` or `"EQ-"0000`.
PADDED_NUMBER_FORMAT = re.compile(r'(?P<prefix>(?:"[^"]*"|\\.)*)(?P<zeros>0+)')
LITERAL_MARKER = re.compile(r'["\\]')


def read_worksheets(content: bytes) -> dict[str, Iterator[Cells]]:
    """Map the name of each visible worksheet to its rows, empty ones too."""
    with _translate_parser_errors():
        unpacked_size = sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist())
    _check_unpacked_size(unpacked_size)
    with _translate_parser_errors():
        row_counts = estimate_row_counts(content)
    for sheet_name, row_count in row_counts.items():
        check_row_count(sheet_name, row_count)
    with _translate_parser_errors():
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    text_size = 0

    def read_bounded_rows(worksheet: Any) -> Iterator[Cells]:
        # Many cells can refer to one long shared string, so the text can exceed the archive.
        nonlocal text_size
        for cells in _read_rows(worksheet):
            text_size += sum(map(len, cells))
            _check_unpacked_size(text_size)
            yield cells

    return {
        worksheet.title: read_bounded_rows(worksheet)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    }


def _check_unpacked_size(size: int) -> None:
    if size > MAX_UNPACKED_SIZE:
        raise RuleViolationError(
            f"This workbook holds more than {MAX_UNPACKED_SIZE // MEGABYTE} MB of data. "
            "Copy the columns that you need into a new file.",
            "file_too_large",
        )


@contextmanager
def _translate_parser_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        # zipfile, zlib, the XML parsers and openpyxl share no narrower exception class.
        raise RuleViolationError(
            "This file is damaged or is not an XLSX workbook. "
            "Open it in your spreadsheet program and save it again as XLSX or CSV.",
            "file_unreadable",
        ) from error


def _read_rows(worksheet: Any) -> Iterator[Cells]:
    # Some programs store dimensions that are smaller than the data.
    worksheet.reset_dimensions()
    with _translate_parser_errors():
        for cells in islice(worksheet.iter_rows(), EXCEL_MAX_ROW_COUNT):
            yield [_format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def _format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return value
    if cell.data_type == "n":
        return _format_number(value, cell.number_format)
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    return str(value)


def _format_number(number: float, number_format: str) -> str:
    if number % 1:
        return f"{number:.{EXCEL_SIGNIFICANT_DIGITS}g}"
    digits = str(int(number))
    if match := PADDED_NUMBER_FORMAT.fullmatch(number_format):
        return LITERAL_MARKER.sub("", match["prefix"]) + digits.zfill(len(match["zeros"]))
    return digits
