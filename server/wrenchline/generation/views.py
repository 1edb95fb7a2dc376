from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.core.permissions import get_organisation
from wrenchline.core.roles import ALL_ROLES
from wrenchline.generation.serializers import GenerationResultSerializer
from wrenchline.generation.services import generate_orders


class GenerationView(APIView):
    allowed_roles = {"post": ALL_ROLES}

    @extend_schema(request=None, responses=GenerationResultSerializer)
    def post(self, request: Request) -> Response:
        """Creates the orders of all plans that have fallen due."""
        created_count = generate_orders(get_organisation(request))
        return Response(GenerationResultSerializer({"created_count": created_count}).data)
