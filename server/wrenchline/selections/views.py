from typing import Any

from django.db.models import QuerySet
from django.db.models.functions import Lower

from wrenchline.core.permissions import get_user
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet
from wrenchline.selections import services
from wrenchline.selections.models import SavedSelection
from wrenchline.selections.serializers import SavedSelectionSerializer


class SelectionViewSet(RecordViewSet[SavedSelection]):
    queryset = SavedSelection.objects.order_by(Lower("name"))
    serializer_class = SavedSelectionSerializer
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": ALL_ROLES,
        "partial_update": ALL_ROLES,
        "destroy": ALL_ROLES,
    }

    def get_queryset(self) -> QuerySet[SavedSelection]:
        queryset = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return queryset
        return queryset.filter(user=get_user(self.request))

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> SavedSelection:
        return services.create_selection(write, user=get_user(self.request), values=values)

    def update_record(
        self, write: WriteTransaction, record: SavedSelection, changes: dict[str, Any]
    ) -> None:
        services.update_selection(write, selection=record, changes=changes)
