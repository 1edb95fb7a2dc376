from rest_framework import serializers

from wrenchline.codes.models import Code
from wrenchline.core.serializers import ApiSerializer, RecordSerializer


class CodeSerializer(RecordSerializer[Code]):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)

    class Meta:
        model = Code
        fields = ["id", "version", "org_id", "list", "code", "text", "active"]


class StarterCodesSerializer(ApiSerializer):
    results = CodeSerializer(many=True, help_text="The codes that this call added.")
