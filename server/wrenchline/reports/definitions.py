"""Resolves the keys of a report definition against the catalogue."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from django.db.models import DateField, Func
from django.db.models.functions import Trunc
from rest_framework.exceptions import ValidationError

from wrenchline.core.models import Organisation
from wrenchline.reports.catalogue.schema import (
    Column,
    Filter,
    Grouping,
    Source,
    ValueType,
    build_expression,
)
from wrenchline.reports.catalogue.sources import SOURCES
from wrenchline.reports.filtering import FilterValue, parse_filter_value
from wrenchline.reports.models import ChartKind, ReportTemplate, SortDirection
from wrenchline.reports.periods import Period, RelativeRange, resolve_relative_range

EntryT = TypeVar("EntryT", Column, Filter, Grouping)


@dataclass(frozen=True)
class DateRange:
    """Local days, both inclusive. None leaves that end open."""

    column: Column
    start_date: date | None = None
    end_date: date | None = None
    relative_range: RelativeRange | None = None


@dataclass(frozen=True)
class Sort:
    column: Column
    is_descending: bool = False


@dataclass(frozen=True, kw_only=True)
class Report:
    """A valid definition, with catalogue entries in place of its keys."""

    organisation: Organisation
    title: str
    source: Source
    columns: Sequence[Column]
    measures: Sequence[Column]
    """The record count, and those of `columns` that have an aggregate."""
    filter_values: Mapping[str, FilterValue]
    date_range: DateRange
    grouping: Grouping | None
    group_columns: Sequence[Column]
    unit_columns: Sequence[Column]
    """Split each group further, so that quantities in different units are not added."""
    sort: Sort | None
    chart_kind: ChartKind
    chart_measure: Column


def resolve_definition(definition: ReportTemplate, organisation: Organisation) -> Report:
    """Raises `ValidationError`, naming the key, if the catalogue lacks a key of `definition`."""
    source = SOURCES[definition.source]
    columns = _resolve_columns(source, definition)
    date_range = _resolve_date_range(source, definition.date_range, organisation)
    grouping = None
    group_columns: Sequence[Column] = []
    if definition.group_by:
        grouping = _find_entry(source.groupings, definition.group_by, "groupBy", "a grouping")
        group_columns = _list_group_columns(grouping, date_range.column, organisation)
    measures = [
        column
        for column in (source.count_column, *columns)
        if column.aggregate and column not in group_columns
    ]
    unit_columns = [unit for unit in _list_unit_columns(measures) if unit not in group_columns]
    if grouping:
        sortable_columns = [*group_columns, *measures, *unit_columns]
    else:
        sortable_columns = [column for column in source.columns if column.is_sortable]
    chart_key = definition.chart_column or source.count_column.key
    return Report(
        organisation=organisation,
        title=definition.name or _build_default_title(source, grouping),
        source=source,
        columns=columns,
        measures=measures,
        filter_values=_resolve_filter_values(source, definition.filter, organisation),
        date_range=date_range,
        grouping=grouping,
        group_columns=group_columns,
        unit_columns=unit_columns,
        sort=_resolve_sort(sortable_columns, definition.sort),
        chart_kind=ChartKind(definition.chart),
        chart_measure=_find_entry(measures, chart_key, "chartColumn", "a chart value"),
    )


def _list_unit_columns(measures: Iterable[Column]) -> list[Column]:
    aggregates = [measure.aggregate for measure in measures if measure.aggregate]
    return [aggregate.unit_column for aggregate in aggregates if aggregate.unit_column]


def _find_entry(entries: Iterable[EntryT], key: str, field_path: str, noun: str) -> EntryT:
    for entry in entries:
        if entry.key == key:
            return entry
    raise ValidationError({field_path: f'"{key}" is not {noun} of this report.'})


def _build_default_title(source: Source, grouping: Grouping | None) -> str:
    return f"{source.label} by {grouping.label.lower()}" if grouping else source.label


def _resolve_columns(source: Source, definition: ReportTemplate) -> list[Column]:
    if not definition.columns and not definition.group_by:
        raise ValidationError({"columns": "Choose at least one column."})
    columns: list[Column] = []
    for key in definition.columns:
        column = _find_entry(source.columns, key, "columns", "a column")
        if column in columns:
            raise ValidationError({"columns": f'The column "{key}" is chosen twice.'})
        columns.append(column)
    return columns


def _resolve_filter_values(
    source: Source, data_by_key: Mapping[str, Any], organisation: Organisation
) -> dict[str, FilterValue]:
    filter_values = {}
    for key, data in data_by_key.items():
        report_filter = _find_entry(source.filters, key, "filter", "a filter")
        try:
            filter_value = parse_filter_value(report_filter, data, organisation)
        except ValidationError as error:
            raise ValidationError({f"filter.{key}": error.detail}) from error
        if filter_value:
            filter_values[key] = filter_value
    return filter_values


def _resolve_date_range(
    source: Source, data: Mapping[str, Any] | None, organisation: Organisation
) -> DateRange:
    column = source.date_fields[0]
    if data is None:
        return DateRange(column)
    if data["field"]:
        column = _find_entry(source.date_fields, data["field"], "dateRange.field", "a date")
    if data["relative"]:
        relative_range = RelativeRange(data["relative"])
        dates = resolve_relative_range(relative_range, organisation.get_today())
        return DateRange(column, *dates, relative_range)
    return DateRange(column, _parse_date(data["startDate"]), _parse_date(data["endDate"]))


def _parse_date(text: str | None) -> date | None:
    return date.fromisoformat(text) if text else None


def _list_group_columns(
    grouping: Grouping, date_column: Column, organisation: Organisation
) -> Sequence[Column]:
    if grouping.period is None:
        return grouping.columns
    record_date = build_expression(date_column.selector, organisation)
    time_zone: ZoneInfo | None = ZoneInfo(organisation.time_zone)
    if date_column.type == ValueType.DATE:
        # Without the cast, PostgreSQL converts each date to a `timestamptz`, which is slower.
        record_date = Func(record_date, template="(%(expressions)s)::timestamp")
        time_zone = None
    period_start = Trunc(record_date, grouping.period.value, DateField(), time_zone)
    label = "Week starting" if grouping.period == Period.WEEK else grouping.label
    value_type = ValueType.MONTH if grouping.period == Period.MONTH else ValueType.DATE
    return [Column(grouping.key, label, period_start, value_type)]


def _resolve_sort(columns: Iterable[Column], data: Mapping[str, Any] | None) -> Sort | None:
    if data is None:
        return None
    column = _find_entry(columns, data["column"], "sort.column", "a sort order")
    return Sort(column, data["direction"] == SortDirection.DESCENDING)
