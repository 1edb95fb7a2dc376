"""Aggregates the records of a report by category or by period."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from operator import itemgetter
from typing import Any

from wrenchline.core.errors import RuleViolationError
from wrenchline.reports.aggregates import build_aggregate
from wrenchline.reports.catalogue.schema import Column, Grouping, ValueType, build_expression
from wrenchline.reports.definitions import Report, Sort
from wrenchline.reports.limits import MAX_PERIOD_COUNT
from wrenchline.reports.periods import Period, get_period_start
from wrenchline.reports.records import build_ordering, select_records

Group = dict[str, Any]
"""One row of a grouped report, by column key."""


def query_groups(
    report: Report, grouping: Grouping, key_columns: Sequence[Column], sort: Sort | None
) -> list[Group]:
    """Return `report.measures` for each combination of `key_columns`.

    Without `sort`, periods are chronological and categories descend by the chart's measure.
    """
    if sort is None:
        sort = (
            Sort(key_columns[0])
            if grouping.period
            else Sort(report.chart_measure, is_descending=True)
        )
    groups = _fetch_groups(report, grouping, key_columns, sort)
    first_key = key_columns[0].key
    if grouping.period:
        groups += _build_empty_periods(report, grouping.period, key_columns, groups)
        groups.sort(key=itemgetter(first_key))
    for group in groups:
        if group[first_key] in (None, ""):
            group[first_key] = grouping.empty_label
    if grouping.period or sort.column not in key_columns:
        groups = sort_groups(groups, sort)
    return groups


def sort_groups(groups: list[Group], sort: Sort) -> list[Group]:
    """Sort stably, with null last in both directions."""
    get_value = itemgetter(sort.column.key)
    with_value = [group for group in groups if get_value(group) is not None]
    without_value = [group for group in groups if get_value(group) is None]
    return sorted(with_value, key=get_value, reverse=sort.is_descending) + without_value


def _fetch_groups(
    report: Report, grouping: Grouping, key_columns: Sequence[Column], sort: Sort
) -> list[Group]:
    """Return the groups that have records, ordered by `key_columns`."""
    organisation = report.organisation
    # The prefixes keep an alias distinct from the model's field of the same name.
    keys = {
        f"group_{column.key}": build_expression(column.selector, organisation)
        for column in key_columns
    }
    aggregates = {
        f"total_{measure.key}": build_aggregate(report, measure) for measure in report.measures
    }
    key_sorts = [sort] if sort.column in key_columns else []
    key_sorts += [Sort(column) for column in key_columns if column is not sort.column]
    rows = (
        select_records(report)
        .values(*grouping.id_fields, **keys)
        .annotate(**aggregates)
        .order_by(*(build_ordering(key_sort, organisation) for key_sort in key_sorts))
        .values_list(*keys, *aggregates)
    )
    column_keys = [column.key for column in (*key_columns, *report.measures)]
    return [dict(zip(column_keys, row, strict=True)) for row in rows]


def _build_empty_periods(
    report: Report, period: Period, key_columns: Sequence[Column], groups: Sequence[Group]
) -> list[Group]:
    """Return a group for each period of the date range that `groups` lacks."""
    period_key = key_columns[0].key
    used_starts = {group[period_key] for group in groups}
    range_ends = [report.date_range.start_date, report.date_range.end_date]
    bounds = [*used_starts, *(day for day in range_ends if day)]
    if not bounds:
        return []
    empty_group = {
        **{column.key: None for column in key_columns},
        **{measure.key: _get_empty_value(measure) for measure in report.measures},
    }
    starts = _list_period_starts(period, min(bounds), max(bounds))
    return [{**empty_group, period_key: start} for start in starts if start not in used_starts]


def _list_period_starts(period: Period, first_day: date, last_day: date) -> list[date]:
    starts: list[date] = []
    while (start := get_period_start(period, first_day, len(starts))) <= last_day:
        if len(starts) == MAX_PERIOD_COUNT:
            raise RuleViolationError(
                f"This report covers more than {MAX_PERIOD_COUNT:,} {period}s."
                " Choose a shorter date range.",
                "too_many_periods",
            )
        starts.append(start)
    return starts


def _get_empty_value(measure: Column) -> Decimal | int | None:
    if measure.aggregate and measure.aggregate.is_average:
        return None
    return Decimal(0) if measure.type == ValueType.DECIMAL else 0
