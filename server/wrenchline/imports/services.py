"""The import steps that the API and the management commands share."""

from dataclasses import dataclass
from functools import partial
from typing import IO

from django.template.defaultfilters import pluralize
from rest_framework.exceptions import ValidationError

from wrenchline.core.errors import RuleViolationError
from wrenchline.core.models import Organisation
from wrenchline.core.transactions import WriteTransaction
from wrenchline.imports.fields import ImportField
from wrenchline.imports.mapping import count_known_headers, suggest_sheet
from wrenchline.imports.models import ImportKind
from wrenchline.imports.objects.importer import ObjectImporter
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.plans.importer import PlanImporter
from wrenchline.imports.reading.files import read_sheets
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.results import ImportResult, build_result

Importer = ObjectImporter | PlanImporter

IMPORTER_CLASSES: dict[str, type[Importer]] = {
    ImportKind.OBJECTS: ObjectImporter,
    ImportKind.PLANS: PlanImporter,
}


class InvalidRowsError(RuleViolationError):
    default_code = "invalid_rows"

    def __init__(self, result: ImportResult) -> None:
        self.result = result
        count = result.invalid_count
        super().__init__(
            f"Nothing was imported, because {count:,} row{pluralize(count, ' is,s are')} invalid. "
            "Correct the file, or choose to skip invalid rows."
        )


@dataclass(frozen=True)
class ParsedImport:
    """A sheet whose cells are parsed. It serves one preview or one commit."""

    sheet: Sheet
    options: ImportOptions
    importer: Importer


def get_import_fields(kind: str) -> list[ImportField]:
    return IMPORTER_CLASSES[kind].fields


def read_import_file(*, kind: str, file: IO[bytes], file_name: str) -> list[Sheet]:
    return read_sheets(file, file_name, partial(count_known_headers, get_import_fields(kind)))


def select_sheet(*, kind: str, sheets: list[Sheet], name: str | None) -> Sheet:
    """Return the sheet called `name`, or the suggested one if `name` is None."""
    if name is None:
        return suggest_sheet(get_import_fields(kind), sheets)
    sheets_by_name = {sheet.name: sheet for sheet in sheets}
    if name not in sheets_by_name:
        raise ValidationError(
            {"sheet": f"Choose one of these sheets: {', '.join(sheets_by_name)}."}
        )
    return sheets_by_name[name]


def parse_import(*, kind: str, sheet: Sheet, options: ImportOptions) -> ParsedImport:
    """Check everything that needs no stored record. Call it before taking the write lock."""
    return ParsedImport(sheet, options, IMPORTER_CLASSES[kind](sheet, options))


def preview_import(organisation: Organisation, parsed_import: ParsedImport) -> ImportResult:
    importer = parsed_import.importer
    details = importer.compare_records(organisation)
    _check_required_columns(parsed_import)
    return build_result(parsed_import.sheet, parsed_import.options.mapping, importer.rows, details)


def check_import(organisation: Organisation, parsed_import: ParsedImport) -> ImportResult:
    """Return the preview, or raise `InvalidRowsError` where a commit would."""
    result = preview_import(organisation, parsed_import)
    if result.invalid_count and not parsed_import.options.skip_invalid_rows:
        raise InvalidRowsError(result)
    return result


def commit_import(write: WriteTransaction, parsed_import: ParsedImport) -> ImportResult:
    result = check_import(write.organisation, parsed_import)
    parsed_import.importer.store_records(write)
    return result


def _check_required_columns(parsed_import: ParsedImport) -> None:
    """Report an unmapped required field once, in place of the same error for every row."""
    messages = {
        field.api_name: f"Choose the column that holds the {field.label.lower()}."
        for field in parsed_import.importer.fields
        if field.name not in parsed_import.options.mapping
        and all(field.name in row.errors for row in parsed_import.importer.rows)
    }
    if messages:
        raise ValidationError({"mapping": messages})
