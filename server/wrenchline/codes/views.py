from typing import Any

from django.db.models.functions import Lower
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.codes import services
from wrenchline.codes.models import Code, CodeList
from wrenchline.codes.serializers import CodeSerializer, StarterCodesSerializer
from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.roles import ADMIN_ROLES, ALL_ROLES
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet, begin_request_write


class CodeFilterSet(ApiFilterSet):
    list = filters.ChoiceFilter(choices=CodeList.choices)
    active = filters.BooleanFilter()


class CodeViewSet(RecordViewSet[Code]):
    queryset = Code.objects.order_by("list", Lower("code"))
    serializer_class = CodeSerializer
    filterset_class = CodeFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": ADMIN_ROLES,
        "partial_update": ADMIN_ROLES,
        "destroy": ADMIN_ROLES,
        "add_starter_codes": ADMIN_ROLES,
    }

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> Code:
        return services.create_code(write, values=values)

    def update_record(self, write: WriteTransaction, record: Code, changes: dict[str, Any]) -> None:
        services.update_code(write, record=record, changes=changes)

    def delete_record(self, write: WriteTransaction, record: Code) -> None:
        services.delete_code(write, record=record)

    @extend_schema(request=None, responses=StarterCodesSerializer)
    @action(detail=False, methods=["post"], url_path="starter")
    def add_starter_codes(self, request: Request) -> Response:
        """Adds general-purpose codes to all three lists. Existing codes stay as they are."""
        with begin_request_write(request) as write:
            new_records = services.add_starter_codes(write)
        return Response(StarterCodesSerializer({"results": new_records}).data)
