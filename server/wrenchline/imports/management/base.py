"""What `import_objects` and `import_plans` share."""

import dataclasses
from abc import ABC, abstractmethod
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import APIException

from wrenchline.accounts.models import User
from wrenchline.core.errors import build_error_body
from wrenchline.core.roles import PLANNING_ROLES
from wrenchline.core.transactions import begin_write
from wrenchline.imports import services
from wrenchline.imports.management.columns import build_mapping, describe_mapping, get_column_flag
from wrenchline.imports.models import ImportKind
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.results import ImportResult, RowError

FLAGS_BY_ERROR_CODE = {"invalid_rows": "--skip-invalid-rows", "date_order_required": "--date-order"}


class ImportCommand(BaseCommand, ABC):
    kind: ImportKind
    # The URL checks would load every view and the PDF renderer, which an import does not use.
    requires_system_checks = []

    @abstractmethod
    def describe_details(self, result: ImportResult) -> str:
        """Return the line of the summary that is particular to `kind`."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, metavar="FILE", help="a CSV or XLSX file")
        parser.add_argument(
            "--user", required=True, metavar="EMAIL", help="the importing planner or administrator"
        )
        parser.add_argument("--dry-run", action="store_true", help="report, and store nothing")
        parser.add_argument("--sheet", metavar="NAME", help="default: the best matching sheet")
        parser.add_argument("--skip-invalid-rows", action="store_true", help="import the others")
        group = parser.add_argument_group(
            "mapping", 'COLUMN is a header, a column letter, or "" to leave the field out.'
        )
        for field in services.get_import_fields(self.kind):
            group.add_argument(get_column_flag(field), metavar="COLUMN", help=field.hint)

    def handle(self, *args: Any, **arguments: Any) -> None:
        try:
            result = self._run_import(arguments)
        except APIException as error:
            if isinstance(error, services.InvalidRowsError):
                self._write_result(error.result)
            raise CommandError(self._describe_refusal(error)) from error
        self._write_result(result)
        self.stdout.write("Dry run: nothing was stored." if arguments["dry_run"] else "Imported.")

    def _run_import(self, arguments: dict[str, Any]) -> ImportResult:
        users = User.objects.filter(active=True, role__in=PLANNING_ROLES)
        user = users.filter(email__iexact=arguments["user"]).first()
        if user is None or user.organisation is None:
            raise CommandError(
                f"--user {arguments['user']} is not an active planner or administrator "
                "of an organisation."
            )
        sheet = self._read_sheet(arguments["file"], arguments["sheet"])
        parsed_import = services.parse_import(
            kind=self.kind, sheet=sheet, options=self._build_options(sheet, arguments)
        )
        if arguments["dry_run"]:
            return services.check_import(user.organisation, parsed_import)
        with begin_write(user.organisation, user.id) as write:
            return services.commit_import(write, parsed_import)

    def _read_sheet(self, path: Path, sheet_name: str | None) -> Sheet:
        try:
            with path.open("rb") as file:
                sheets = services.read_import_file(kind=self.kind, file=file, file_name=path.name)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
        sheet = services.select_sheet(kind=self.kind, sheets=sheets, name=sheet_name)
        if other_names := [other_sheet.name for other_sheet in sheets if other_sheet is not sheet]:
            self.stdout.write(f"Sheet: {sheet.name} (not read: {', '.join(other_names)})")
        return sheet

    def _build_options(self, sheet: Sheet, arguments: dict[str, Any]) -> ImportOptions:
        fields = services.get_import_fields(self.kind)
        mapping = build_mapping(fields, sheet, arguments)
        self.stdout.write(describe_mapping(fields, sheet, mapping))
        option_names = {field.name for field in dataclasses.fields(ImportOptions)}
        options = {name: value for name, value in arguments.items() if name in option_names}
        return ImportOptions(mapping, **options)

    def _write_result(self, result: ImportResult) -> None:
        for row_error in result.row_errors:
            self.stderr.write(_describe_row_error(row_error))
        self.stdout.write(
            f"Rows: {result.new_count} new, {result.changed_count} changed, "
            f"{result.unchanged_count} unchanged, {result.invalid_count} invalid"
        )
        self.stdout.write(self.describe_details(result))

    def _describe_refusal(self, error: APIException) -> str:
        """Return the message of `error`, followed by the options that resolve it."""
        body = build_error_body(error)
        flags = [
            get_column_flag(field)
            for field in services.get_import_fields(self.kind)
            if f"mapping.{field.api_name}" in body["fields"]
        ]
        hint = FLAGS_BY_ERROR_CODE.get(body["code"], ", ".join(flags))
        return f"{body['message']} ({hint})" if hint else body["message"]


def _describe_row_error(error: RowError) -> str:
    if error.column is None:
        return f"Row {error.row_number}: {error.message}"
    return (
        f"Row {error.row_number}, column {error.column.letter} ({error.column.name}), "
        f'value "{error.value}": {error.message}'
    )
