"""Finds the header among the first rows, below any title or export details."""

from collections.abc import Callable, Sequence

HEADER_SEARCH_ROW_COUNT = 50
MIN_KNOWN_HEADER_COUNT = 2
# A header may leave some of its columns unnamed.
MIN_HEADER_WIDTH_RATIO = 0.7

Cells = list[str]
HeaderCounter = Callable[[Cells], int]
"""Returns the number of import fields that a row's cells name."""


def find_header_index(rows: Sequence[Cells], count_known_headers: HeaderCounter) -> int:
    """Return the index of the row that names most fields, or else of the first wide row."""
    known_counts = [count_known_headers(cells) for cells in rows]
    if max(known_counts) >= MIN_KNOWN_HEADER_COUNT:
        return known_counts.index(max(known_counts))
    widths = [len({cell.strip() for cell in cells} - {""}) for cells in rows]
    min_width = MIN_HEADER_WIDTH_RATIO * max(widths)
    return next(index for index, width in enumerate(widths) if width >= min_width)
