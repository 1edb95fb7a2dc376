"""The affected work as a workbook, with one row for each order or event."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from wrenchline.documents.templatetags.formats import format_decimal
from wrenchline.documents.workbooks import CellType, WorkbookColumn, write_workbook
from wrenchline.events.models import Event
from wrenchline.orders.models import WorkOrder
from wrenchline.resources.models import Resource

COLUMNS = [
    WorkbookColumn("Last used", CellType.DATETIME),
    WorkbookColumn("Activity"),
    WorkbookColumn("Order number", CellType.NUMBER),
    WorkbookColumn("Description"),
    WorkbookColumn("Status"),
    WorkbookColumn("Object code"),
    WorkbookColumn("Object"),
    WorkbookColumn("Recorded by"),
    WorkbookColumn("Calibration at use"),
    WorkbookColumn("Readings"),
]


def write_affected_work(uses: QuerySet[Resource], time_zone: str) -> bytes:
    """Return the orders and events of `uses` as an XLSX file, most recent use first."""
    uses = uses.select_related("work_order__object", "event__object", "created_by")
    uses_by_parent: dict[UUID, list[Resource]] = defaultdict(list)
    for use in uses.order_by("-recorded_at", "-id"):
        uses_by_parent[use.parent_id].append(use)
    return write_workbook(
        sheet_name="Affected work",
        columns=COLUMNS,
        rows=map(_build_row, uses_by_parent.values()),
        time_zone=time_zone,
    )


def _build_row(uses: list[Resource]) -> list[Any]:
    """`uses` share one parent and are ordered newest first."""
    last_use = uses[0]
    parent = last_use.get_parent()
    readings = [
        f"{use.measurement_name}: {format_decimal(use.measured_value)} {use.unit}".rstrip()
        for use in reversed(uses)
        if use.measured_value is not None
    ]
    return [
        last_use.recorded_at,
        *_build_activity_cells(parent),
        parent.object.code,
        parent.object.name,
        last_use.created_by.display_name,
        last_use.get_tool_calibration_state_display(),
        "; ".join(readings),
    ]


def _build_activity_cells(parent: WorkOrder | Event) -> list[Any]:
    if isinstance(parent, WorkOrder):
        return ["Work order", parent.number, parent.title, parent.get_status_display()]
    status = "Voided" if parent.voided_at else "Recorded"
    return [parent.get_type_display(), None, parent.description, status]
