"""Parses plan rows, and resolves the values that depend on their whole column."""

from wrenchline.imports.options import ImportOptions
from wrenchline.imports.plans.dates import resolve_dates
from wrenchline.imports.plans.fields import PLAN_FIELDS
from wrenchline.imports.plans.intervals import resolve_intervals
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.rows import Row, parse_rows


def parse_plan_rows(sheet: Sheet, options: ImportOptions) -> list[Row]:
    rows = parse_rows(sheet, PLAN_FIELDS, options.mapping)
    resolve_dates(rows, "start_date", options.date_order)
    interval_index = options.mapping.get("interval")
    resolve_intervals(rows, "" if interval_index is None else sheet.columns[interval_index].header)
    for row in rows:
        if "object" not in row.values:
            row.add_error("object", "A plan needs the code of its object.")
        if "title" not in row.values:
            row.add_error("title", "A plan needs a title.")
    return rows
