"""The upload and the options that the app sends, and the description of the file it receives."""

from rest_framework import serializers

from wrenchline.core.serializers import ApiSerializer
from wrenchline.imports.models import ImportKind
from wrenchline.imports.options import DateOrder, ImportOptions
from wrenchline.objects.models import ObjectType
from wrenchline.plans.models import WorkKind


class ImportKindSerializer(ApiSerializer):
    kind = serializers.ChoiceField(ImportKind.choices)


class ImportFileSerializer(ImportKindSerializer):
    file = serializers.FileField(allow_empty_file=True, help_text="CSV or XLSX, up to 20 MB.")


class ImportColumnSerializer(ApiSerializer):
    index = serializers.IntegerField()
    letter = serializers.CharField()
    name = serializers.CharField(help_text="The header, or “Column C” if it has none.")
    sample_values = serializers.ListField(child=serializers.CharField())


class ImportSheetSerializer(ApiSerializer):
    name = serializers.CharField()
    row_count = serializers.IntegerField()
    columns = ImportColumnSerializer(many=True)
    suggested_mapping = serializers.DictField(child=serializers.IntegerField())


class ImportFieldSerializer(ApiSerializer):
    key = serializers.CharField(source="api_name", help_text="The field's key in a mapping.")
    title = serializers.CharField(source="label")
    hint = serializers.CharField()
    is_required = serializers.BooleanField(help_text="Whether a new record needs a value.")


class ImportUploadSerializer(ImportKindSerializer):
    id = serializers.UUIDField()
    target_fields = ImportFieldSerializer(many=True)
    sheets = ImportSheetSerializer(many=True, help_text="A CSV file has one.")
    suggested_sheet = serializers.CharField()


class ImportOptionsSerializer(ApiSerializer):
    sheet = serializers.CharField(
        allow_null=True,
        default=None,
        trim_whitespace=False,
        help_text="A sheet's name. Defaults to the suggested sheet.",
    )
    mapping = serializers.DictField(
        child=serializers.IntegerField(min_value=0, allow_null=True),
        allow_null=True,
        default=None,
        help_text="A column index for each field key to import. Defaults to the suggestion.",
    )
    skip_invalid_rows = serializers.BooleanField(default=ImportOptions.skip_invalid_rows)
    default_type = serializers.ChoiceField(
        ObjectType.choices,
        default=ImportOptions.default_type,
        help_text="Objects: the type of a new object whose row has none.",
    )
    blank_parent_repeats = serializers.BooleanField(
        default=ImportOptions.blank_parent_repeats,
        help_text="Objects: a row without a parent takes that of the row above.",
    )
    create_missing_parents = serializers.BooleanField(
        default=ImportOptions.create_missing_parents,
        help_text="Objects: create a parent that is neither stored nor in the file.",
    )
    parent_type = serializers.ChoiceField(
        ObjectType.choices,
        default=ImportOptions.parent_type,
        help_text="Objects: the type of a created parent.",
    )
    default_kind = serializers.ChoiceField(
        WorkKind.choices,
        default=ImportOptions.default_kind,
        help_text="Plans: the kind of a new plan whose row has none.",
    )
    date_order = serializers.ChoiceField(
        DateOrder.choices, required=False, help_text="Plans: the answer to `dateQuestion`."
    )
