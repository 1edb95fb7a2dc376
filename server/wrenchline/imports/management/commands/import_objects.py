from django.core.management.base import CommandParser

from wrenchline.imports.management.base import ImportCommand
from wrenchline.imports.models import ImportKind
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.results import ImportResult
from wrenchline.objects.models import ObjectType


class Command(ImportCommand):
    help = "Creates and updates objects from a CSV or XLSX file. Objects match by code."
    kind = ImportKind.OBJECTS

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--default-type",
            choices=ObjectType.values,
            default=ImportOptions.default_type,
            help="the type of a new object whose row has none (default: %(default)s)",
        )
        parser.add_argument(
            "--blank-parent-repeats",
            action="store_true",
            help="a row without a parent takes that of the row above",
        )
        parser.add_argument(
            "--create-missing-parents",
            action="store_true",
            help="create a parent that is neither stored nor in the file",
        )
        parser.add_argument(
            "--parent-type",
            choices=ObjectType.values,
            default=ImportOptions.parent_type,
            help="the type of a created parent (default: %(default)s)",
        )

    def describe_details(self, result: ImportResult) -> str:
        return (
            f"Generated codes: {result.generated_code_count}, "
            f"created parents: {result.created_parent_count}"
        )
