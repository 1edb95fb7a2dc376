from typing import Any

from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet
from wrenchline.orders.operations import FIELD_WORK_ROLES
from wrenchline.resources import services
from wrenchline.resources.models import Resource
from wrenchline.resources.parents import ParentFilterSet
from wrenchline.resources.serializers import ResourceSerializer


class ResourceViewSet(RecordViewSet[Resource]):
    queryset = Resource.objects.order_by("recorded_at", "id")
    serializer_class = ResourceSerializer
    filterset_class = ParentFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": FIELD_WORK_ROLES,
        "partial_update": FIELD_WORK_ROLES,
        "destroy": FIELD_WORK_ROLES,
    }

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> Resource:
        return services.create_resource(write, values=values)

    def update_record(
        self, write: WriteTransaction, record: Resource, changes: dict[str, Any]
    ) -> None:
        services.update_resource(write, resource=record, changes=changes)

    def delete_record(self, write: WriteTransaction, record: Resource) -> None:
        services.delete_resource(write, resource=record)
