"""The mapping options of the import commands."""

from typing import Any

from django.core.management.base import CommandError

from wrenchline.imports.fields import ImportField
from wrenchline.imports.mapping import ColumnMapping, suggest_mapping
from wrenchline.imports.reading.sheets import Column, Sheet


def get_column_flag(field: ImportField) -> str:
    return f"--{field.name.replace('_', '-')}-column"


def build_mapping(
    fields: list[ImportField], sheet: Sheet, arguments: dict[str, Any]
) -> ColumnMapping:
    """Apply the column options in `arguments`, and suggest columns for the other fields."""
    mapping: ColumnMapping = {}
    unspecified_fields = []
    for field in fields:
        reference = arguments[f"{field.name}_column"]
        if reference is None:
            unspecified_fields.append(field)
        elif reference:
            mapping[field.name] = _find_column(sheet, field, reference).index
    return {**mapping, **suggest_mapping(unspecified_fields, _get_unmapped_columns(sheet, mapping))}


def describe_mapping(fields: list[ImportField], sheet: Sheet, mapping: ColumnMapping) -> str:
    pairs = [
        f'{field.name}="{sheet.columns[mapping[field.name]].name}"'
        for field in fields
        if field.name in mapping
    ]
    return (
        f"Mapping: {', '.join(pairs) or 'none'}\n"
        f"Ignored columns: {_join_names(_get_unmapped_columns(sheet, mapping)) or 'none'}"
    )


def _find_column(sheet: Sheet, field: ImportField, reference: str) -> Column:
    words = reference.casefold().split()
    matches = [column for column in sheet.columns if column.header.casefold().split() == words]
    matches = matches or [column for column in sheet.columns if column.letter == reference.upper()]
    if len(matches) == 1:
        return matches[0]
    option = f'{get_column_flag(field)} "{reference}"'
    if matches:
        letters = ", ".join(column.letter for column in matches)
        raise CommandError(f"{option} matches the columns {letters}. Pass one of these letters.")
    raise CommandError(f"{option} matches none of the columns {_join_names(sheet.filled_columns)}.")


def _get_unmapped_columns(sheet: Sheet, mapping: ColumnMapping) -> list[Column]:
    return [column for column in sheet.filled_columns if column.index not in mapping.values()]


def _join_names(columns: list[Column]) -> str:
    return ", ".join(f'"{column.name}"' for column in columns)
