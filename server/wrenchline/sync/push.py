"""Applies a phone's queued operations, each in its own transaction."""

import logging
from typing import Any
from uuid import UUID

from django.db import OperationalError, transaction
from rest_framework.exceptions import APIException
from rest_framework.request import Request

from wrenchline.core.errors import build_error_body
from wrenchline.core.operations import QueuedOperation
from wrenchline.core.permissions import check_role, get_user
from wrenchline.core.serializers import validate_input
from wrenchline.core.transactions import WriteTransaction
from wrenchline.core.views import begin_request_write
from wrenchline.orders.conflicts import has_conflict
from wrenchline.resources.conflicts import has_resource_conflict
from wrenchline.sync.handlers import HANDLERS_BY_TYPE, RESOURCE_EDIT_HANDLERS
from wrenchline.sync.models import OperationResult, OperationStatus
from wrenchline.sync.push_serializers import OperationSerializer

logger = logging.getLogger(__name__)


def push_operations(request: Request, bodies: list[dict[str, Any]]) -> list[OperationResult]:
    """Apply `bodies` in order. Stop after a `failed` one, since later ones may depend on it."""
    results = []
    for body in bodies:
        try:
            results.append(_push_operation(request, body))
        except (APIException, OperationalError):
            # The request or the database is at fault, so this is no attempt of the operation.
            raise
        except Exception:
            logger.exception("Operation failed: type=%r", body.get("type"))
            results.append(_build_failed_result(body["id"]))
            break
    return results


def _push_operation(request: Request, body: dict[str, Any]) -> OperationResult:
    with begin_request_write(request) as write:
        key = {"organisation": write.organisation, "operation_id": body["id"]}
        if stored_result := OperationResult.objects.filter(**key).first():
            return stored_result
        result = OperationResult(**key, status=OperationStatus.APPLIED)
        try:
            with transaction.atomic():
                result.conflict = _apply_operation(write, request, body)
        except APIException as error:
            result.status = OperationStatus.REJECTED
            result.error = build_error_body(error)
            result.conflict = result.error["code"] == "order_done"
        result.save()
    return result


def _apply_operation(write: WriteTransaction, request: Request, body: dict[str, Any]) -> bool:
    """Return whether the operation conflicts with another device's edit."""
    values = validate_input(OperationSerializer, body, request)
    handler = HANDLERS_BY_TYPE[values["type"]]
    check_role(get_user(request), handler.allowed_roles)
    operation = QueuedOperation(
        request=request,
        record_id=values["record_id"],
        payload=values["payload"],
        base_version=values["base_version"],
        recorded_at=values.get("recorded_at", write.now),
    )
    if operation.base_version is None:
        handler.apply(write, operation)
        return False
    # Applying the operation replaces the resource's last editor, so this check comes first.
    overwrites_resource = handler in RESOURCE_EDIT_HANDLERS and has_resource_conflict(
        write, operation.record_id, operation.base_version
    )
    if order_id := handler.apply(write, operation):
        return has_conflict(write, order_id, operation.base_version)
    return overwrites_resource


def _build_failed_result(operation_id: UUID) -> OperationResult:
    """The result is not stored, so that a retry runs the operation again."""
    error = APIException("The server could not process this entry.", "server_error")
    return OperationResult(
        operation_id=operation_id, status=OperationStatus.FAILED, error=build_error_body(error)
    )
