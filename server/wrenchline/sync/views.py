from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.core.permissions import get_user
from wrenchline.core.roles import ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.sync.cursor import Cursor
from wrenchline.sync.pull import pull_changes
from wrenchline.sync.pull_serializers import ChangePageSerializer, PullQuerySerializer
from wrenchline.sync.push import push_operations
from wrenchline.sync.push_serializers import PushResultSerializer, PushSerializer


class PushView(APIView):
    allowed_roles = {"post": ALL_ROLES}

    @extend_schema(request=PushSerializer, responses=PushResultSerializer)
    def post(self, request: Request) -> Response:
        """Applies operations in order. Those after a `failed` one are not run."""
        values = validate_input(PushSerializer, request.data, request)
        results = push_operations(request, values["operations"])
        return Response(PushResultSerializer({"results": results}).data)


class PullView(APIView):
    allowed_roles = {"get": ALL_ROLES}

    @extend_schema(parameters=[PullQuerySerializer], responses=ChangePageSerializer)
    def get(self, request: Request) -> Response:
        """Returns the records that changed after `cursor`, or all current ones without it."""
        query = validate_input(PullQuerySerializer, request.query_params, request)
        cursor = Cursor.parse(query["cursor"]) if query["cursor"] else None
        return Response(pull_changes(get_user(request), cursor, query["limit"]))
