from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.core.downloads import PDF_MEDIA_TYPE, build_download_response
from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import RecordViewSet, begin_request_write
from wrenchline.delivery import services
from wrenchline.delivery.order_pdfs import render_orders
from wrenchline.delivery.serializers import PrintJobSerializer, SendOrderSerializer
from wrenchline.documents.field_work import MAX_ROW_COUNT
from wrenchline.orders.models import WorkOrder
from wrenchline.orders.serializers import WorkOrderSerializer


class OrderDeliveryViewSet(RecordViewSet[WorkOrder]):
    queryset = WorkOrder.objects.all()
    serializer_class = WorkOrderSerializer
    allowed_roles = {
        "download_pdf": ALL_ROLES,
        "send_order": ALL_ROLES,
        "print_orders": ALL_ROLES,
        "mark_printed": ALL_ROLES,
    }

    @extend_schema(responses={(200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY})
    @action(detail=True, methods=["get"], url_path="pdf")
    def download_pdf(self, request: Request, **path: Any) -> HttpResponse:
        order = self.get_object()
        content = render_orders(get_organisation(request), [order.id])
        return build_download_response(content, title=f"Work order {order.number}", extension="pdf")

    @extend_schema(request=SendOrderSerializer)
    @action(detail=True, methods=["post"], url_path="send")
    def send_order(self, request: Request, **path: Any) -> Response:
        """Queues the e-mail. `emailStatus` is `pending`, and later becomes `sent` or `failed`."""
        with begin_request_write(request) as write:
            order = self.get_object()
            values = validate_input(SendOrderSerializer, request.data, request)
            services.request_email(write, order=order, **values)
        return Response(self.get_serializer(order).data)

    @extend_schema(
        description="Returns one PDF of the orders and leaves `toPrint` as it is. More than"
        f" {MAX_ROW_COUNT} orders, steps and resources in total are refused with"
        " the code `print_job_too_large`.",
        request=PrintJobSerializer,
        responses={(200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY},
    )
    @action(detail=False, methods=["post"], url_path="print")
    def print_orders(self, request: Request) -> HttpResponse:
        organisation = get_organisation(request)
        content = services.render_print_job(organisation, order_ids=_validate_order_ids(request))
        return build_download_response(content, title="Work orders", extension="pdf")

    @extend_schema(request=PrintJobSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="mark-printed")
    def mark_printed(self, request: Request) -> Response:
        """Clears `toPrint` on the orders."""
        with begin_request_write(request) as write:
            services.mark_printed(write, order_ids=_validate_order_ids(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


def _validate_order_ids(request: Request) -> list[UUID]:
    values = validate_input(PrintJobSerializer, request.data, request)
    return [order.id for order in values["orders"]]
