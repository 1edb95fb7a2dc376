from rest_framework import serializers

from wrenchline.core.serializers import RecordSerializer
from wrenchline.objects.models import MaintenanceObject, ObjectChange

MAX_CANVAS_POSITION = 1_000_000


def validate_canvas_position(position: float) -> None:
    # Unlike `min_value` and `max_value`, this comparison also rejects NaN.
    if not 0 <= position <= MAX_CANVAS_POSITION:
        raise serializers.ValidationError(f"Enter a position from 0 to {MAX_CANVAS_POSITION:,}.")


class MaintenanceObjectSerializer(RecordSerializer[MaintenanceObject]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)

    class Meta:
        model = MaintenanceObject
        fields = [
            "id",
            "version",
            "org_id",
            "parent",
            "code",
            "name",
            "type",
            "status",
            "manufacturer",
            "serial_no",
            "notes",
            "nav_x",
            "nav_y",
            "created_at",
            "updated_at",
            "last_event_at",
            "calibration_result",
            "calibrated_until",
        ]
        extra_kwargs = {
            "nav_x": {"validators": [validate_canvas_position]},
            "nav_y": {"validators": [validate_canvas_position]},
        }


class ObjectChangeSerializer(RecordSerializer[ObjectChange]):
    class Meta:
        model = ObjectChange
        fields = [
            "id",
            "version",
            "object",
            "kind",
            "plan_title",
            "old_value",
            "new_value",
            "changed_by",
            "changed_at",
        ]
