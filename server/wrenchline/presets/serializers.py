from django.core.validators import EmailValidator
from rest_framework import serializers

from wrenchline.core.limits import MAX_EMAIL_LENGTH
from wrenchline.core.serializers import RecordSerializer
from wrenchline.presets.models import PrinterPreset, RecipientGroup

MAX_ADDRESS_COUNT = 50


class RecipientGroupSerializer(RecordSerializer[RecipientGroup]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)
    emails = serializers.ListField(
        child=serializers.CharField(
            max_length=MAX_EMAIL_LENGTH,
            validators=[EmailValidator("“%(value)s” is not a valid e-mail address.")],
        ),
        min_length=1,
        max_length=MAX_ADDRESS_COUNT,
        error_messages={
            "min_length": "Add at least one e-mail address.",
            "max_length": "A group can have at most {max_length} addresses.",
        },
    )

    class Meta:
        model = RecipientGroup
        fields = ["id", "version", "org_id", "name", "emails"]

    def validate_emails(self, addresses: list[str]) -> list[str]:
        """Keep the first of the `addresses` that differ in letter case at most."""
        unique_addresses: dict[str, str] = {}
        for address in addresses:
            unique_addresses.setdefault(address.lower(), address)
        return list(unique_addresses.values())


class PrinterPresetSerializer(RecordSerializer[PrinterPreset]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)

    class Meta:
        model = PrinterPreset
        fields = ["id", "version", "org_id", "name", "description"]
