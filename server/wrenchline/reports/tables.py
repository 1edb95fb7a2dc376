"""The result of a report, which the preview and both exports present."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from typing import Any

from wrenchline.reports.aggregates import query_totals
from wrenchline.reports.catalogue.schema import Column, Grouping
from wrenchline.reports.definitions import Report
from wrenchline.reports.groups import query_groups
from wrenchline.reports.records import ALL_ROWS, Row, iterate_record_rows, select_records


class RecordTable:
    """One row per record."""

    def __init__(self, report: Report) -> None:
        self.report = report
        self.columns = report.columns
        self.row_count = select_records(report).count()

    def iterate_rows(self, page: slice = ALL_ROWS) -> Iterable[Row]:
        return iterate_record_rows(self.report, page)

    def compute_totals(self) -> dict[str, Any]:
        count_column, *other_measures = self.report.measures
        return {count_column.key: self.row_count, **query_totals(self.report, other_measures)}


class GroupTable:
    """One row per group, and per unit if a measure has one."""

    def __init__(self, report: Report, grouping: Grouping) -> None:
        self.report = report
        self.grouping = grouping
        self.columns: Sequence[Column] = [
            *report.group_columns,
            *map(describe_aggregate, report.measures),
            *report.unit_columns,
        ]
        key_columns = [*report.group_columns, *report.unit_columns]
        self.groups = query_groups(report, grouping, key_columns, report.sort)
        self.row_count = len(self.groups)

    def iterate_rows(self, page: slice = ALL_ROWS) -> Iterable[Row]:
        return ([group[column.key] for column in self.columns] for group in self.groups[page])

    def compute_totals(self) -> dict[str, Any]:
        measures = self.report.measures
        totals = {
            measure.key: sum(group[measure.key] for group in self.groups)
            for measure in measures
            if measure.aggregate and measure.aggregate.is_additive
        }
        remaining_measures = [measure for measure in measures if measure.key not in totals]
        return totals | query_totals(self.report, remaining_measures)


Table = RecordTable | GroupTable


def build_table(report: Report) -> Table:
    return GroupTable(report, report.grouping) if report.grouping else RecordTable(report)


def describe_aggregate(column: Column) -> Column:
    """Return `column` with the label and type that its aggregated values have."""
    aggregate = column.aggregate
    return replace(column, label=aggregate.label, type=aggregate.type) if aggregate else column
