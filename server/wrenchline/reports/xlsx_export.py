from wrenchline.core.errors import RuleViolationError
from wrenchline.documents.workbooks import CellType, WorkbookColumn, write_workbook
from wrenchline.reports.catalogue.schema import Column, ValueType
from wrenchline.reports.limits import MAX_XLSX_ROW_COUNT
from wrenchline.reports.tables import Table

CELL_TYPES = {
    ValueType.TEXT: CellType.TEXT,
    ValueType.CHOICE: CellType.TEXT,
    ValueType.BOOLEAN: CellType.BOOLEAN,
    ValueType.ORDER_NUMBER: CellType.NUMBER,
    ValueType.INTEGER: CellType.NUMBER,
    ValueType.DECIMAL: CellType.NUMBER,
    ValueType.PERCENT: CellType.PERCENT,
    ValueType.MINUTES: CellType.NUMBER,
    ValueType.DATE: CellType.DATE,
    ValueType.DATETIME: CellType.DATETIME,
    ValueType.MONTH: CellType.MONTH,
}


def export_xlsx(table: Table) -> bytes:
    """Return the rows of `table` without a totals row, which sorting and filtering would move."""
    if table.row_count > MAX_XLSX_ROW_COUNT:
        raise RuleViolationError(
            f"This report has {table.row_count:,} rows, and an Excel export holds"
            f" {MAX_XLSX_ROW_COUNT:,}. Choose a shorter date range, add a filter or group it.",
            "too_many_rows",
        )
    return write_workbook(
        sheet_name=table.report.source.label,
        columns=[_build_workbook_column(column) for column in table.columns],
        rows=table.iterate_rows(),
        time_zone=table.report.organisation.time_zone,
    )


def _build_workbook_column(column: Column) -> WorkbookColumn:
    header = f"{column.label} (minutes)" if column.type == ValueType.MINUTES else column.label
    return WorkbookColumn(header, CELL_TYPES[column.type], column.labels)
