"""Signs in with, changes and resets a password.

Each limit counts by e-mail address, known or not, so that a 429 reveals no account. An attempt
is counted before it is verified, so that concurrent guesses cannot exceed the limit.
"""

from datetime import timedelta
from typing import Any

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from wrenchline.accounts.code_generation import find_code_owner
from wrenchline.accounts.models import CodePurpose, User
from wrenchline.accounts.services.codes import CODE_REQUEST_LIMIT, replace_code, revoke_code
from wrenchline.accounts.services.users import update_own_account
from wrenchline.accounts.tasks import send_pending_codes
from wrenchline.accounts.tokens import SessionEndedError
from wrenchline.core.broker import publish_task
from wrenchline.core.throttling import RateLimit

SIGN_IN_LIMIT = RateLimit("sign-in", max_count=10, window=timedelta(minutes=15))
PASSWORD_CHANGE_LIMIT = RateLimit("password-change", max_count=10, window=timedelta(minutes=15))
CONFIRMATION_LIMIT = RateLimit("code-confirmation", max_count=10, window=timedelta(hours=1))

INVALID_CODE_MESSAGE = "This code is incorrect or has expired."


def authenticate_user(*, email: str, password: str) -> User:
    SIGN_IN_LIMIT.count_attempt(email)
    user = authenticate(email=email, password=password)
    if user is None or not user.active:
        raise AuthenticationFailed("E-mail or password incorrect", "invalid_credentials")
    SIGN_IN_LIMIT.clear_attempts(email)
    return user


def change_password(user: User, *, current_password: str, new_password: str) -> None:
    PASSWORD_CHANGE_LIMIT.count_attempt(user.email)
    if not user.check_password(current_password):
        raise ValidationError({"currentPassword": "This is not your current password."})
    PASSWORD_CHANGE_LIMIT.clear_attempts(user.email)
    _check_password_strength(user, new_password, field_name="newPassword")
    _replace_password(user, new_password)


def request_reset(*, email: str) -> None:
    """Mail a reset code to `email`, or a new invitation if its user has no password yet."""
    CODE_REQUEST_LIMIT.count_attempt(email)
    if user := User.objects.filter(email=email, active=True).first():
        replace_code(user, CodePurpose.INVITATION if user.invitation_pending else CodePurpose.RESET)
    # Also for an unknown address, so that the broker's latency does not reveal a known one.
    publish_task(send_pending_codes)


def confirm_code(*, email: str, code: str, password: str, display_name: str = "") -> User:
    """Set the password of the user to whom the invitation or reset `code` was sent."""
    CONFIRMATION_LIMIT.count_attempt(email)
    user = find_code_owner(email=email, code=code)
    if user is None:
        raise ValidationError({"code": INVALID_CODE_MESSAGE})
    CONFIRMATION_LIMIT.clear_attempts(email)
    user.display_name = display_name or user.display_name
    _check_password_strength(user, password, field_name="password")
    try:
        _replace_password(user, password, display_name=user.display_name, invitation_pending=False)
    except SessionEndedError as error:
        # A concurrent request used the code or deactivated the user.
        raise ValidationError({"code": INVALID_CODE_MESSAGE}) from error
    SIGN_IN_LIMIT.clear_attempts(email)
    return user


def _check_password_strength(user: User, password: str, *, field_name: str) -> None:
    try:
        validate_password(password, user)
    except DjangoValidationError as error:
        raise ValidationError({field_name: error.messages}) from error


def _replace_password(user: User, password: str, **other_changes: Any) -> None:
    """Store `password`, end every session of `user` and revoke their code."""
    password_hash = make_password(password)
    with transaction.atomic():
        update_own_account(
            user, password=password_hash, session_version=user.session_version + 1, **other_changes
        )
        revoke_code(user)
