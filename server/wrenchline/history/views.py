from typing import Any

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.core.downloads import XLSX_MEDIA_TYPE, build_download_response
from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import RecordViewSet
from wrenchline.history.affected_work import (
    find_last_good_calibration,
    select_affected_work,
    select_uses,
)
from wrenchline.history.affected_work_export import write_affected_work
from wrenchline.history.entries import EntrySources, read_entry_page, select_history
from wrenchline.history.measurements import list_measurement_series
from wrenchline.history.serializers import (
    AffectedWorkPageSerializer,
    HistoryPageSerializer,
    HistoryQuerySerializer,
    MeasurementSeriesListSerializer,
)
from wrenchline.objects.models import MaintenanceObject


class ObjectHistoryViewSet(RecordViewSet[MaintenanceObject]):
    queryset = MaintenanceObject.objects.all()
    allowed_roles = {
        "get_history": ALL_ROLES,
        "get_measurements": ALL_ROLES,
        "get_affected_work": ALL_ROLES,
        "export_affected_work": ALL_ROLES,
    }

    @extend_schema(parameters=[HistoryQuerySerializer], responses=HistoryPageSerializer)
    @action(detail=True, url_path="history")
    def get_history(self, request: Request, **path: Any) -> Response:
        """Returns the object's orders, events and logged changes, newest first."""
        return Response(self._read_page(select_history(self.get_object())))

    @extend_schema(responses=MeasurementSeriesListSerializer)
    @action(detail=True, url_path="measurements")
    def get_measurements(self, request: Request, **path: Any) -> Response:
        """Returns one series for each measurement name and unit, without voided events."""
        series = list_measurement_series(self.get_object())
        return Response(MeasurementSeriesListSerializer({"results": series}).data)

    @extend_schema(parameters=[HistoryQuerySerializer], responses=AffectedWorkPageSerializer)
    @action(detail=True, url_path="affected-work")
    def get_affected_work(self, request: Request, **path: Any) -> Response:
        """Returns the orders and events that used the instrument since it last passed."""
        instrument = self.get_object()
        since = find_last_good_calibration(instrument)
        sources = select_affected_work(select_uses(instrument, since))
        entry_count = sum(queryset.count() for queryset in sources.values())
        return Response({**self._read_page(sources), "since": since, "count": entry_count})

    @extend_schema(responses={(200, XLSX_MEDIA_TYPE): OpenApiTypes.BINARY})
    @action(detail=True, url_path="affected-work/export")
    def export_affected_work(self, request: Request, **path: Any) -> HttpResponse:
        instrument = self.get_object()
        uses = select_uses(instrument, find_last_good_calibration(instrument))
        content = write_affected_work(uses, get_organisation(request).time_zone)
        title = f"Affected work {instrument.code}"
        return build_download_response(content, title=title, extension="xlsx")

    def _read_page(self, sources: EntrySources) -> dict[str, Any]:
        query = validate_input(HistoryQuerySerializer, self.request.query_params, self.request)
        return read_entry_page(get_organisation(self.request), sources, **query)
