"""Display text for the values and the criteria of a report."""

from collections.abc import Callable
from typing import Any
from unicodedata import east_asian_width

from django.utils import dateformat

from wrenchline.documents.templatetags.formats import (
    format_date,
    format_datetime,
    format_decimal,
    format_minutes,
)
from wrenchline.reports.catalogue.schema import Column, ValueType
from wrenchline.reports.definitions import Report

FORMATTERS: dict[ValueType, Callable[[Any], str]] = {
    ValueType.TEXT: str,
    ValueType.BOOLEAN: lambda value: "Yes" if value else "No",
    ValueType.ORDER_NUMBER: "#{}".format,
    ValueType.INTEGER: "{:,.0f}".format,
    ValueType.DECIMAL: format_decimal,
    ValueType.PERCENT: lambda fraction: f"{float(fraction) * 100:g}%",
    ValueType.MINUTES: lambda minutes: format_minutes(int(minutes)),
    ValueType.DATE: format_date,
    ValueType.DATETIME: format_datetime,
    ValueType.MONTH: lambda day: dateformat.format(day, "M Y"),
}


def format_value(column: Column, value: Any) -> str:
    """Format a value of `column`. An instant is shown in Django's current time zone."""
    if value is None:
        return ""
    return column.labels[value] if column.choices else FORMATTERS[column.type](value)


def describe_date_range(report: Report) -> str:
    """Name the date field, the relative range and the dates that it resolved to."""
    date_range = report.date_range
    start, end = format_date(date_range.start_date), format_date(date_range.end_date)
    if start and end:
        dates = f"{start} – {end}"
    elif start or end:
        dates = f"from {start}" if start else f"until {end}"
    elif report.grouping and report.grouping.is_period:
        dates = "All dates"
    else:
        return "All dates"
    if date_range.relative_range:
        dates = f"{date_range.relative_range.label} ({dates})"
    return f"{date_range.column.label}: {dates}"


def describe_filters(report: Report) -> dict[str, str]:
    """Map the key of each filter in use to its description, in the order of the catalogue."""
    return {
        report_filter.key: filter_value.description
        for report_filter in report.source.filters
        if (filter_value := report.filter_values.get(report_filter.key))
    }


def estimate_text_width(text: str) -> int:
    """Return the width of `text` in Latin characters. A full-width character counts as two."""
    return sum(2 if east_asian_width(character) in ("W", "F") else 1 for character in text)
