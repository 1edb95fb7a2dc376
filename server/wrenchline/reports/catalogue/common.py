"""Columns, filters and groupings that several sources have."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Func, OuterRef, Q, Subquery, Sum, TextField, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce

from wrenchline.codes.models import CodeList
from wrenchline.objects.models import MaintenanceObject, ObjectType
from wrenchline.objects.tree import get_location_paths
from wrenchline.reports.catalogue.schema import (
    Aggregate,
    Column,
    Filter,
    FilterInput,
    Grouping,
    Selector,
    ValueType,
)
from wrenchline.reports.periods import Period
from wrenchline.resources.models import Resource

PERIOD_GROUPINGS = [
    Grouping(period.value, str(period.label), period=period)
    for period in (Period.DAY, Period.WEEK, Period.MONTH)
]


def build_flag_column(key: str, label: str, selector: Selector) -> Column:
    """Return a boolean column whose aggregate counts the true values."""
    return Column(key, label, selector, ValueType.BOOLEAN, aggregate=Aggregate(label))


def build_staff_time_column(parent_field: str) -> Column:
    """Return the minutes of the resources whose `parent_field` names the record."""
    # A join would repeat the record once per resource, and so multiply its other aggregates.
    resources = Resource.objects.filter(**{parent_field: OuterRef("id")}).values(parent_field)
    minutes = Coalesce(Subquery(resources.annotate(total=Sum("minutes")).values("total")), 0)
    aggregate = Aggregate("Staff time", ValueType.MINUTES)
    return Column("staffMinutes", "Staff time", minutes, ValueType.MINUTES, aggregate=aggregate)


def build_filter(column: Column) -> Filter:
    """Return the filter of a choice or boolean column."""
    filter_input = FilterInput.CHOICES if column.choices else FilterInput.BOOLEAN
    return Filter(column.key, column.label, column.selector, filter_input, column.choices)


def build_search_filter(*field_paths: str) -> Filter:
    text = Func(Value("\n"), *field_paths, function="CONCAT_WS", output_field=TextField())
    return Filter("search", "Text", text, FilterInput.TEXT)


def build_voided_filter(is_voided: Q) -> Filter:
    return Filter("includeVoided", "Include voided events", ~is_voided, FilterInput.SWITCH)


def build_grouping(column: Column) -> Grouping:
    return Grouping(column.key, column.label, [column])


def build_location_path_column(object_id: Selector) -> Column:
    return Column("locationPath", "Location path", object_id, convert_values=_list_location_paths)


def build_location_filter(object_id: Selector) -> Filter:
    return Filter("locationId", "Location", object_id, FilterInput.LOCATION)


def _list_location_paths(object_ids: Sequence[UUID]) -> list[str]:
    # An object can be deleted while a long export is still being written.
    stored_objects = MaintenanceObject.objects.filter(id__in=object_ids)
    paths = get_location_paths(list(stored_objects.values_list("id", flat=True)))
    return [paths.get(object_id, "") for object_id in object_ids]


@dataclass(frozen=True)
class Relation:
    """What a source offers about a related record."""

    columns: list[Column]
    filters: list[Filter]
    groupings: list[Grouping]


def build_user_relation(
    key: str, label: str, field_name: str, empty_label: str = "Nobody"
) -> Relation:
    name = Column(key, label, f"{field_name}__display_name")
    return Relation(
        [name],
        [Filter(f"{key}Ids", label, field_name, FilterInput.USERS)],
        [Grouping(key, label, [name], [field_name], empty_label)],
    )


def build_object_relation(select_field: Callable[[str], Combinable]) -> Relation:
    """Describe a record's object, given a function that selects a field of that object."""
    code = Column("objectCode", "Object code", select_field("code"))
    name = Column("objectName", "Object", select_field("name"))
    object_type = Column(
        "objectType", "Object type", select_field("type"), ValueType.CHOICE, ObjectType.choices
    )
    manufacturer = Column("manufacturer", "Manufacturer", select_field("manufacturer"))
    location_code = Column("locationCode", "Location code", select_field("parent__code"))
    location_name = Column("locationName", "Location", select_field("parent__name"))
    location_path = build_location_path_column(select_field("id"))
    return Relation(
        [code, name, object_type, manufacturer, location_code, location_name, location_path],
        [
            build_location_filter(select_field("id")),
            Filter("objectIds", "Object", select_field("id"), FilterInput.OBJECTS),
            build_filter(object_type),
        ],
        [
            Grouping("object", "Object", [code, name]),
            Grouping(
                "location", "Location", [location_code, location_name], empty_label="Top level"
            ),
            build_grouping(object_type),
            build_grouping(manufacturer),
        ],
    )


def _build_code_relation() -> Relation:
    relation = Relation([], [], [])
    for code_list in CodeList:
        key, label, field_name = f"{code_list}Code", str(code_list.label), f"{code_list}_code"
        columns = [
            Column(key, f"{label} code", f"{field_name}__code"),
            Column(f"{code_list}Text", label, f"{field_name}__text"),
        ]
        relation.columns.extend(columns)
        relation.filters.append(
            Filter(f"{key}Ids", label, field_name, FilterInput.CODES, code_list=code_list)
        )
        relation.groupings.append(Grouping(key, label, columns, empty_label="No code"))
    return relation


OBJECT = build_object_relation(lambda field_path: F(f"object__{field_path}"))
CODES = _build_code_relation()
