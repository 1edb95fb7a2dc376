from typing import Any

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request

from wrenchline.core.downloads import PDF_MEDIA_TYPE, build_download_response
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import RecordViewSet
from wrenchline.documents.field_work import MAX_ROW_COUNT
from wrenchline.logbook.scope import LogbookScope
from wrenchline.logbook.serializers import LogbookQuerySerializer
from wrenchline.logbook.services import render_logbook
from wrenchline.objects.models import MaintenanceObject


class LogbookViewSet(RecordViewSet[MaintenanceObject]):
    queryset = MaintenanceObject.objects.select_related("organisation")
    allowed_roles = {"download_logbook": ALL_ROLES}

    @extend_schema(
        description=f"Returns the object's history as a PDF. More than {MAX_ROW_COUNT}"
        " objects, plans, orders, steps, events, resources and changes in total are refused with"
        " the code `logbook_too_large`.",
        parameters=[LogbookQuerySerializer],
        responses={(200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY},
    )
    @action(detail=True, url_path="logbook")
    def download_logbook(self, request: Request, **path: Any) -> HttpResponse:
        root = self.get_object()
        values = validate_input(LogbookQuerySerializer, request.query_params, request)
        content = render_logbook(LogbookScope(root=root, **values))
        return build_download_response(content, title=f"Logbook {root.code}", extension="pdf")
