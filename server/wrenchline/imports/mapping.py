"""Suggests which column holds which field."""

import re
from collections.abc import Sequence

from wrenchline.imports.fields import ChoiceParser, ImportField
from wrenchline.imports.limits import MAX_COLUMN_COUNT
from wrenchline.imports.reading.headers import Cells
from wrenchline.imports.reading.sheets import Column, Sheet
from wrenchline.imports.text import normalise_keyword

MAX_HEADER_LENGTH = 100
# A remark after a header, as in "Lead time (days)".
HEADER_REMARK = re.compile(r"\(.*?\)|\[.*?\]")

ColumnMapping = dict[str, int]
"""Maps a field's name to the index of its column."""


def count_known_headers(fields: Sequence[ImportField], cells: Cells) -> int:
    keywords = {_get_header_keyword(cell) for cell in cells[:MAX_COLUMN_COUNT]}
    known_keywords = {keyword for field in fields for keyword in field.header_keywords}
    return len(keywords & known_keywords)


def suggest_sheet(fields: Sequence[ImportField], sheets: list[Sheet]) -> Sheet:
    """Return the first sheet that covers most required fields, and then most fields."""

    def score_sheet(sheet: Sheet) -> tuple[int, int]:
        mapping = suggest_mapping(fields, sheet.columns)
        return sum(field.is_required for field in fields if field.name in mapping), len(mapping)

    return max(sheets, key=score_sheet)


def suggest_mapping(fields: Sequence[ImportField], columns: list[Column]) -> ColumnMapping:
    """Give each column to at most one field. Required fields choose first."""
    mapping: ColumnMapping = {}
    for field in sorted(fields, key=lambda field: not field.is_required):
        unmapped_columns = [column for column in columns if column.index not in mapping.values()]
        if column := _find_column(field, unmapped_columns):
            mapping[field.name] = column.index
    return mapping


def _find_column(field: ImportField, columns: list[Column]) -> Column | None:
    column_keywords = [(column, _get_header_keyword(column.header)) for column in columns]
    for field_keyword in field.header_keywords:
        matches = [
            column
            for column, keyword in column_keywords
            if keyword == field_keyword and _has_plausible_values(field, column)
        ]
        exact_matches = [column for column in matches if not HEADER_REMARK.search(column.header)]
        if exact_matches:
            return exact_matches[0]
        if matches:
            # "Name (site)" and "Name (machine)" differ only in a remark, so the user chooses.
            return matches[0] if len(matches) == 1 else None
    return None


def _has_plausible_values(field: ImportField, column: Column) -> bool:
    """A synonym such as "Category" suggests an enum field only if a sample value is a member."""
    if not isinstance(field.parse_cell, ChoiceParser):
        return True
    is_synonym = _get_header_keyword(column.header) != normalise_keyword(field.label)
    return not is_synonym or any(map(field.parse_cell.find_value, column.sample_values))


def _get_header_keyword(header: str) -> str:
    return normalise_keyword(HEADER_REMARK.sub("", header[:MAX_HEADER_LENGTH]).replace("#", "no"))
