from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from wrenchline.accounts.models import User
from wrenchline.core.fields import DocumentField
from wrenchline.core.models import Organisation
from wrenchline.core.roles import Role
from wrenchline.core.serializers import ApiSerializer, RecordSerializer

MAX_PASSWORD_LENGTH = 256
TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONE_NAMES:
        raise serializers.ValidationError("Choose a time zone such as Europe/Berlin.")


class MenuEntrySerializer(ApiSerializer):
    id = serializers.CharField(max_length=40)
    hidden = serializers.BooleanField(default=False)


class UserSerializer(RecordSerializer[User]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True, allow_null=True)
    email = serializers.EmailField(read_only=True, allow_null=True)
    menu_config = DocumentField(MenuEntrySerializer(many=True), required=False)

    class Meta:
        model = User
        fields = [
            "id",
            "version",
            "org_id",
            "email",
            "display_name",
            "role",
            "active",
            "invitation_pending",
            "menu_config",
        ]


def redact_user(row: dict[str, Any], viewer: User) -> dict[str, Any]:
    """Blank the e-mail address and menu of a serialized colleague, except for an administrator."""
    if viewer.role == Role.ADMIN or str(row["id"]) == str(viewer.id):
        return row
    return {**row, "email": None, "menuConfig": []}


class OrganisationSerializer(RecordSerializer[Organisation]):
    class Meta:
        model = Organisation
        fields = ["id", "version", "name", "time_zone", "created_at"]
        extra_kwargs = {"time_zone": {"validators": [validate_time_zone]}}


class CredentialsSerializer(ApiSerializer):
    email = serializers.EmailField(max_length=254)
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class RefreshSerializer(ApiSerializer):
    refresh = serializers.CharField()


class SessionSerializer(ApiSerializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = UserSerializer()
