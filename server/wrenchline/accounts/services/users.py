from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.db import transaction

from wrenchline.accounts.models import User
from wrenchline.accounts.tokens import SessionEndedError
from wrenchline.core.errors import RuleViolationError
from wrenchline.core.limits import MAX_NAME_LENGTH
from wrenchline.core.roles import Role
from wrenchline.core.transactions import WriteTransaction, begin_write


def derive_display_name(email: str) -> str:
    return email.partition("@")[0][:MAX_NAME_LENGTH]


def create_admin(*, email: str, display_name: str, password: str) -> User:
    """Create an administrator without an organisation, or raise Django's `ValidationError`."""
    user = User(email=email.strip().lower(), display_name=display_name, role=Role.ADMIN)
    validate_password(password, user)
    user.set_password(password)
    # `validate_unique` already reports a duplicate address, in plainer words than the constraint.
    user.full_clean(exclude=["organisation", "menu_config"], validate_constraints=False)
    user.save()
    return user


def update_user(write: WriteTransaction, *, user: User, changes: dict[str, Any]) -> None:
    if changes.get("role", user.role) != user.role:
        check_not_last_admin(user)
    write.update_record(user, **changes)


@transaction.atomic
def update_own_account(user: User, **changes: Any) -> None:
    """Store `changes` and reload `user`, who may be an administrator without an organisation.

    Raises `SessionEndedError` if the sessions of `user` have ended since the row was read.
    """
    if not changes:
        return
    current_row = User.objects.filter(id=user.id, session_version=user.session_version)
    if user.organisation is None:
        row_count = current_row.update(**changes)
    else:
        with begin_write(user.organisation, user.id) as write:
            row_count = write.update_records(current_row, **changes)
    if row_count == 0:
        raise SessionEndedError
    user.refresh_from_db()


def check_not_last_admin(user: User) -> None:
    """An administrator who has not accepted the invitation cannot sign in, so does not count."""
    admins = User.objects.filter(
        organisation=user.organisation_id, role=Role.ADMIN, active=True, invitation_pending=False
    )
    if list(admins) == [user]:
        raise RuleViolationError(
            f"{user.display_name} is the only administrator."
            " Make someone else an administrator first.",
            "last_admin",
        )
