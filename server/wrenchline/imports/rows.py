"""Parses the mapped cells of a sheet, without access to the database."""

import re
from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache, partial
from typing import Any

from django.db import models

from wrenchline.imports.fields import ImportField, InvalidCellError
from wrenchline.imports.mapping import ColumnMapping
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.text import clean_text

CELL_CACHE_SIZE = 4096
FORMULA_ERRORS = frozenset(
    ["#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#SPILL!", "#VALUE!"]
)
# A spreadsheet program saves a long number to CSV like this, and drops its last digits.
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?[Ee]\+\d\d")
WHOLE_ROW = ""
"""The key in `Row.errors` of an error that belongs to no field."""


class Outcome(models.TextChoices):
    NEW = "new"
    CHANGED = "changed"
    UNCHANGED = "unchanged"


@dataclass(slots=True, eq=False)
class Row:
    number: int
    values: dict[str, Any]
    """By field name. An empty cell has no entry, and an invalid cell keeps its text."""
    errors: dict[str, str]
    """Messages by field name."""
    outcome: Outcome | None = None
    """Set for a valid row once it is compared with the stored records."""

    def add_error(self, field_name: str, message: str) -> None:
        self.errors.setdefault(field_name, message)


def parse_rows(sheet: Sheet, fields: Sequence[ImportField], mapping: ColumnMapping) -> list[Row]:
    """Return one `Row` for each data row of `sheet`, in the same order."""
    # Most columns repeat a few values, which the cache parses once and stores once.
    parsers_by_name = {
        field.name: lru_cache(CELL_CACHE_SIZE)(partial(_parse_cell, field))
        for field in fields
        if field.name in mapping
    }
    rows = []
    for row_index, row_number in enumerate(sheet.row_numbers):
        cells = sheet.get_cells(row_index)
        row = Row(row_number, values={}, errors={})
        if any(map(clean_text, cells[len(sheet.columns) :])):
            row.add_error(
                WHOLE_ROW,
                "This row has more cells than there are column names. "
                "Put quotation marks around text that contains the separator.",
            )
        for field_name, parse_cell in parsers_by_name.items():
            cell = cells[mapping[field_name]]
            try:
                value = parse_cell(cell)
            except InvalidCellError as error:
                value = clean_text(cell)
                row.add_error(field_name, str(error))
            if value is not None:
                row.values[field_name] = value
        rows.append(row)
    return rows


def reject_duplicates(
    keyed_rows: Iterable[tuple[Hashable, Row]], field_name: str, key_label: str
) -> None:
    """Add an error to every row that shares its key, since none of them takes precedence."""
    rows_by_key = defaultdict(list)
    for key, row in keyed_rows:
        rows_by_key[key].append(row)
    for first_row, *later_rows in rows_by_key.values():
        for row in later_rows:
            message = f"Rows {first_row.number} and {row.number} have the same {key_label}."
            first_row.add_error(field_name, message)
            row.add_error(field_name, message)


def _parse_cell(field: ImportField, cell: str) -> Any:
    """Return None for an empty cell."""
    text = clean_text(cell)
    if text in FORMULA_ERRORS:
        raise InvalidCellError("This cell holds a formula error. Correct it or empty it.")
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidCellError(
            "This number was shortened when the file was saved. "
            "Format the column as text in the original, and save it again."
        )
    return field.parse_cell(text) if text else None
