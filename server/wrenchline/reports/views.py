from django.db.models.functions import Collate
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.core.downloads import PDF_MEDIA_TYPE, XLSX_MEDIA_TYPE, build_download_response
from wrenchline.core.pagination import PageQuerySerializer
from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import PLANNING_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import RecordViewSet
from wrenchline.reports import services
from wrenchline.reports.catalogue_serializers import ReportCatalogueSerializer
from wrenchline.reports.definitions import Report, resolve_definition
from wrenchline.reports.models import ReportTemplate
from wrenchline.reports.records import NATURAL_COLLATION
from wrenchline.reports.result_serializers import ReportResultSerializer
from wrenchline.reports.serializers import (
    ExportQuerySerializer,
    ReportDefinitionSerializer,
    ReportTemplateSerializer,
)


def parse_report(request: Request) -> Report:
    values = validate_input(ReportDefinitionSerializer, request.data, request)
    return resolve_definition(ReportTemplate(**values), get_organisation(request))


class CatalogueView(APIView):
    allowed_roles = {"get": PLANNING_ROLES}

    @extend_schema(responses=ReportCatalogueSerializer)
    def get(self, request: Request) -> Response:
        """Returns every key that a report definition can use, and the starter reports."""
        return Response(ReportCatalogueSerializer(services.CATALOGUE).data)


class RunView(APIView):
    allowed_roles = {"post": PLANNING_ROLES}

    @extend_schema(
        parameters=[PageQuerySerializer],
        request=ReportDefinitionSerializer,
        responses=ReportResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Returns one page of a report, with the totals and the chart of all pages."""
        page = validate_input(PageQuerySerializer, request.query_params, request)
        result = services.run_report(parse_report(request), **page)
        return Response(ReportResultSerializer(result).data)


class ExportView(APIView):
    allowed_roles = {"post": PLANNING_ROLES}

    @extend_schema(
        parameters=[ExportQuerySerializer],
        request=ReportDefinitionSerializer,
        responses={
            (200, XLSX_MEDIA_TYPE): OpenApiTypes.BINARY,
            (200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY,
        },
    )
    def post(self, request: Request) -> HttpResponse:
        """Returns a whole report as a file, or refuses one beyond the catalogue's `limits`."""
        file_format = validate_input(ExportQuerySerializer, request.query_params, request)["format"]
        report = parse_report(request)
        content = services.export_report(report, file_format=file_format)
        title = f"{report.title} {report.organisation.get_today()}"
        return build_download_response(content, title=title, extension=file_format)


class TemplateViewSet(RecordViewSet[ReportTemplate]):
    queryset = ReportTemplate.objects.order_by(Collate("name", NATURAL_COLLATION), "id")
    serializer_class = ReportTemplateSerializer
    allowed_roles = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update", "destroy"], PLANNING_ROLES
    )
