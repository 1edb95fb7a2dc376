"""The workbooks that a user downloads and fills in. Their example rows show each column's form."""

from datetime import date

from dateutil.relativedelta import relativedelta

from wrenchline.core.models import Organisation
from wrenchline.documents.workbooks import CellType, WorkbookColumn, write_workbook
from wrenchline.imports.models import ImportKind
from wrenchline.imports.services import get_import_fields

CELL_TYPES = {"start_date": CellType.DATE, "lead_days": CellType.NUMBER}
# These fields exist for other programs' exports.
OMITTED_FIELD_NAMES = ("parent_name", "interval_unit")

ExampleRow = dict[str, object]

OBJECT_EXAMPLES: list[ExampleRow] = [
    {"code": "EXAMPLE-1", "name": "Example site", "type": "Site"},
    {"code": "EXAMPLE-2", "name": "Example hall", "type": "Building", "parent": "EXAMPLE-1"},
    {
        "code": "EXAMPLE-3",
        "name": "Example compressor",
        "type": "Machine",
        "parent": "EXAMPLE-2",
        "status": "Active",
        "serial_no": "00042",
        "notes": "Replace these three rows with your own.",
    },
]


def build_template(organisation: Organisation, kind: ImportKind) -> bytes:
    fields = [field for field in get_import_fields(kind) if field.name not in OMITTED_FIELD_NAMES]
    today = organisation.get_today()
    examples = OBJECT_EXAMPLES if kind == ImportKind.OBJECTS else _build_plan_examples(today)
    return write_workbook(
        sheet_name=str(kind.label),
        columns=[
            WorkbookColumn(field.label, CELL_TYPES.get(field.name, CellType.TEXT))
            for field in fields
        ],
        rows=[[example.get(field.name) for field in fields] for example in examples],
        time_zone=organisation.time_zone,
    )


def _build_plan_examples(today: date) -> list[ExampleRow]:
    shared_values = {"object": "EXAMPLE-3", "start_date": today + relativedelta(months=1, day=1)}
    return [
        {
            **shared_values,
            "title": "Example inspection",
            "kind": "Inspection",
            "interval": "monthly",
            "steps": "Check the oil level; Drain the condensate",
        },
        {
            **shared_values,
            "title": "Example service",
            "kind": "Maintenance",
            "interval": "6 months",
            "lead_days": 14,
            "steps": "Change the oil; Replace the intake filter",
        },
    ]
