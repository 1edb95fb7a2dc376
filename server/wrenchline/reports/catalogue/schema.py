"""The types in which the catalogue is declared.

A client sends only `key` values. Every ORM lookup comes from a `selector` of the catalogue.
"""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from django.db import models
from django.db.models import BooleanField, ExpressionWrapper, F, Q
from django.db.models.expressions import Combinable

from wrenchline.codes.models import CodeList
from wrenchline.core.models import Organisation, VersionedModel
from wrenchline.reports.models import ReportSource
from wrenchline.reports.periods import Period

Selector = str | Combinable | Q | Callable[[Organisation], Combinable | Q]
"""A field path, an expression, or a function for an expression that needs today's date."""


def build_expression(selector: Selector, organisation: Organisation) -> Any:
    expression = selector(organisation) if callable(selector) else selector
    if isinstance(expression, Q):
        return ExpressionWrapper(expression, output_field=BooleanField())
    return F(expression) if isinstance(expression, str) else expression


class ValueType(models.TextChoices):
    TEXT = "text"
    CHOICE = "choice"
    BOOLEAN = "boolean"
    ORDER_NUMBER = "order_number"
    INTEGER = "integer"
    DECIMAL = "decimal"
    PERCENT = "percent"
    MINUTES = "minutes"
    DATE = "date"
    DATETIME = "datetime"
    MONTH = "month"


NUMERIC_TYPES = frozenset(
    {ValueType.INTEGER, ValueType.DECIMAL, ValueType.PERCENT, ValueType.MINUTES}
)


@dataclass(frozen=True)
class Aggregate:
    """The sum or the average of a column over a group or a whole report. True counts as 1."""

    label: str
    type: ValueType = ValueType.INTEGER
    is_average: bool = False
    unit_column: "Column | None" = None
    """If set, only values that agree in this column are added."""

    @property
    def is_additive(self) -> bool:
        """Whether the total of a report is the sum of the values of its groups."""
        return not self.is_average and self.unit_column is None


@dataclass(frozen=True, eq=False)
class Column:
    key: str
    label: str
    selector: Selector
    type: ValueType = ValueType.TEXT
    choices: Sequence[tuple[str, Any]] = ()
    aggregate: Aggregate | None = None
    convert_values: Callable[[Sequence[Any]], Sequence[Any]] | None = None
    """Maps a batch of selected values to the column's values. The database cannot sort those."""

    @property
    def is_sortable(self) -> bool:
        return self.convert_values is None

    @cached_property
    def labels(self) -> Mapping[str, str]:
        return dict(self.choices)


class FilterInput(models.TextChoices):
    CHOICES = "choices"
    BOOLEAN = "boolean"
    SWITCH = "switch"
    TEXT = "text"
    LOCATION = "location"
    OBJECTS = "objects"
    USERS = "users"
    CODES = "codes"


@dataclass(frozen=True, eq=False)
class Filter:
    key: str
    label: str
    selector: Selector
    """The value to compare. For a switch, the condition that applies while it is off."""
    input: FilterInput
    choices: Sequence[tuple[str, Any]] = ()
    code_list: CodeList | None = None


@dataclass(frozen=True, eq=False)
class Grouping:
    key: str
    label: str
    columns: Sequence[Column] = ()
    """The columns that name a category."""
    id_fields: Sequence[str] = ()
    """Separates categories whose `columns` are equal, such as two people with one name."""
    empty_label: str = "Not set"
    """Names the group whose first column is empty."""
    period: Period | None = None
    """If set, the groups are periods of the report's date field."""

    @property
    def is_period(self) -> bool:
        return self.period is not None


@dataclass(frozen=True, eq=False, kw_only=True)
class Source:
    key: ReportSource
    model: type[VersionedModel]
    count_label: str
    columns: Sequence[Column]
    default_columns: Sequence[str]
    filters: Sequence[Filter]
    groupings: Sequence[Grouping]
    date_fields: Sequence[Column]
    """The first is the default."""
    default_sort_column: Column

    @property
    def label(self) -> str:
        return str(self.key.label)

    @cached_property
    def count_column(self) -> Column:
        """The number of records, which every grouped report shows."""
        aggregate = Aggregate(self.count_label)
        return Column("count", self.count_label, "id", ValueType.INTEGER, aggregate=aggregate)
