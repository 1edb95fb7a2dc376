"""The caller's own account, which an administrator also has before setting up an organisation."""

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.accounts.serializers import (
    PasswordChangeSerializer,
    ProfileSerializer,
    SessionSerializer,
    UserSerializer,
)
from wrenchline.accounts.services.passwords import change_password
from wrenchline.accounts.services.users import update_own_account
from wrenchline.accounts.views.sessions import build_session_response
from wrenchline.core.permissions import get_user
from wrenchline.core.serializers import validate_input


class ProfileView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        update_own_account(user, **validate_input(ProfileSerializer, request.data, request))
        return Response(UserSerializer(user).data)


class PasswordView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=PasswordChangeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Changes the password, ends all sessions of the caller and returns a new one."""
        user = get_user(request)
        change_password(user, **validate_input(PasswordChangeSerializer, request.data, request))
        return build_session_response(user)
