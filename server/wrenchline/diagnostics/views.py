from datetime import datetime, timedelta

from django.db import OperationalError
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.core.encoding import JsonParser
from wrenchline.core.serializers import validate_input
from wrenchline.core.throttling import RateLimit
from wrenchline.core.views import AnonymousView
from wrenchline.diagnostics.health import (
    ServiceStatus,
    check_database_connection,
    get_last_generation_time,
    get_redis_status,
)
from wrenchline.diagnostics.serializers import ErrorReportSerializer, HealthSerializer
from wrenchline.diagnostics.services import store_report


class ErrorReportParser(JsonParser):
    max_byte_count = 16 * 1024


class ErrorReportView(AnonymousView):
    parser_classes = [ErrorReportParser]
    client_limit = RateLimit("diagnostics", max_count=60, window=timedelta(hours=1))

    @extend_schema(request=ErrorReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Stores an error report of at most 16 KiB for 90 days. A client may send 60 an hour."""
        store_report(values=validate_input(ErrorReportSerializer, request.data, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class HealthView(AnonymousView):
    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Answers 200 while the database works, since every request works without Redis."""
        return _build_health_response(ServiceStatus.OK, get_last_generation_time())

    def check_throttles(self, request: Request) -> None:
        # The rate limit's query would wait for the pool's own, longer timeout.
        check_database_connection()
        super().check_throttles(request)

    def handle_exception(self, exc: Exception) -> Response:
        if isinstance(exc, OperationalError):
            return _build_health_response(ServiceStatus.UNAVAILABLE, last_generation_at=None)
        return super().handle_exception(exc)


def _build_health_response(
    database_status: ServiceStatus, last_generation_at: datetime | None
) -> Response:
    health = {
        "database": database_status,
        "redis": get_redis_status(),
        "last_generation_at": last_generation_at,
    }
    is_healthy = database_status == ServiceStatus.OK
    status_code = status.HTTP_200_OK if is_healthy else status.HTTP_503_SERVICE_UNAVAILABLE
    return Response(HealthSerializer(health).data, status=status_code)
