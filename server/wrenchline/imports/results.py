"""What an import does or would do."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date

from wrenchline.imports.mapping import ColumnMapping
from wrenchline.imports.reading.sheets import Column, Sheet, build_excerpt
from wrenchline.imports.rows import Outcome, Row


@dataclass(frozen=True, slots=True)
class RowError:
    row_number: int
    column: Column | None
    value: str
    message: str


@dataclass(frozen=True)
class TreeEntry:
    depth: int
    code: str
    name: str
    type: str
    outcome: Outcome
    child_count: int


@dataclass(frozen=True)
class PlanEntry:
    object_code: str
    object_name: str
    title: str
    kind: str
    schedule: str
    next_due: date
    outcome: Outcome


@dataclass(frozen=True)
class ImportDetails:
    """The parts of a result that only objects, or only plans, have."""

    generated_code_count: int = 0
    created_parent_count: int = 0
    missing_parent_count: int = 0
    tree: list[TreeEntry] = field(default_factory=list)

    due_order_count: int = 0
    plans: list[PlanEntry] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class ImportResult(ImportDetails):
    new_count: int
    changed_count: int
    unchanged_count: int
    invalid_count: int
    row_errors: list[RowError]


def build_result(
    sheet: Sheet, mapping: ColumnMapping, rows: list[Row], details: ImportDetails
) -> ImportResult:
    counts = Counter(row.outcome for row in rows)
    return ImportResult(
        **vars(details),
        new_count=counts[Outcome.NEW],
        changed_count=counts[Outcome.CHANGED],
        unchanged_count=counts[Outcome.UNCHANGED],
        invalid_count=counts[None],
        row_errors=list(_iterate_errors(sheet, mapping, rows)),
    )


def _iterate_errors(sheet: Sheet, mapping: ColumnMapping, rows: list[Row]) -> Iterator[RowError]:
    for row_index, row in enumerate(rows):
        for field_name, message in row.errors.items():
            if field_name in mapping:
                column = sheet.columns[mapping[field_name]]
                value = build_excerpt(sheet.get_cells(row_index)[column.index])
                yield RowError(row.number, column, value, message)
            else:
                yield RowError(row.number, None, "", message)
