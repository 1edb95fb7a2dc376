"""A report beyond one of these limits is refused with advice. It is never truncated."""

MAX_XLSX_ROW_COUNT = 200_000
MAX_PDF_ROW_COUNT = 2_000
MAX_PDF_COLUMN_COUNT = 12
MAX_PDF_CHARACTER_COUNT = 600_000
MAX_PERIOD_COUNT = 2_000
