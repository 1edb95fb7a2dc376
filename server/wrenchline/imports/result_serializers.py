from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from wrenchline.core.serializers import ApiSerializer
from wrenchline.imports.results import ImportResult
from wrenchline.imports.rows import Outcome
from wrenchline.objects.models import ObjectType
from wrenchline.plans.models import WorkKind

MAX_LISTED_ERROR_COUNT = 1000


class ImportRowErrorSerializer(ApiSerializer):
    row_number = serializers.IntegerField(help_text="As a spreadsheet program shows it.")
    column_letter = serializers.CharField(source="column.letter", allow_null=True)
    column_name = serializers.CharField(source="column.name", allow_null=True)
    value = serializers.CharField()
    message = serializers.CharField()


class ImportTreeEntrySerializer(ApiSerializer):
    depth = serializers.IntegerField(help_text="0 for a root.")
    code = serializers.CharField()
    name = serializers.CharField()
    type = serializers.ChoiceField(ObjectType.choices)
    outcome = serializers.ChoiceField(Outcome.choices)
    child_count = serializers.IntegerField(
        help_text="Its children in this import, including those that are not listed."
    )


class ImportPlanEntrySerializer(ApiSerializer):
    object_code = serializers.CharField()
    object_name = serializers.CharField()
    title = serializers.CharField()
    kind = serializers.ChoiceField(WorkKind.choices)
    schedule = serializers.CharField()
    next_due = serializers.DateField()
    outcome = serializers.ChoiceField(Outcome.choices)


class ImportResultSerializer(ApiSerializer):
    """The new, changed, unchanged and invalid counts add up to the sheet's `rowCount`."""

    new_count = serializers.IntegerField()
    changed_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    invalid_count = serializers.IntegerField()
    row_errors = serializers.SerializerMethodField(
        "get_row_errors", help_text=f"The first {MAX_LISTED_ERROR_COUNT}, in row order."
    )
    row_error_count = serializers.SerializerMethodField("get_row_error_count")
    generated_code_count = serializers.IntegerField(help_text="Objects: rows with a blank code.")
    missing_parent_count = serializers.IntegerField(
        help_text="Objects: parents that are neither stored nor in the file."
    )
    created_parent_count = serializers.IntegerField(help_text="Objects: not part of `newCount`.")
    tree = ImportTreeEntrySerializer(many=True, help_text="Objects: part of the tree, depth first.")
    due_order_count = serializers.IntegerField(
        help_text="Plans: the orders that the next `POST /generate` creates from them."
    )
    plans = ImportPlanEntrySerializer(many=True, help_text="Plans: some of them.")

    @extend_schema_field(ImportRowErrorSerializer(many=True))
    def get_row_errors(self, result: ImportResult) -> Any:
        return ImportRowErrorSerializer(result.row_errors[:MAX_LISTED_ERROR_COUNT], many=True).data

    def get_row_error_count(self, result: ImportResult) -> int:
        return len(result.row_errors)


class ImportDateQuestionSerializer(ApiSerializer):
    """One ambiguous value, and the date that it means under each `dateOrder`."""

    row_number = serializers.IntegerField()
    value = serializers.CharField()
    day_first = serializers.DateField()
    month_first = serializers.DateField()


class ImportPreviewSerializer(ApiSerializer):
    """Exactly one of the two properties is not null."""

    date_question = ImportDateQuestionSerializer(allow_null=True)
    result = ImportResultSerializer(allow_null=True)
