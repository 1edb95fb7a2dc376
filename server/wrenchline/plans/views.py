from typing import Any

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.core.filters import ApiFilterSet
from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import ALL_ROLES, PLANNING_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet
from wrenchline.plans import services
from wrenchline.plans.forecast import compute_forecast
from wrenchline.plans.models import MaintenancePlan
from wrenchline.plans.serializers import (
    DueDatesSerializer,
    ForecastQuerySerializer,
    ForecastSerializer,
    MaintenancePlanSerializer,
    PlanPreviewSerializer,
)


class PlanFilterSet(ApiFilterSet):
    object_id = filters.UUIDFilter()
    active = filters.BooleanFilter()


class PlanViewSet(RecordViewSet[MaintenancePlan]):
    queryset = MaintenancePlan.objects.order_by("next_due", "id")
    serializer_class = MaintenancePlanSerializer
    filterset_class = PlanFilterSet
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": PLANNING_ROLES,
        "partial_update": PLANNING_ROLES,
        "destroy": PLANNING_ROLES,
        "preview_due_dates": PLANNING_ROLES,
        "get_forecast": ALL_ROLES,
    }

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> MaintenancePlan:
        return services.create_plan(write, values=values)

    def update_record(
        self, write: WriteTransaction, record: MaintenancePlan, changes: dict[str, Any]
    ) -> None:
        services.update_plan(write, plan=record, changes=changes)

    def delete_record(self, write: WriteTransaction, record: MaintenancePlan) -> None:
        services.delete_plan(write, plan=record)

    @extend_schema(request=PlanPreviewSerializer, responses=DueDatesSerializer)
    @action(detail=False, methods=["post"], url_path="preview")
    def preview_due_dates(self, request: Request) -> Response:
        """Returns the next four due dates of a schedule, and stores nothing."""
        values = validate_input(PlanPreviewSerializer, request.data, request)
        due_dates = services.preview_due_dates(
            plan=values.pop("plan", None),
            values=values,
            today=get_organisation(request).get_today(),
        )
        return Response(DueDatesSerializer({"due_dates": due_dates}).data)

    @extend_schema(parameters=[ForecastQuerySerializer], responses=ForecastSerializer)
    @action(detail=False, url_path="forecast")
    def get_forecast(self, request: Request) -> Response:
        """Returns the due dates of orders not yet generated, if each is completed on time."""
        period = validate_input(ForecastQuerySerializer, request.query_params, request)
        forecast = compute_forecast(get_organisation(request), **period)
        results = [{"planId": plan_id, "dueDates": dates} for plan_id, dates in forecast.items()]
        return Response({"results": results})
