from typing import Any

from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import InvitationSerializer, UserSerializer
from wrenchline.accounts.services import invitations, users
from wrenchline.core.idempotency import find_replayed_record
from wrenchline.core.roles import ADMIN_ROLES, ALL_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet, begin_request_write


class UserViewSet(RecordViewSet[User]):
    queryset = User.objects.order_by(Lower("display_name"), "id")
    serializer_class = UserSerializer
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "partial_update": ADMIN_ROLES,
        "invite_user": ADMIN_ROLES,
        "resend_invitation": ADMIN_ROLES,
    }

    def update_record(self, write: WriteTransaction, record: User, changes: dict[str, Any]) -> None:
        users.update_user(write, user=record, changes=changes)

    @extend_schema(
        request=InvitationSerializer, responses={200: UserSerializer, 201: UserSerializer}
    )
    @action(detail=False, methods=["post"], url_path="invite")
    def invite_user(self, request: Request) -> Response:
        """Creates a user and mails an invitation code. A repeated `id` answers 200."""
        body = request.data
        with begin_request_write(request) as write:
            if user := find_replayed_record(self.get_queryset(), body):
                return Response(self.get_serializer(user).data)
            values = validate_input(InvitationSerializer, body, request)
            user = invitations.invite_user(write, values=values)
        return Response(self.get_serializer(user).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="resend-invite")
    def resend_invitation(self, request: Request, **path: Any) -> Response:
        """Revokes the invitation code and mails a new one."""
        with begin_request_write(request):
            user = self.get_object()
            invitations.send_invitation(user)
        return Response(self.get_serializer(user).data)
