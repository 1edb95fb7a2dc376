from collections import OrderedDict

from django_filters import Filter
from django_filters.rest_framework import FilterSet
from inflection import camelize


class ApiFilterSet(FilterSet):
    """Query parameters that are declared in snake_case and travel in camelCase."""

    @classmethod
    def get_filters(cls) -> OrderedDict[str, Filter]:
        return OrderedDict(
            (camelize(name, uppercase_first_letter=False), declared_filter)
            for name, declared_filter in super().get_filters().items()
        )
