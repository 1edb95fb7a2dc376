from typing import TYPE_CHECKING, cast

from rest_framework.exceptions import MethodNotAllowed, PermissionDenied
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from wrenchline.core.models import Organisation
from wrenchline.core.roles import Role

if TYPE_CHECKING:
    from rest_framework.views import APIView

    from wrenchline.accounts.models import User


def get_user(request: Request) -> "User":
    """Return the caller of an authenticated `request`."""
    return cast("User", request.user)


def get_organisation(request: Request) -> Organisation:
    organisation = get_user(request).organisation
    if organisation is None:
        raise PermissionDenied("Set up your organisation first.", "organisation_required")
    return organisation


def check_role(user: "User", allowed_roles: frozenset[Role]) -> None:
    if user.role not in allowed_roles:
        raise PermissionDenied("Your role does not allow this.")


class RolePermission(BasePermission):
    """Admits members whose role is in `view.allowed_roles`, and denies everything else.

    The key into `allowed_roles` is a view set's action, or a plain view's lower-case method.
    """

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not request.user.is_authenticated:
            return False
        method = "GET" if request.method == "HEAD" else str(request.method)
        # Every view inherits a handler for OPTIONS, which this API does not serve.
        if method == "OPTIONS" or method not in view.allowed_methods:
            raise MethodNotAllowed(method)
        get_organisation(request)
        action = getattr(view, "action", None) or method.lower()
        check_role(get_user(request), getattr(view, "allowed_roles", {}).get(action, frozenset()))
        return True
