"""Deactivates and reactivates users, revokes invitations, and reassigns orders and plans."""

from typing import Any

from rest_framework.exceptions import ValidationError

from wrenchline.accounts.models import User
from wrenchline.accounts.services.codes import revoke_code
from wrenchline.accounts.services.invitations import check_invitation_pending, send_invitation
from wrenchline.accounts.services.users import check_not_last_admin
from wrenchline.core.transactions import WriteTransaction
from wrenchline.orders.conflicts import save_bulk_edit
from wrenchline.orders.models import UNFINISHED_STATUSES


def deactivate_user(write: WriteTransaction, *, user: User, values: dict[str, Any]) -> None:
    """End the sessions of `user`. Assignments change only if `values` has `reassign_to`."""
    check_not_last_admin(user)
    if "reassign_to" in values:
        _reassign_work(write, user, values["reassign_to"])
    write.update_record(user, active=False, session_version=user.session_version + 1)
    revoke_code(user)


def reactivate_user(write: WriteTransaction, *, user: User) -> None:
    if user.active:
        return
    write.update_record(user, active=True)
    if user.invitation_pending:
        send_invitation(user)


def revoke_invitation(write: WriteTransaction, *, user: User) -> None:
    """Unassign and delete the invited `user`, who stays, deactivated, if history names them."""
    check_invitation_pending(user)
    deactivate_user(write, user=user, values={"reassign_to": None})
    if not user.is_referenced():
        write.delete_record(user)


def _reassign_work(write: WriteTransaction, user: User, new_assignee: User | None) -> None:
    if new_assignee == user:
        raise ValidationError({"reassignToId": "Choose someone else to take over the work."})
    unfinished_orders = user.assigned_orders.filter(status__in=UNFINISHED_STATUSES)
    save_bulk_edit(write, unfinished_orders, assignee=new_assignee)
    write.update_records(user.default_plans.all(), default_assignee=new_assignee)
