"""A table of text cells, independent of the file format that it came from."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, islice

import orjson
from openpyxl.utils import get_column_letter

from wrenchline.core.errors import RuleViolationError
from wrenchline.imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from wrenchline.imports.reading.headers import (
    HEADER_SEARCH_ROW_COUNT,
    Cells,
    HeaderCounter,
    find_header_index,
)
from wrenchline.imports.text import clean_line, clean_text

SAMPLE_ROW_COUNT = 200
SAMPLE_VALUE_COUNT = 3
MAX_EXCERPT_LENGTH = 80


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    sample_values: list[str]

    @property
    def letter(self) -> str:
        return get_column_letter(self.index + 1)

    @property
    def name(self) -> str:
        return build_excerpt(self.header) or f"Column {self.letter}"


@dataclass(frozen=True)
class Sheet:
    name: str
    columns: list[Column]
    row_numbers: list[int]
    """The number of each data row, as a spreadsheet program shows it."""
    encoded_rows: list[str]
    """One JSON array per data row, which takes a fraction of the memory of a list of strings."""

    @property
    def row_count(self) -> int:
        return len(self.row_numbers)

    @property
    def filled_columns(self) -> list[Column]:
        return [column for column in self.columns if column.header or column.sample_values]

    def get_cells(self, row_index: int) -> Cells:
        """Return one cell per column, and more if the row is wider than the header."""
        cells: Cells = orjson.loads(self.encoded_rows[row_index])
        return cells + [""] * (len(self.columns) - len(cells))


def build_sheet(
    name: str, rows: Iterable[Cells], count_known_headers: HeaderCounter, *, is_delimited: bool
) -> Sheet | None:
    """Return the table in `rows`, or None if it has no data row.

    If `is_delimited`, a cell beyond the header indicates a stray delimiter and adds no column.
    """
    numbered_rows = _number_filled_rows(rows)
    first_rows = list(islice(numbered_rows, HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        return None
    header_index = find_header_index([cells for _, cells in first_rows], count_known_headers)
    _, header = first_rows[header_index]
    column_count = len(header)
    row_numbers: list[int] = []
    encoded_rows: list[str] = []
    for row_number, cells in chain(first_rows[header_index + 1 :], numbered_rows):
        # A paged or concatenated export repeats its header.
        if cells == header:
            continue
        row_numbers.append(row_number)
        encoded_rows.append(orjson.dumps(cells).decode())
        check_row_count(name, len(row_numbers))
        if not is_delimited:
            column_count = max(column_count, len(cells))
    if not row_numbers:
        return None
    sample_rows = [orjson.loads(row) for row in encoded_rows[:SAMPLE_ROW_COUNT]]
    column_indexes = range(min(column_count, MAX_COLUMN_COUNT))
    columns = [_build_column(index, header, sample_rows) for index in column_indexes]
    return Sheet(name, columns, row_numbers, encoded_rows)


def build_excerpt(cell: str) -> str:
    """Return `cell` on one line, shortened for display."""
    line = clean_line(cell)
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"


def _number_filled_rows(rows: Iterable[Cells]) -> Iterator[tuple[int, Cells]]:
    for row_number, cells in enumerate(rows, start=1):
        if any(map(clean_text, cells)):
            yield row_number, cells


def check_row_count(sheet_name: str, row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise RuleViolationError(
            f"“{sheet_name}” has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files.",
            "too_many_rows",
        )


def _build_column(index: int, header: Cells, sample_rows: list[Cells]) -> Column:
    values = (build_excerpt(cells[index]) for cells in sample_rows if index < len(cells))
    distinct_values = list(dict.fromkeys(filter(None, values)))
    header_text = clean_line(header[index]) if index < len(header) else ""
    return Column(index, header_text, distinct_values[:SAMPLE_VALUE_COUNT])
