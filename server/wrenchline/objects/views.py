from typing import Any

from django.db.models.functions import Lower
from django_filters import rest_framework as filters

from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.roles import ALL_ROLES, PLANNING_ROLES
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet
from wrenchline.objects import services
from wrenchline.objects.models import MaintenanceObject, ObjectStatus, ObjectType
from wrenchline.objects.serializers import MaintenanceObjectSerializer


class ObjectFilterSet(ApiFilterSet):
    parent_id = filters.UUIDFilter()
    type = filters.ChoiceFilter(choices=ObjectType.choices)
    status = filters.ChoiceFilter(choices=ObjectStatus.choices)


class ObjectViewSet(RecordViewSet[MaintenanceObject]):
    # Routed through its subclass `ObjectLifecycleViewSet`, which adds DELETE to the same path.
    queryset = MaintenanceObject.objects.order_by(Lower("code"))
    serializer_class = MaintenanceObjectSerializer
    filterset_class = ObjectFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": PLANNING_ROLES,
        "partial_update": PLANNING_ROLES,
    }

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> MaintenanceObject:
        return services.create_object(write, values=values)

    def update_record(
        self, write: WriteTransaction, record: MaintenanceObject, changes: dict[str, Any]
    ) -> None:
        services.update_object(write, record=record, changes=changes)
