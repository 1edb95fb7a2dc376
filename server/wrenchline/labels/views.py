from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from wrenchline.core.downloads import PDF_MEDIA_TYPE, build_download_response
from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.labels.serializers import LabelsSerializer
from wrenchline.labels.services import render_labels
from wrenchline.labels.sheets import LABEL_SHEETS


class LabelsView(APIView):
    allowed_roles = {"post": ALL_ROLES}

    @extend_schema(request=LabelsSerializer, responses={(200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY})
    def post(self, request: Request) -> HttpResponse:
        """Returns labels to print at 100% scale. Each QR code holds `wrenchline:object:<id>`."""
        values = validate_input(LabelsSerializer, request.data, request)
        sheet = LABEL_SHEETS[values["sheet"]]
        content = render_labels(get_organisation(request), objects=values["objects"], sheet=sheet)
        return build_download_response(
            content, title=f"Labels {sheet.product_name}", extension="pdf"
        )
