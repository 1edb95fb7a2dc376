from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.accounts import services
from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import (
    CredentialsSerializer,
    OrganisationSerializer,
    RefreshSerializer,
    SessionSerializer,
)
from wrenchline.accounts.tokens import get_refresh_token_user, issue_tokens
from wrenchline.core.permissions import check_role, get_user
from wrenchline.core.roles import ADMIN_ROLES
from wrenchline.core.serializers import validate_input


def build_session_response(user: User) -> Response:
    return Response(SessionSerializer({**issue_tokens(user), "user": user}).data)


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        """Without this header DRF turns a 401 into a 403."""
        return "Bearer"


class SignInView(AnonymousView):
    @extend_schema(request=CredentialsSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        credentials = validate_input(CredentialsSerializer, request.data, request)
        return build_session_response(services.authenticate_user(**credentials))


class RefreshView(AnonymousView):
    @extend_schema(request=RefreshSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(RefreshSerializer, request.data, request)
        return build_session_response(get_refresh_token_user(values["refresh"]))


class OrganisationView(APIView):
    # `RolePermission` requires an organisation, which the caller of POST does not have yet.
    permission_classes = [IsAuthenticated]

    @extend_schema(request=OrganisationSerializer, responses={201: OrganisationSerializer})
    def post(self, request: Request) -> Response:
        check_role(get_user(request), ADMIN_ROLES)
        values = validate_input(OrganisationSerializer, request.data, request)
        organisation = services.set_up_organisation(admin=get_user(request), values=values)
        return Response(OrganisationSerializer(organisation).data, status=status.HTTP_201_CREATED)
