from django.core.management.base import CommandParser

from wrenchline.imports.management.base import ImportCommand
from wrenchline.imports.models import ImportKind
from wrenchline.imports.options import DateOrder, ImportOptions
from wrenchline.imports.results import ImportResult
from wrenchline.plans.models import WorkKind


class Command(ImportCommand):
    help = "Creates and updates plans from a CSV or XLSX file. Plans match by object and title."
    kind = ImportKind.PLANS

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--default-kind",
            choices=WorkKind.values,
            default=ImportOptions.default_kind,
            help="the kind of a new plan whose row has none (default: %(default)s)",
        )
        parser.add_argument(
            "--date-order",
            choices=DateOrder.values,
            help="how to read 03/04/2027; required if no date in the column decides it",
        )

    def describe_details(self, result: ImportResult) -> str:
        return f"Orders due at once: {result.due_order_count}"
