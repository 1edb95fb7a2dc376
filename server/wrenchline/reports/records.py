"""Selects the records of a report, and lists them one to a row."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from itertools import islice
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import (
    Case,
    OrderBy,
    QuerySet,
    TextField,
    Value,
    When,
)
from django.db.models.functions import Collate, NullIf
from django.db.models.lookups import Exact, GreaterThanOrEqual, IsNull, LessThan

from wrenchline.core.models import Organisation
from wrenchline.reports.catalogue.schema import Column, ValueType, build_expression
from wrenchline.reports.definitions import Report, Sort
from wrenchline.reports.filtering import apply_filters

Row = Sequence[Any]

# Created by this app's migration. It sorts M2 before M10, and "a" beside "A" and "Ä".
NATURAL_COLLATION = "natural_order"
BATCH_SIZE = 5000
ALL_ROWS = slice(None)


def select_records(report: Report) -> QuerySet[Any]:
    """Return the records that match the filters and the date range of `report`."""
    records = apply_filters(report.source, report.filter_values, report.organisation)
    date_range = report.date_range
    record_date = build_expression(date_range.column.selector, report.organisation)
    if date_range.start_date:
        start = _get_day_start(report, date_range.start_date)
        records = records.filter(GreaterThanOrEqual(record_date, start))
    if date_range.end_date:
        end = _get_day_start(report, date_range.end_date + timedelta(days=1))
        records = records.filter(LessThan(record_date, end))
    if report.grouping and report.grouping.period:
        # A record without the date belongs to no period.
        records = records.filter(IsNull(record_date, False))
    return records


def iterate_record_rows(report: Report, page: slice) -> Iterator[Row]:
    """Yield the values of `report.columns` for each record in `page`, holding one batch."""
    organisation = report.organisation
    default_sort = Sort(report.source.default_sort_column)
    sorts = [report.sort, default_sort] if report.sort else [default_sort]
    ordering = [build_ordering(sort, organisation) for sort in sorts]
    records = select_records(report).order_by(*ordering, "id")
    if page != ALL_ROWS:
        # Finding the page first limits the joins and subqueries of the columns to its records.
        page_ids = list(records.values_list("id", flat=True)[page])
        records = records.filter(id__in=page_ids)
    expressions = [build_expression(column.selector, organisation) for column in report.columns]
    cursor = records.values_list(*expressions).iterator(BATCH_SIZE)
    while batch := list(islice(cursor, BATCH_SIZE)):
        yield from _convert_batch(report.columns, batch)


def build_ordering(sort: Sort, organisation: Organisation) -> OrderBy:
    """Order text naturally and choices as they are declared. Empty values come last."""
    expression = build_expression(sort.column.selector, organisation)
    if sort.column.type == ValueType.TEXT:
        text = NullIf(expression, Value(""), output_field=TextField())
        expression = Collate(text, NATURAL_COLLATION)
    elif sort.column.type == ValueType.CHOICE:
        choices = enumerate(sort.column.labels)
        expression = Case(*(When(Exact(expression, choice), index) for index, choice in choices))
    return OrderBy(expression, descending=sort.is_descending, nulls_last=True)


def _get_day_start(report: Report, day: date) -> date | datetime:
    if report.date_range.column.type == ValueType.DATE:
        return day
    return datetime.combine(day, time.min, ZoneInfo(report.organisation.time_zone))


def _convert_batch(columns: Sequence[Column], batch: Sequence[Row]) -> Iterator[Row]:
    values_by_column = [
        column.convert_values(values) if column.convert_values else values
        for column, values in zip(columns, zip(*batch, strict=True), strict=True)
    ]
    return zip(*values_by_column, strict=True)
