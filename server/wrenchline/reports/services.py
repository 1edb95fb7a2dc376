from typing import Any

from wrenchline.reports import limits
from wrenchline.reports.catalogue.sources import SOURCES
from wrenchline.reports.catalogue.starters import STARTERS
from wrenchline.reports.charts import build_chart
from wrenchline.reports.definitions import Report
from wrenchline.reports.formatting import describe_date_range, describe_filters
from wrenchline.reports.pdf_export import export_pdf
from wrenchline.reports.periods import RelativeRange
from wrenchline.reports.tables import GroupTable, build_table
from wrenchline.reports.xlsx_export import export_xlsx

EXPORTERS = {"xlsx": export_xlsx, "pdf": export_pdf}

CATALOGUE = {
    "sources": SOURCES.values(),
    "relative_ranges": RelativeRange.choices,
    "starters": STARTERS,
    "limits": {
        "xlsx_row_count": limits.MAX_XLSX_ROW_COUNT,
        "pdf_row_count": limits.MAX_PDF_ROW_COUNT,
        "pdf_column_count": limits.MAX_PDF_COLUMN_COUNT,
    },
}


def run_report(report: Report, *, limit: int, offset: int) -> dict[str, Any]:
    """Return one page of `report`, as the instance of a `ReportResultSerializer`."""
    table = build_table(report)
    totals = table.compute_totals()
    column_keys = [column.key for column in table.columns]
    rows = table.iterate_rows(slice(offset, offset + limit))
    return {
        "title": report.title,
        "date_range_label": describe_date_range(report),
        "filter_labels": describe_filters(report),
        "columns": table.columns,
        "rows": [dict(zip(column_keys, row, strict=True)) for row in rows],
        "row_count": table.row_count,
        "totals": totals,
        "chart": build_chart(table, totals) if isinstance(table, GroupTable) else None,
    }


def export_report(report: Report, *, file_format: str) -> bytes:
    return EXPORTERS[file_format](build_table(report))
