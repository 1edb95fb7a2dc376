import csv
import math
from collections.abc import Iterator
from io import BytesIO, StringIO, TextIOWrapper
from itertools import islice

from charset_normalizer import from_bytes

from wrenchline.core.errors import RuleViolationError
from wrenchline.imports.reading.headers import (
    HEADER_SEARCH_ROW_COUNT,
    Cells,
    HeaderCounter,
    find_header_index,
)

# Both are in order of precedence.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t;,|"

DELIMITER_SAMPLE_LENGTH = 65_536


def read_csv_rows(content: bytes, count_known_headers: HeaderCounter) -> Iterator[Cells]:
    """Yield every row, empty ones too. A quoted line break does not end a row."""
    stream = _open_text_stream(content)
    sample = stream.read(DELIMITER_SAMPLE_LENGTH)
    stream.seek(0)
    delimiter = max(
        DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate, count_known_headers)
    )
    row_number = 1
    try:
        # Without `strict`, an unclosed quote would turn all later rows into one cell.
        for cells in csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise RuleViolationError(
            f'Row {row_number} has a quotation mark (") that does not enclose a whole cell, '
            "or a cell that is far too long. Correct it, or save the file as XLSX.",
            "file_unreadable",
        ) from error


def _open_text_stream(content: bytes) -> TextIOWrapper:
    # The library's own ranking rejects text with many symbols, and reads a UTF-8 "€" as cp1252.
    matches = from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    if not matches:
        raise RuleViolationError(
            "This file cannot be read as text. Save it as XLSX or as CSV UTF-8.", "file_unreadable"
        )
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding))
    return TextIOWrapper(BytesIO(match.output("utf_8")), encoding="utf_8", newline="")


def _score_delimiter(
    sample: str, delimiter: str, count_known_headers: HeaderCounter
) -> tuple[int, int]:
    """Return the number of fields that the header names, and of rows that are as wide as it.

    `csv.Sniffer` fails on a title, and picks the comma in `Code;Power, kW`.
    """
    reader = csv.reader(StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows = list(islice(reader, HEADER_SEARCH_ROW_COUNT)) or [[]]
    header = rows[find_header_index(rows, count_known_headers)]
    return count_known_headers(header), sum(len(cells) == len(header) > 1 for cells in rows)
