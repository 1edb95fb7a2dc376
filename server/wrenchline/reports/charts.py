"""The data of a grouped report's chart, which the app and the PDF both draw."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.utils import dateformat

from wrenchline.reports.catalogue.schema import Column, ValueType
from wrenchline.reports.definitions import Sort
from wrenchline.reports.formatting import format_value
from wrenchline.reports.groups import Group, query_groups, sort_groups
from wrenchline.reports.periods import Period
from wrenchline.reports.tables import GroupTable, describe_aggregate

MAX_CATEGORY_COUNT = 10
MAX_TICK_INTERVAL_COUNT = 5
MINUTES_PER_HOUR = 60
MONTHS_PER_YEAR = 12


@dataclass(frozen=True)
class ChartPoint:
    label: str
    short_label: str
    value: float | None
    value_label: str


@dataclass(frozen=True)
class ChartTick:
    value: float
    label: str


@dataclass(frozen=True)
class Chart:
    title: str
    total_label: str
    is_time_series: bool
    points: Sequence[ChartPoint]
    omitted_count: int
    ticks: Sequence[ChartTick]


def build_chart(table: GroupTable, totals: Group) -> Chart:
    """Chart every period, or the `MAX_CATEGORY_COUNT` largest categories."""
    report, period = table.report, table.grouping.period
    measure = describe_aggregate(report.chart_measure)
    groups = table.groups
    if report.unit_columns:
        # The table has a row per unit, but the chart has one point per group.
        groups = query_groups(report, table.grouping, report.group_columns, None)
    if measure.aggregate and measure.aggregate.unit_column and totals[measure.key] is None:
        # Quantities in different units cannot share an axis.
        measure = report.source.count_column
    if period:
        charted_groups = sort_groups(groups, Sort(report.group_columns[0]))
    else:
        charted_groups = sort_groups(groups, Sort(measure, is_descending=True))[:MAX_CATEGORY_COUNT]
    points = [_build_point(table, group, measure, len(groups)) for group in charted_groups]
    return Chart(
        title=measure.label,
        total_label=format_value(measure, totals[measure.key]),
        is_time_series=period is not None,
        points=points,
        omitted_count=len(groups) - len(points),
        ticks=build_ticks(measure, max((point.value or 0 for point in points), default=0)),
    )


def build_ticks(measure: Column, max_value: float) -> list[ChartTick]:
    """Return round axis values from 0 to at least `max_value`."""
    if measure.type == ValueType.PERCENT or not max_value:
        max_value = 1
    is_in_hours = measure.type == ValueType.MINUTES and max_value > MINUTES_PER_HOUR
    unit = MINUTES_PER_HOUR if is_in_hours else 1
    min_step = Decimal(str(max_value)) / unit / MAX_TICK_INTERVAL_COUNT
    if measure.type in (ValueType.INTEGER, ValueType.MINUTES):
        min_step = max(min_step, Decimal(1))
    steps = (Decimal(factor).scaleb(min_step.adjusted()) for factor in (1, 2, 5, 10))
    step = unit * next(step for step in steps if step >= min_step)
    values = [step * index for index in range(math.ceil(Decimal(str(max_value)) / step) + 1)]
    return [ChartTick(float(value), format_value(measure, value)) for value in values]


def _build_point(table: GroupTable, group: Group, measure: Column, group_count: int) -> ChartPoint:
    columns = table.report.group_columns
    names = [format_value(column, group[column.key]) for column in columns]
    short_label = names[0]
    if table.grouping.period in (Period.DAY, Period.WEEK):
        short_label = dateformat.format(group[columns[0].key], "j M")
    elif table.grouping.period == Period.MONTH and group_count <= MONTHS_PER_YEAR:
        short_label = dateformat.format(group[columns[0].key], "M")
    value = group[measure.key]
    return ChartPoint(
        label=" · ".join(filter(None, names)),
        short_label=short_label,
        value=None if value is None else float(value),
        value_label=format_value(measure, value),
    )
