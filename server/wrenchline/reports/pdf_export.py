from collections.abc import Sequence
from typing import Any

from django.utils import timezone

from wrenchline.core.errors import RuleViolationError
from wrenchline.documents.pdf import PdfSource, render_pdf
from wrenchline.reports.catalogue.schema import NUMERIC_TYPES, Column
from wrenchline.reports.chart_drawing import draw_chart
from wrenchline.reports.charts import build_chart
from wrenchline.reports.formatting import (
    describe_date_range,
    describe_filters,
    estimate_text_width,
    format_value,
)
from wrenchline.reports.limits import (
    MAX_PDF_CHARACTER_COUNT,
    MAX_PDF_COLUMN_COUNT,
    MAX_PDF_ROW_COUNT,
)
from wrenchline.reports.models import ChartKind
from wrenchline.reports.tables import GroupTable, Table, describe_aggregate

# Lengths are in points. The page widths exclude the margins of the base template.
PORTRAIT_WIDTH = 498
LANDSCAPE_WIDTH = 745
CHARACTER_WIDTH = 4.8
CELL_PADDING = 11
MAX_COLUMN_CHARACTER_COUNT = 45


def export_pdf(table: Table) -> bytes:
    report = table.report
    rows = _format_rows(table)
    totals = table.compute_totals()
    total_texts = {
        measure.key: format_value(describe_aggregate(measure), totals[measure.key])
        for measure in report.measures
    }
    footer = None
    if report.grouping:
        footer = ["Total", *(total_texts.get(column.key, "") for column in table.columns[1:])]
    content_widths = [
        _estimate_column_width(column, [row[index] for row in (*rows, footer) if row])
        for index, column in enumerate(table.columns)
    ]
    is_landscape = sum(content_widths) > PORTRAIT_WIDTH
    page_width = LANDSCAPE_WIDTH if is_landscape else PORTRAIT_WIDTH
    widths = _fit_widths(content_widths, page_width)
    context: dict[str, Any] = {
        "criteria": [
            report.source.label,
            describe_date_range(report),
            *describe_filters(report).values(),
        ],
        "totals": [
            (describe_aggregate(measure).label, total_texts[measure.key])
            for measure in report.measures
            if total_texts[measure.key]
        ],
        "columns": [
            {"label": column.label, "width": width, "is_numeric": column.type in NUMERIC_TYPES}
            for column, width in zip(table.columns, widths, strict=True)
        ],
        "rows": rows,
        "footer": footer,
    }
    if isinstance(table, GroupTable) and rows and report.chart_kind != ChartKind.NONE:
        chart = build_chart(table, totals)
        context |= {"chart": chart, "drawing": draw_chart(chart, report.chart_kind, page_width)}
    return render_pdf(
        PdfSource(
            template_name="reports/report.html",
            organisation=report.organisation,
            title=report.title,
            context=context,
            is_landscape=is_landscape,
        )
    )


def _format_rows(table: Table) -> list[list[str]]:
    """Raises `RuleViolationError` if `table` exceeds a limit of the PDF."""
    if table.row_count > MAX_PDF_ROW_COUNT:
        raise RuleViolationError(
            f"This report has {table.row_count:,} rows, and a PDF holds {MAX_PDF_ROW_COUNT:,}."
            " Choose a shorter date range, add a filter, group it or export it to Excel.",
            "too_many_rows",
        )
    if len(table.columns) > MAX_PDF_COLUMN_COUNT:
        raise RuleViolationError(
            f"This report has {len(table.columns)} columns, and a PDF holds"
            f" {MAX_PDF_COLUMN_COUNT}. Remove some columns or export it to Excel.",
            "too_many_columns",
        )
    with timezone.override(table.report.organisation.time_zone):
        rows = [list(map(format_value, table.columns, row)) for row in table.iterate_rows()]
    if sum(len(text) for row in rows for text in row) > MAX_PDF_CHARACTER_COUNT:
        raise RuleViolationError(
            f"This report has more than the {MAX_PDF_CHARACTER_COUNT:,} characters that a PDF"
            " holds. Remove the columns with long text, add a filter or export it to Excel.",
            "too_much_text",
        )
    return rows


def _estimate_column_width(column: Column, texts: Sequence[str]) -> float:
    """Return the width at which no cell wraps, up to a maximum. The header may wrap."""
    character_count = max(map(estimate_text_width, [*column.label.split(), *texts]))
    return min(character_count, MAX_COLUMN_CHARACTER_COUNT) * CHARACTER_WIDTH + CELL_PADDING


def _fit_widths(content_widths: Sequence[float], page_width: float) -> list[float]:
    """Narrow the widest columns until all fit, then scale them to fill `page_width`."""
    max_width = max(content_widths)
    while sum(widths := [min(width, max_width) for width in content_widths]) > page_width:
        max_width -= 1
    return [width * page_width / sum(widths) for width in widths]
