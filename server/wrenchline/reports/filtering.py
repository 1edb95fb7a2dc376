"""Validates the values of a report's filters, describes them and applies them."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework import serializers

from wrenchline.accounts.models import User
from wrenchline.codes.models import Code
from wrenchline.core.errors import RecordNotFoundError
from wrenchline.core.fields import IdField
from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.models import Organisation, VersionedModel
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.tree import select_subtree_ids
from wrenchline.reports.catalogue.schema import Filter, FilterInput, Source, build_expression

MAX_FILTER_VALUE_COUNT = 100

# For each input that takes record ids, the model and a function that names one of its records.
REFERENCES: dict[FilterInput, tuple[type[VersionedModel], Callable[[Any], str]]] = {
    FilterInput.LOCATION: (MaintenanceObject, str),
    FilterInput.OBJECTS: (MaintenanceObject, str),
    FilterInput.USERS: (User, attrgetter("display_name")),
    FilterInput.CODES: (Code, str),
}


@dataclass(frozen=True)
class FilterValue:
    value: Any
    """In the form in which it travels and is stored."""
    description: str
    """Such as "Status: Open, In progress"."""


def parse_filter_value(
    report_filter: Filter, data: Any, organisation: Organisation
) -> FilterValue | None:
    """Return None if `data` is empty. Raises `ValidationError` if it is invalid."""
    field = _build_field(report_filter)
    value = None if data is None else field.to_representation(field.run_validation(data))
    if value in (None, "", []) or (report_filter.input == FilterInput.SWITCH and not value):
        return None
    names = _list_value_names(report_filter, value, organisation)
    return FilterValue(value, f"{report_filter.label}: {', '.join(names)}")


def apply_filters(
    source: Source, filter_values: Mapping[str, FilterValue], organisation: Organisation
) -> QuerySet[Any]:
    """Return the records of `organisation` that match `filter_values`."""
    records = source.model._default_manager.filter(organisation=organisation)
    for report_filter in source.filters:
        expression = build_expression(report_filter.selector, organisation)
        filter_value = filter_values.get(report_filter.key)
        if report_filter.input == FilterInput.SWITCH:
            records = records if filter_value else records.filter(expression)
        elif filter_value:
            alias = f"filter_{report_filter.key}"
            lookup, operand = _choose_lookup(report_filter.input, filter_value.value)
            records = records.alias(**{alias: expression}).filter(**{f"{alias}__{lookup}": operand})
    return records


def _build_field(report_filter: Filter) -> "serializers.Field[Any, Any, Any, Any]":
    match report_filter.input:
        case FilterInput.BOOLEAN | FilterInput.SWITCH:
            return serializers.BooleanField()
        case FilterInput.TEXT:
            return serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
        case FilterInput.LOCATION:
            return IdField()
        case FilterInput.CHOICES:
            choice = serializers.ChoiceField(report_filter.choices)
            return serializers.ListField(child=choice, max_length=MAX_FILTER_VALUE_COUNT)
    return serializers.ListField(child=IdField(), max_length=MAX_FILTER_VALUE_COUNT)


def _list_value_names(report_filter: Filter, value: Any, organisation: Organisation) -> list[str]:
    match report_filter.input:
        case FilterInput.BOOLEAN | FilterInput.SWITCH:
            return ["Yes" if value else "No"]
        case FilterInput.TEXT:
            return [value]
        case FilterInput.CHOICES:
            return [label for choice, label in report_filter.choices if choice in value]
    model, get_name = REFERENCES[report_filter.input]
    record_ids = {value} if report_filter.input == FilterInput.LOCATION else set(value)
    records = model._default_manager.filter(organisation=organisation, id__in=record_ids)
    if len(records) != len(record_ids):
        raise serializers.ValidationError(RecordNotFoundError.default_detail)
    return sorted(map(get_name, records))


def _choose_lookup(filter_input: FilterInput, value: Any) -> tuple[str, Any]:
    match filter_input:
        case FilterInput.BOOLEAN:
            return "exact", value
        case FilterInput.TEXT:
            return "unaccent__icontains", value
        case FilterInput.LOCATION:
            return "in", select_subtree_ids(UUID(value))
    return "in", value
