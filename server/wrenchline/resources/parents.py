"""What resources and attachments share: a parent that `parentType` and `parentId` name."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django_filters import rest_framework as filters

from wrenchline.core.fields import IdField, OrganisationRelatedField
from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.models import VersionedModel
from wrenchline.core.permissions import get_organisation
from wrenchline.events.models import Event
from wrenchline.events.services import check_not_voided
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.services import check_not_done


class ParentIdField(IdField):
    """The id of a record of the caller's organisation, of the model that `parentType` selects."""

    default_error_messages = OrganisationRelatedField.default_error_messages

    def __init__(self, models_by_type: Mapping[str, type[VersionedModel]], **kwargs: Any) -> None:
        self.models_by_type = models_by_type
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> UUID:
        parent_id = super().to_internal_value(data)
        # A missing or invalid `parentType` is reported by its own field.
        if model := self.models_by_type.get(str(self.root.initial_data.get("parentType"))):
            organisation = get_organisation(self.context["request"])
            if not model._default_manager.filter(organisation=organisation, id=parent_id).exists():
                self.fail("does_not_exist")
        return parent_id


class ParentFilterSet(ApiFilterSet):
    parent_id = filters.UUIDFilter()


def replace_parent_with_foreign_key(values: dict[str, Any]) -> dict[str, Any]:
    """Map the generated columns `parent_type` and `parent_id` to the key that they derive from."""
    values = dict(values)
    parent_type = values.pop("parent_type")
    values[f"{parent_type}_id"] = values.pop("parent_id")
    return values


def check_parent_is_editable(order: WorkOrder | None, event: Event | None) -> None:
    if order:
        check_not_done(order)
    if event:
        check_not_voided(event)
