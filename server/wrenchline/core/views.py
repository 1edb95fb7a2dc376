"""Base views: one for anonymous callers, one that scopes records to the caller's organisation."""

from collections.abc import Mapping
from contextlib import AbstractContextManager
from datetime import timedelta
from typing import Any

from django.db.models import QuerySet
from rest_framework import status, viewsets
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from wrenchline.core.fields import IdField
from wrenchline.core.idempotency import find_replayed_record
from wrenchline.core.models import RecordT
from wrenchline.core.permissions import get_organisation, get_user
from wrenchline.core.roles import Role
from wrenchline.core.throttling import RateLimit
from wrenchline.core.transactions import WriteTransaction, begin_write


def begin_request_write(request: Request) -> AbstractContextManager[WriteTransaction]:
    """Begin a write for the caller, on the device that the optional `X-Device-Id` header names."""
    device_id = IdField(allow_null=True).run_validation(request.headers.get("X-Device-Id"))
    return begin_write(get_organisation(request), get_user(request).id, device_id)


class AnonymousView(APIView):
    """An endpoint that takes no token. `client_limit` applies to each IP address and path."""

    authentication_classes = []
    permission_classes = [AllowAny]
    # Generous, because all phones of a plant share one IP address.
    client_limit = RateLimit("anonymous", max_count=600, window=timedelta(minutes=1))

    def check_throttles(self, request: Request) -> None:
        self.client_limit.count_attempt(f"{request.path} {request.META.get('REMOTE_ADDR')}")

    def get_authenticate_header(self, request: Request) -> str:
        """Without this header DRF turns a 401 into a 403."""
        return "Bearer"


class RecordViewSet(viewsets.ReadOnlyModelViewSet[RecordT]):
    """A REST resource. `RecordRouter` routes only the actions that `allowed_roles` names.

    Override `create_record`, `update_record` or `delete_record` to call a service.
    """

    allowed_roles: Mapping[str, frozenset[Role]]
    lookup_field = "id"
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[RecordT]:
        queryset = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return queryset.none()
        return queryset.filter(organisation=get_organisation(self.request))

    def create(self, request: Request, **path: Any) -> Response:
        body = request.data
        with begin_request_write(request) as write:
            if record := find_replayed_record(self.get_queryset(), body):
                return Response(self.get_serializer(record).data)
            serializer = self.get_serializer(data=body)
            serializer.is_valid(raise_exception=True)
            serializer.instance = self.create_record(write, serializer.validated_data)
        return Response(serializer.data, status=status.HTTP_201_CREATED)

    def partial_update(self, request: Request, **path: Any) -> Response:
        body = request.data
        with begin_request_write(request) as write:
            record = self.get_object()
            serializer = self.get_serializer(record, data=body, partial=True)
            serializer.is_valid(raise_exception=True)
            self.update_record(write, record, serializer.validated_data)
        return Response(serializer.data)

    def destroy(self, request: Request, **path: Any) -> Response:
        with begin_request_write(request) as write:
            self.delete_record(write, self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    def create_record(self, write: WriteTransaction, values: dict[str, Any]) -> RecordT:
        record = self.get_queryset().model(**values)
        write.insert_record(record)
        return record

    def update_record(
        self, write: WriteTransaction, record: RecordT, changes: dict[str, Any]
    ) -> None:
        write.update_record(record, **changes)

    def delete_record(self, write: WriteTransaction, record: RecordT) -> None:
        write.delete_record(record)
