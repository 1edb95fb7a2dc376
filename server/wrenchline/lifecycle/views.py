"""Actions on users and objects that also change orders, plans or selections."""

from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from wrenchline.accounts.models import User
from wrenchline.accounts.serializers import UserSerializer
from wrenchline.core.idempotency import find_replayed_record
from wrenchline.core.roles import ADMIN_ROLES, PLANNING_ROLES
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import RecordViewSet, begin_request_write
from wrenchline.lifecycle import deletion, duplication, retirement, users
from wrenchline.lifecycle.serializers import (
    DeactivationSerializer,
    DuplicationSerializer,
    RetirementSerializer,
)
from wrenchline.objects.models import MaintenanceObject
from wrenchline.objects.serializers import MaintenanceObjectSerializer
from wrenchline.objects.views import ObjectViewSet


class UserLifecycleViewSet(RecordViewSet[User]):
    queryset = User.objects.all()
    serializer_class = UserSerializer
    allowed_roles = {
        "deactivate_user": ADMIN_ROLES,
        "reactivate_user": ADMIN_ROLES,
        "revoke_invitation": ADMIN_ROLES,
    }

    @extend_schema(request=DeactivationSerializer)
    @action(detail=True, methods=["post"], url_path="deactivate")
    def deactivate_user(self, request: Request, **path: Any) -> Response:
        """Ends every session of the user and prevents sign-in."""
        with begin_request_write(request) as write:
            user = self.get_object()
            values = validate_input(DeactivationSerializer, request.data, request)
            users.deactivate_user(write, user=user, values=values)
        return Response(self.get_serializer(user).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="reactivate")
    def reactivate_user(self, request: Request, **path: Any) -> Response:
        """A user who has not accepted the invitation receives a new one."""
        with begin_request_write(request) as write:
            user = self.get_object()
            users.reactivate_user(write, user=user)
        return Response(self.get_serializer(user).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="revoke-invite")
    def revoke_invitation(self, request: Request, **path: Any) -> Response:
        """Unassigns and deletes an invited user. One who appears in history is deactivated."""
        with begin_request_write(request) as write:
            users.revoke_invitation(write, user=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)


class ObjectLifecycleViewSet(ObjectViewSet):
    allowed_roles = {
        **ObjectViewSet.allowed_roles,
        "destroy": PLANNING_ROLES,
        "retire_object": PLANNING_ROLES,
        "duplicate_object": PLANNING_ROLES,
    }

    def delete_record(self, write: WriteTransaction, record: MaintenanceObject) -> None:
        deletion.delete_object(write, record=record)

    @extend_schema(request=RetirementSerializer)
    @action(detail=True, methods=["post"], url_path="retire")
    def retire_object(self, request: Request, **path: Any) -> Response:
        """`orders` applies to the unfinished orders of every object that the request retires."""
        with begin_request_write(request) as write:
            record = self.get_object()
            values = validate_input(RetirementSerializer, request.data, request)
            retirement.retire_object(write, record=record, **values)
            record.refresh_from_db()
        return Response(self.get_serializer(record).data)

    @extend_schema(
        request=DuplicationSerializer,
        responses={200: MaintenanceObjectSerializer, 201: MaintenanceObjectSerializer},
    )
    @action(detail=True, methods=["post"], url_path="duplicate")
    def duplicate_object(self, request: Request, **path: Any) -> Response:
        """Copies the object and its plans under a new code. A repeated `id` answers 200."""
        with begin_request_write(request) as write:
            source = self.get_object()
            other_objects = self.get_queryset().exclude(id=source.id)
            if duplicate := find_replayed_record(other_objects, request.data):
                return Response(self.get_serializer(duplicate).data)
            values = validate_input(DuplicationSerializer, request.data, request)
            duplicate = duplication.duplicate_object(write, source=source, values=values)
        return Response(self.get_serializer(duplicate).data, status=status.HTTP_201_CREATED)
