from typing import Any

from django.db import IntegrityError
from rest_framework.exceptions import ValidationError

from wrenchline.accounts.models import CodePurpose, User
from wrenchline.accounts.services.codes import CODE_REQUEST_LIMIT, replace_code
from wrenchline.accounts.services.users import derive_display_name
from wrenchline.accounts.tasks import send_pending_codes
from wrenchline.core.broker import publish_task
from wrenchline.core.errors import RuleViolationError
from wrenchline.core.transactions import WriteTransaction


def invite_user(write: WriteTransaction, *, values: dict[str, Any]) -> User:
    user = User(**values, invitation_pending=True)
    user.display_name = user.display_name or derive_display_name(user.email)
    user.set_unusable_password()
    _check_not_member(write, user.email)
    try:
        write.insert_record(user)
    except IntegrityError as error:
        # Addresses are unique across organisations, which the lock of `write` does not cover.
        raise ValidationError({"email": "This e-mail address already has an account."}) from error
    send_invitation(user)
    return user


def send_invitation(user: User) -> None:
    check_invitation_pending(user)
    if not user.active:
        raise RuleViolationError(f"Reactivate {user.display_name} first.", "user_deactivated")
    CODE_REQUEST_LIMIT.count_attempt(user.email)
    replace_code(user, CodePurpose.INVITATION)
    publish_task(send_pending_codes)


def check_invitation_pending(user: User) -> None:
    if not user.invitation_pending:
        raise RuleViolationError(
            f"{user.display_name} has already accepted the invitation.", "invitation_accepted"
        )


def _check_not_member(write: WriteTransaction, email: str) -> None:
    member = User.objects.filter(organisation=write.organisation, email=email).first()
    if member is None:
        return
    if not member.active:
        message = f"{member.display_name} is deactivated. Reactivate them instead."
    elif member.invitation_pending:
        message = f"{member.display_name} is already invited. Resend the invitation instead."
    else:
        message = f"{member.display_name} already has this e-mail address."
    raise ValidationError({"email": message})
