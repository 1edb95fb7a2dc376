from rest_framework import serializers

from wrenchline.core.serializers import ApiSerializer


class GenerationResultSerializer(ApiSerializer):
    created_count = serializers.IntegerField()
