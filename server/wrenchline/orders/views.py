from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.core.pagination import OffsetPagination
from wrenchline.core.roles import ALL_ROLES, PLANNING_ROLES
from wrenchline.core.rows import read_rows
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet, begin_request_write
from wrenchline.orders import operations, services
from wrenchline.orders.filters import OrderFilterSet
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.operations import FIELD_WORK_ROLES, OrderTransition
from wrenchline.orders.serializers import (
    OrderBulkUpdateSerializer,
    UpdatedOrdersSerializer,
    WorkOrderSerializer,
)


class OrderViewSet(RecordViewSet[WorkOrder]):
    queryset = WorkOrder.objects.order_by("due_date", "number")
    serializer_class = WorkOrderSerializer
    filterset_class = OrderFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": PLANNING_ROLES,
        "partial_update": PLANNING_ROLES,
        "update_orders": PLANNING_ROLES,
        "start_order": FIELD_WORK_ROLES,
        "record_step": FIELD_WORK_ROLES,
        "set_codes": FIELD_WORK_ROLES,
        "complete_order": FIELD_WORK_ROLES,
        "cancel_order": FIELD_WORK_ROLES,
    }

    def list(self, request: Request, *args: Any, **path: Any) -> Response:
        paginator = OffsetPagination()
        page = paginator.slice_queryset(self.filter_queryset(self.get_queryset()), request)
        return paginator.get_paginated_response(read_rows(WorkOrderSerializer, page))

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> WorkOrder:
        return services.create_order(write, values=values)

    def update_record(
        self, write: WriteTransaction, record: WorkOrder, changes: dict[str, Any]
    ) -> None:
        services.update_order(write, order=record, changes=changes)

    @extend_schema(request=OrderBulkUpdateSerializer, responses=UpdatedOrdersSerializer)
    @action(detail=False, methods=["post"], url_path="bulk-update")
    def update_orders(self, request: Request) -> Response:
        """Assigns or reschedules several unfinished orders. Their plans do not change."""
        body = request.data
        with begin_request_write(request) as write:
            changes = validate_input(OrderBulkUpdateSerializer, body, request)
            orders = services.update_orders(write, orders=changes.pop("orders"), changes=changes)
        return Response(UpdatedOrdersSerializer({"results": orders}).data)

    @extend_schema(request=operations.START.serializer_class)
    @action(detail=True, methods=["post"], url_path="start")
    def start_order(self, request: Request, **path: Any) -> Response:
        return self._apply_transition(operations.START)

    @extend_schema(request=operations.STEP.serializer_class)
    @action(detail=True, methods=["post"], url_path="step")
    def record_step(self, request: Request, **path: Any) -> Response:
        return self._apply_transition(operations.STEP)

    @extend_schema(request=operations.CODES.serializer_class)
    @action(detail=True, methods=["post"], url_path="codes")
    def set_codes(self, request: Request, **path: Any) -> Response:
        return self._apply_transition(operations.CODES)

    @extend_schema(request=operations.COMPLETE.serializer_class)
    @action(detail=True, methods=["post"], url_path="complete")
    def complete_order(self, request: Request, **path: Any) -> Response:
        return self._apply_transition(operations.COMPLETE)

    @extend_schema(request=operations.CANCEL.serializer_class)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_order(self, request: Request, **path: Any) -> Response:
        return self._apply_transition(operations.CANCEL)

    def _apply_transition(self, transition: OrderTransition) -> Response:
        with begin_request_write(self.request) as write:
            order = self.get_object()
            transition.apply_request(write, order, self.request)
        return Response(self.get_serializer(order).data)
