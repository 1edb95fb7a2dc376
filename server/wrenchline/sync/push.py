"""Applies a phone's queued operations, each in its own transaction."""

import logging
from typing import Any
from uuid import UUID

from django.db import IntegrityError, OperationalError
from rest_framework.exceptions import APIException
from rest_framework.request import Request

from wrenchline.core.errors import ErrorBody, build_error_body
from wrenchline.core.operations import QueuedOperation
from wrenchline.core.permissions import check_role, get_organisation, get_user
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
    stored_results = OperationResult.objects.filter(
        organisation=get_organisation(request), operation_id__in=[body["id"] for body in bodies]
    )
    stored_results_by_id = {result.operation_id: result for result in stored_results}
    results = []
    for body in bodies:
        try:
            results.append(stored_results_by_id.get(body["id"]) or _push_operation(request, body))
        except (APIException, OperationalError):
            # The request or the database is at fault, so this is no attempt of the operation.
            raise
        except Exception:
            logger.exception("Operation failed: type=%r", body.get("type"))
            results.append(_build_failed_result(body["id"]))
            break
    return results


def _push_operation(request: Request, body: dict[str, Any]) -> OperationResult:
    """After a timeout, a retry can overlap the request that it repeats. The first result wins."""
    key = {"organisation": get_organisation(request), "operation_id": body["id"]}
    # This validates the device header, and a fault there must not reject the operation.
    write_context = begin_request_write(request)
    try:
        with write_context as write:
            conflict = _apply_operation(write, request, body)
            return OperationResult.objects.create(
                **key, status=OperationStatus.APPLIED, conflict=conflict
            )
    except IntegrityError:
        if stored_result := OperationResult.objects.filter(**key).first():
            return stored_result
        raise
    except APIException as error:
        error_body = _remove_nul_characters(build_error_body(error))
        rejection = {
            "status": OperationStatus.REJECTED,
            "conflict": error_body["code"] == "order_done",
            "error": error_body,
        }
        result, _ = OperationResult.objects.get_or_create(**key, defaults=rejection)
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
    # Applying the operation replaces the resource's last editor, so this check comes first.
    overwrites_resource = (
        handler in RESOURCE_EDIT_HANDLERS
        and operation.base_version is not None
        and has_resource_conflict(write, operation.record_id, operation.base_version)
    )
    if order_id := handler.apply(write, operation):
        # A device that holds no version of the order has seen no other device's edit.
        return has_conflict(write, order_id, operation.base_version or 0)
    return overwrites_resource


def _remove_nul_characters(error: ErrorBody) -> ErrorBody:
    """A message can quote invalid input, and a jsonb column cannot store U+0000."""
    fields = {
        field_name: [message.replace("\0", "") for message in messages]
        for field_name, messages in error["fields"].items()
    }
    return {"code": error["code"], "message": error["message"].replace("\0", ""), "fields": fields}


def _build_failed_result(operation_id: UUID) -> OperationResult:
    """The result is not stored, so that a retry runs the operation again."""
    error = APIException("The server could not process this entry.", "server_error")
    return OperationResult(
        operation_id=operation_id, status=OperationStatus.FAILED, error=build_error_body(error)
    )
