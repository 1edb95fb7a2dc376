from typing import Any

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet, begin_request_write
from wrenchline.events import services
from wrenchline.events.models import Event, EventType
from wrenchline.events.serializers import EventSerializer, EventVoidSerializer
from wrenchline.orders.operations import FIELD_WORK_ROLES


class EventFilterSet(ApiFilterSet):
    object_id = filters.UUIDFilter()
    work_order_id = filters.UUIDFilter()
    type = filters.ChoiceFilter(choices=EventType.choices)


class EventViewSet(RecordViewSet[Event]):
    queryset = Event.objects.order_by("-occurred_at", "-id")
    serializer_class = EventSerializer
    filterset_class = EventFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": FIELD_WORK_ROLES,
        "void_event": FIELD_WORK_ROLES,
    }

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> Event:
        return services.create_event(write, values=values)

    @extend_schema(request=EventVoidSerializer)
    @action(detail=True, methods=["post"], url_path="void")
    def void_event(self, request: Request, **path: Any) -> Response:
        body = request.data
        with begin_request_write(request) as write:
            event = self.get_object()
            values = validate_input(EventVoidSerializer, body, request)
            services.void_event(write, event=event, reason=values["reason"])
        return Response(self.get_serializer(event).data)
