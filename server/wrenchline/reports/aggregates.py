"""The SQL aggregates of a report's measures."""

from collections.abc import Sequence
from typing import Any

from django.db.models import (
    Avg,
    Case,
    Count,
    DecimalField,
    FloatField,
    IntegerField,
    Max,
    Min,
    Q,
    Sum,
    When,
)
from django.db.models.expressions import Expression
from django.db.models.functions import Cast, Round
from django.db.models.lookups import IsNull, LessThan

from wrenchline.reports.catalogue.schema import Column, ValueType, build_expression
from wrenchline.reports.definitions import Report
from wrenchline.reports.records import select_records


def build_aggregate(report: Report, measure: Column) -> Expression:
    aggregate = measure.aggregate
    if aggregate is None or measure is report.source.count_column:
        return Count("*")
    value = build_expression(measure.selector, report.organisation)
    if measure.type == ValueType.BOOLEAN:
        value = Cast(value, IntegerField())
    if aggregate.is_average and aggregate.type == ValueType.PERCENT:
        return Round(Avg(value), 3, output_field=FloatField())
    if aggregate.is_average:
        return Round(Avg(value), 1, output_field=DecimalField())
    total = Sum(value, default=0)
    if aggregate.unit_column is None:
        return total
    unit = build_expression(aggregate.unit_column.selector, report.organisation)
    has_value = Q(IsNull(value, False))
    has_several_units = Q(LessThan(Min(unit, filter=has_value), Max(unit, filter=has_value)))
    return Case(When(has_several_units, None), default=total)


def query_totals(report: Report, measures: Sequence[Column]) -> dict[str, Any]:
    """Aggregate each of `measures` over all records of `report`."""
    # The prefix keeps an alias distinct from the model's field of the same name.
    totals = select_records(report).aggregate(
        **{f"total_{measure.key}": build_aggregate(report, measure) for measure in measures}
    )
    return {measure.key: totals[f"total_{measure.key}"] for measure in measures}
