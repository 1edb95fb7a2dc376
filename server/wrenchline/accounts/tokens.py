"""Issues and verifies the access and refresh tokens of a session."""

from typing import Any, TypedDict

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from wrenchline.accounts.models import User


class TokenPair(TypedDict):
    access: str
    refresh: str


class SessionEndedError(AuthenticationFailed):
    default_code = "session_ended"
    default_detail = "Your session has ended. Sign in again."


def issue_tokens(user: User) -> TokenPair:
    refresh_token = RefreshToken.for_user(user)
    refresh_token["session_version"] = user.session_version
    return {"access": str(refresh_token.access_token), "refresh": str(refresh_token)}


def get_token_user(token: Token) -> User:
    try:
        return User.objects.select_related("organisation").get(
            id=token["user_id"], session_version=token["session_version"], active=True
        )
    except User.DoesNotExist as error:
        raise SessionEndedError from error


def get_refresh_token_user(encoded_token: str) -> User:
    """A refresh token stays valid after use, so a refresh whose response was lost can repeat."""
    return get_token_user(_decode_token(RefreshToken, encoded_token))


def decode_access_token(encoded_token: str) -> Token:
    return _decode_token(AccessToken, encoded_token)


def _decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        # simplejwt annotates the encoded token as `Token`, but it is a string.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise SessionEndedError from error


class SessionTokenAuthentication(JWTAuthentication):
    def authenticate(self, request: Request) -> tuple[Any, Token] | None:
        try:
            return super().authenticate(request)
        except AuthenticationFailed as error:
            raise SessionEndedError from error

    # The base method is generic over user classes, and this project has one.
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_token_user(validated_token)


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "wrenchline.accounts.tokens.SessionTokenAuthentication"
