"""The API's one error shape: `{code, message, fields}`. The app shows the messages to users."""

import logging
from collections.abc import Iterator
from typing import Any, TypedDict

from django.core.exceptions import DisallowedHost, RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ParseError, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings

logger = logging.getLogger(__name__)


class ErrorBody(TypedDict):
    code: str
    message: str
    fields: dict[str, list[str]]


class RuleViolationError(APIException):
    """A well-formed request that a business rule refuses. Pass the message and a `code`."""

    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY


class PayloadTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"
    default_detail = "This is too much data for one request."


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The server is busy. Try again in a moment."


class RecordNotFoundError(NotFound):
    default_detail = "This record does not exist or was deleted."


def build_error_body(error: APIException) -> ErrorBody:
    """Describe `error`. A nested field is named by its dotted path, such as `steps.0.text`."""
    if not isinstance(error, ValidationError):
        return {"code": str(error.get_codes()), "message": str(error.detail), "fields": {}}
    fields: dict[str, list[str]] = {}
    for path, message in _flatten_messages(error.detail, ()):
        fields.setdefault(path, []).append(message)
    first_message = next(iter(fields.values()))[0]
    fields.pop("", None)
    return {"code": "invalid", "message": first_message, "fields": fields}


def get_error_status(error: APIException) -> int:
    if isinstance(error, ValidationError | ParseError):
        return status.HTTP_422_UNPROCESSABLE_ENTITY
    return error.status_code


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = RecordNotFoundError()
    elif isinstance(error, RequestDataTooBig):
        error = PayloadTooLargeError()
    elif isinstance(error, OperationalError):
        logger.warning("Database unavailable or lock_timeout exceeded: %s", error)
        error = ServiceUnavailableError()
    if not isinstance(error, APIException):
        return None
    response = Response(build_error_body(error), status=get_error_status(error))
    if auth_header := getattr(error, "auth_header", None):
        response["WWW-Authenticate"] = auth_header
    if retry_seconds := getattr(error, "wait", None):
        response["Retry-After"] = str(retry_seconds)
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    if isinstance(exception, DisallowedHost):
        error = APIException("The server is not set up for this address.", "host_not_allowed")
    else:
        error = APIException("The server could not read this request.", "bad_request")
    return JsonResponse(build_error_body(error), status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(RecordNotFoundError()), status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    error = APIException("Something went wrong on the server.", "server_error")
    return JsonResponse(build_error_body(error), status=500)


def _flatten_messages(detail: object, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, str)
            yield from _flatten_messages(child, path if is_message else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)
