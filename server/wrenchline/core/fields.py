"""Serializer fields that enforce the API's shared input rules."""

from datetime import date, datetime
from typing import Any, cast
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import empty

from wrenchline.core.errors import RecordNotFoundError
from wrenchline.core.limits import DECIMAL_DIGITS, DECIMAL_PLACES, MAX_DATE, MIN_DATE
from wrenchline.core.permissions import get_organisation


class IdField(serializers.UUIDField):
    """A uuid in string form. The base class also accepts integers and booleans."""

    def to_internal_value(self, data: Any) -> UUID:
        return super().to_internal_value(str(data))


@extend_schema_field(OpenApiTypes.UUID)
class OrganisationRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """Resolves an id inside the caller's organisation."""

    default_error_messages = {"does_not_exist": RecordNotFoundError.default_detail}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=IdField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        organisation = get_organisation(self.context["request"])
        queryset = cast("QuerySet[Any]", super().get_queryset())
        return queryset.filter(organisation=organisation)


class OrganisationRelatedListField(serializers.ListField):
    """Resolves a list of ids inside the caller's organisation, in one query and in list order."""

    default_error_messages = OrganisationRelatedField.default_error_messages

    def __init__(self, *, queryset: QuerySet[Any], max_length: int, **kwargs: Any) -> None:
        self.queryset = queryset
        super().__init__(child=IdField(), allow_empty=False, max_length=max_length, **kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list):
            # The base class checks `max_length` only after it has converted every item.
            self.run_validators(data)
        record_ids = super().to_internal_value(data)
        organisation = get_organisation(self.context["request"])
        records_by_id = self.queryset.filter(organisation=organisation).in_bulk(record_ids)
        if records_by_id.keys() != set(record_ids):
            self.fail("does_not_exist")
        return [records_by_id[record_id] for record_id in record_ids]


class TextField(serializers.CharField):
    """Text that, where it may be blank, also accepts null and stores it as the empty string."""

    def run_validation(self, data: Any = empty) -> Any:
        return super().run_validation("" if data is None and self.allow_blank else data)


class BoundedDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        _check_date_range(parsed_date)
        return parsed_date


class BoundedDateTimeField(serializers.DateTimeField):
    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        _check_date_range(instant.date())
        return instant


class ExactDecimalField(serializers.DecimalField):
    """A decimal with the precision of the resource columns, for use outside a model."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=DECIMAL_DIGITS, decimal_places=DECIMAL_PLACES, **kwargs)


class DocumentField(serializers.Field[Any, Any, Any, Any]):
    """A JSON column that is validated by `schema` and stored in its API form.

    Reading needs no conversion, so REST and the sync pull return the stored value as it is.
    """

    def __init__(self, schema: serializers.BaseSerializer[Any], **kwargs: Any) -> None:
        self.schema = schema
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> Any:
        # `schema` stays unbound, so that a PATCH still validates the whole document.
        self.schema.context.update(self.context)
        return self.schema.to_representation(self.schema.run_validation(data))

    def to_representation(self, value: Any) -> Any:
        return value


def _check_date_range(value: date) -> None:
    if not MIN_DATE <= value <= MAX_DATE:
        raise serializers.ValidationError(
            f"Enter a date between {MIN_DATE.year} and {MAX_DATE.year}."
        )
