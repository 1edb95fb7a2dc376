"""Counts the rows of a workbook without parsing its cells, which takes seconds."""

import re
from io import BytesIO

from openpyxl.reader.excel import ExcelReader

from wrenchline.imports.limits import MAX_ROW_COUNT
from wrenchline.imports.reading.headers import HEADER_SEARCH_ROW_COUNT

ROW_END_TAG = b"</row>"
# A number, the index of a shared string, or inline text.
CELL_VALUE = re.compile(rb"<(?:v|t|t xml:space=\"preserve\")>([^<]+)")
MAX_SCANNED_ROW_COUNT = 2 * MAX_ROW_COUNT


def estimate_row_counts(content: bytes) -> dict[str, int]:
    """Map the name of each visible sheet to a lower bound of its number of data rows."""
    reader = ExcelReader(BytesIO(content), keep_links=False)
    reader.read_manifest()
    reader.read_workbook()
    return {
        sheet.name: _count_distinct_data_rows(reader.archive.read(relationship.target))
        for sheet, relationship in reader.parser.find_sheets()
        if sheet.state == "visible" and relationship.target in reader.valid_files
    }


def _count_distinct_data_rows(sheet_xml: bytes) -> int:
    """Equal rows count once, since they can be repeated headers or hold only blank strings."""
    rows = sheet_xml.split(ROW_END_TAG, MAX_SCANNED_ROW_COUNT)[:-1]
    widths_by_hash = {
        hash(tuple(values)): len(values) for values in map(CELL_VALUE.findall, rows) if values
    }
    widths = list(widths_by_hash.values())
    if not widths:
        return 0
    # A title is narrower than the header, so the header is at this index or above it.
    widest_index = widths.index(max(widths[:HEADER_SEARCH_ROW_COUNT]))
    return len(widths) - widest_index - 1
