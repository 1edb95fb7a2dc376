from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from wrenchline.accounts.models import User
from wrenchline.core.fields import DocumentField, IdField, TextField
from wrenchline.core.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from wrenchline.core.models import Organisation
from wrenchline.core.permissions import get_user
from wrenchline.core.roles import Role
from wrenchline.core.serializers import ApiSerializer, RecordSerializer

MAX_PASSWORD_LENGTH = 256
MAX_TYPED_CODE_LENGTH = 64
MAX_MENU_ENTRY_COUNT = 50
# These two are files of the time zone database that a phone does not know as zones.
TIME_ZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONE_NAMES:
        raise serializers.ValidationError("Choose a time zone such as Europe/Berlin.")


def validate_unique_menu_ids(entries: list[dict[str, Any]]) -> None:
    if len({entry["id"] for entry in entries}) < len(entries):
        raise serializers.ValidationError("Two menu entries have the same id.")


class AccountEmailField(serializers.EmailField):
    """An address in lower case, the form in which accounts store it."""

    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class MenuEntrySerializer(ApiSerializer):
    id = serializers.CharField(max_length=40)
    hidden = serializers.BooleanField(default=False)


class UserSerializer(RecordSerializer[User]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True, allow_null=True)
    email = serializers.EmailField(read_only=True, allow_null=True)
    menu_config = DocumentField(MenuEntrySerializer(many=True), read_only=True)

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
        read_only_fields = ["active"]

    def to_representation(self, instance: User) -> dict[str, Any]:
        """Redact the row for the caller. Without a request, the row is the recipient's own."""
        request = self.context.get("request")
        viewer = get_user(request) if request else instance
        return redact_user(super().to_representation(instance), viewer)


def redact_user(row: dict[str, Any], viewer: User) -> dict[str, Any]:
    """Blank the e-mail address and menu of a serialized colleague, except for an administrator."""
    if viewer.role == Role.ADMIN or str(row["id"]) == str(viewer.id):
        return row
    return {**row, "email": None, "menuConfig": []}


class ProfileSerializer(ApiSerializer):
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    menu_config = DocumentField(
        serializers.ListSerializer(child=MenuEntrySerializer(), max_length=MAX_MENU_ENTRY_COUNT),
        required=False,
        validators=[validate_unique_menu_ids],
        help_text=f"At most {MAX_MENU_ENTRY_COUNT} entries. An empty list restores the defaults.",
    )


class InvitationSerializer(ApiSerializer):
    id = IdField(required=False)
    email = AccountEmailField()
    display_name = TextField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)
    role = serializers.ChoiceField(Role.choices)


class OrganisationSerializer(RecordSerializer[Organisation]):
    class Meta:
        model = Organisation
        fields = ["id", "version", "name", "time_zone", "created_at"]
        extra_kwargs = {"time_zone": {"validators": [validate_time_zone]}}


class CredentialsSerializer(ApiSerializer):
    email = AccountEmailField()
    password = PasswordField()


class PasswordChangeSerializer(ApiSerializer):
    current_password = PasswordField()
    new_password = PasswordField()


class PasswordResetSerializer(ApiSerializer):
    email = AccountEmailField()


class CodeConfirmationSerializer(CredentialsSerializer):
    code = serializers.CharField(max_length=MAX_TYPED_CODE_LENGTH)
    display_name = TextField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)


class RefreshSerializer(ApiSerializer):
    refresh = serializers.CharField()


class SessionSerializer(ApiSerializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = UserSerializer()
