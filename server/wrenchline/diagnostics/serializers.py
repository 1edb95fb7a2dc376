"""The patterns admit names from source code and version numbers, and no free text."""

from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from wrenchline.core.fields import DocumentField, TextField
from wrenchline.core.serializers import ApiSerializer
from wrenchline.diagnostics.health import ServiceStatus
from wrenchline.diagnostics.models import MAX_IDENTIFIER_LENGTH, MAX_VERSION_LENGTH

MAX_FRAME_COUNT = 50
MAX_SOURCE_POSITION = 2**31 - 1

IDENTIFIER_PATTERN = r"^[A-Za-z_$][A-Za-z0-9_$]*$"
FUNCTION_NAME_PATTERN = r"^([A-Z][A-Za-z0-9_$]*\.)?[A-Za-z_$<?][A-Za-z0-9_$>]*$"
FILE_NAME_PATTERN = r"^(native|[A-Za-z0-9_.-]+\.(bundle|jsbundle|[jt]sx?))$"
APP_VERSION_PATTERN = r"^[0-9]{1,4}(\.[0-9]{1,4}){0,2}(-(alpha|beta|rc)\.[0-9]{1,4})?$"
OS_VERSION_PATTERN = r"^([A-Za-z]{1,7} )?[0-9]{1,4}(\.[0-9]{1,4}){0,2}$"

# A uuid or an IPv4 address can be spelt as an identifier or a file name.
reject_embedded_id = RegexValidator(
    r"[0-9A-Fa-f]{12}|[0-9]+([._-][0-9]+){3}",
    "This value must not contain a uuid or an IP address.",
    inverse_match=True,
)


class PatternField(TextField):
    def __init__(
        self, pattern: str, max_length: int = MAX_IDENTIFIER_LENGTH, **kwargs: Any
    ) -> None:
        super().__init__(max_length=max_length, **kwargs)
        self.validators.append(RegexValidator(pattern, f"This value must match {pattern}."))

    def run_validators(self, value: str) -> None:
        super().run_validators(value)
        # In `validators`, this would replace `pattern` in the OpenAPI file.
        reject_embedded_id(value)


class SourcePositionField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(min_value=0, max_value=MAX_SOURCE_POSITION, allow_null=True)


class StackFrameSerializer(ApiSerializer):
    function_name = PatternField(FUNCTION_NAME_PATTERN, allow_blank=True)
    file_name = PatternField(FILE_NAME_PATTERN, allow_blank=True)
    line = SourcePositionField()
    column = SourcePositionField()


class ErrorReportSerializer(ApiSerializer):
    error_class = PatternField(IDENTIFIER_PATTERN)
    frames = DocumentField(
        serializers.ListSerializer(child=StackFrameSerializer(), max_length=MAX_FRAME_COUNT),
        help_text=f"At most {MAX_FRAME_COUNT} frames, innermost first.",
    )
    screen_name = PatternField(IDENTIFIER_PATTERN, allow_blank=True)
    app_version = PatternField(APP_VERSION_PATTERN, MAX_VERSION_LENGTH)
    os_version = PatternField(OS_VERSION_PATTERN, MAX_VERSION_LENGTH)


class HealthSerializer(ApiSerializer):
    database = serializers.ChoiceField(ServiceStatus.choices)
    redis = serializers.ChoiceField(ServiceStatus.choices)
    last_generation_at = serializers.DateTimeField(
        allow_null=True, help_text="When the hourly generation job last finished."
    )
