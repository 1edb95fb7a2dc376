from typing import Any

from rest_framework import serializers

from wrenchline.core.fields import BoundedDateField
from wrenchline.core.serializers import Fields, check_date_order


class LogbookQuerySerializer(serializers.Serializer[Any]):
    def get_fields(self) -> Fields:
        # `from` is a keyword, so it cannot be a class attribute.
        return {
            "from": BoundedDateField(source="start_date", required=False, help_text="Inclusive."),
            "to": BoundedDateField(source="end_date", required=False, help_text="Inclusive."),
            "subtree": serializers.BooleanField(source="includes_subtree", default=False),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        check_date_order(attrs.get("start_date"), attrs.get("end_date"), "to")
        return attrs
