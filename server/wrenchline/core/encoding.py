"""JSON request and response bodies, through orjson."""

from collections.abc import Iterable, Mapping
from typing import IO, Any

import orjson
from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from wrenchline.core.errors import PayloadTooLargeError


class JsonParser(BaseParser):
    media_type = "application/json"
    max_byte_count: int = settings.DATA_UPLOAD_MAX_MEMORY_SIZE

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(self.max_byte_count + 1)
        if len(body) > self.max_byte_count:
            raise PayloadTooLargeError
        try:
            data = orjson.loads(body)
            # `loads` admits nesting that exceeds Python's recursion limit, and `dumps` does not.
            orjson.dumps(data)
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from error
        except orjson.JSONEncodeError as error:
            raise ParseError("The request body is nested too deeply.") from error
        return data


class JsonRenderer(BaseRenderer):
    """Writes UUIDs, dates and decimals as the serializers do, so a view may return `.values()`."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else orjson.dumps(data, default=str, option=orjson.OPT_UTC_Z)


class JsonNegotiation(DefaultContentNegotiation):
    """Ignores `Accept` and `?format=`, which file downloads use for their own media type."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        return JsonRenderer(), JsonRenderer.media_type
