from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import (
    CodeConfirmationSerializer,
    CredentialsSerializer,
    PasswordResetSerializer,
    RefreshSerializer,
    SessionSerializer,
)
from wrenchline.accounts.services.passwords import authenticate_user, confirm_code, request_reset
from wrenchline.accounts.tokens import get_refresh_token_user, issue_tokens
from wrenchline.core.serializers import validate_input
from wrenchline.core.views import AnonymousView


def build_session_response(user: User) -> Response:
    return Response(SessionSerializer({**issue_tokens(user), "user": user}).data)


class SignInView(AnonymousView):
    @extend_schema(request=CredentialsSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        credentials = validate_input(CredentialsSerializer, request.data, request)
        return build_session_response(authenticate_user(**credentials))


class RefreshView(AnonymousView):
    @extend_schema(request=RefreshSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(RefreshSerializer, request.data, request)
        return build_session_response(get_refresh_token_user(values["refresh"]))


class ResetRequestView(AnonymousView):
    @extend_schema(request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a reset code. The response is the same for known and unknown addresses."""
        request_reset(**validate_input(PasswordResetSerializer, request.data, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CodeConfirmationView(AnonymousView):
    @extend_schema(request=CodeConfirmationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Sets the password with a reset or invitation code, and ends all earlier sessions."""
        values = validate_input(CodeConfirmationSerializer, request.data, request)
        return build_session_response(confirm_code(**values))
