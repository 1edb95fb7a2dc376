"""Compares object rows with the stored objects, and stores the difference."""

from typing import Any

from wrenchline.core.batches import batch_writes
from wrenchline.core.models import Organisation
from wrenchline.core.transactions import WriteTransaction
from wrenchline.imports.objects.ancestry import check_ancestry
from wrenchline.imports.objects.fields import OBJECT_FIELDS, VALUE_FIELD_NAMES
from wrenchline.imports.objects.nodes import Node, load_stored_nodes, match_rows
from wrenchline.imports.objects.parents import resolve_parents
from wrenchline.imports.objects.parsing import parse_object_rows
from wrenchline.imports.objects.preview import build_tree_preview
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.reading.sheets import Sheet
from wrenchline.imports.results import ImportDetails
from wrenchline.imports.rows import WHOLE_ROW, Outcome, Row
from wrenchline.imports.text import clean_line, clean_text, normalise_keyword
from wrenchline.objects.models import CALIBRATABLE_TYPES, ChangeKind, MaintenanceObject
from wrenchline.objects.services import log_change, update_object
from wrenchline.plans.models import MaintenancePlan

TOTAL_KEYWORDS = {"total", "totals", "grandtotal", "summe", "gesamt"}


class ObjectImporter:
    fields = OBJECT_FIELDS

    def __init__(self, sheet: Sheet, options: ImportOptions) -> None:
        self.options = options
        self.rows, self.generated_code_rows = parse_object_rows(sheet, options)
        self.accepted_nodes: list[Node] = []

    def compare_records(self, organisation: Organisation) -> ImportDetails:
        stored_nodes = load_stored_nodes(organisation)
        nodes_by_row = match_rows(self.rows, stored_nodes, self.options.default_type)
        nodes = stored_nodes + [node for node in nodes_by_row.values() if node.record is None]
        for row, node in nodes_by_row.items():
            _check_values(row, node.record)
        _check_last_row(self.rows[-1], nodes_by_row[self.rows[-1]])
        _check_calibrated_types(organisation, nodes_by_row)
        missing_parents = resolve_parents(nodes, nodes_by_row, self.options)
        check_ancestry(nodes + missing_parents)
        for row, node in nodes_by_row.items():
            _assign_outcome(row, node)

        valid_nodes = [node for node in nodes_by_row.values() if not node.is_rejected]
        used_parents = {node.parent for node in valid_nodes}
        created_parents = [node for node in missing_parents if node in used_parents]
        self.accepted_nodes = valid_nodes + created_parents
        return ImportDetails(
            generated_code_count=sum(not row.errors for row in self.generated_code_rows),
            created_parent_count=len(created_parents),
            missing_parent_count=len(missing_parents),
            tree=build_tree_preview(self.accepted_nodes),
        )

    def store_records(self, write: WriteTransaction) -> None:
        with batch_writes(write) as batched_write:
            for node in self.accepted_nodes:
                if node.record is None:
                    _insert_object(batched_write, node)
                elif node.row and node.outcome == Outcome.CHANGED:
                    _update_object(batched_write, node, node.row, node.record)


def _check_values(row: Row, record: MaintenanceObject | None) -> None:
    if record is None:
        if "name" not in row.values:
            row.add_error("name", "A new object needs a name.")
        return
    # A stored value stays valid, also one that reads like a formula error.
    for field_name in row.errors.keys() & {"code", *VALUE_FIELD_NAMES}:
        if row.values[field_name] == getattr(record, field_name):
            del row.errors[field_name]


def _check_last_row(row: Row, node: Node) -> None:
    if node.record is None and TOTAL_KEYWORDS & set(map(normalise_keyword, (node.code, node.name))):
        row.errors = {WHOLE_ROW: "This looks like a totals row. Remove it, or skip invalid rows."}


def _check_calibrated_types(organisation: Organisation, nodes_by_row: dict[Row, Node]) -> None:
    plans = MaintenancePlan.objects.filter(organisation=organisation, is_calibration=True)
    calibrated_ids = set(plans.values_list("object_id", flat=True))
    for row, node in nodes_by_row.items():
        if node.id in calibrated_ids and node.type not in CALIBRATABLE_TYPES:
            row.add_error("type", "Its calibration plan needs a tool or measuring instrument.")


def _assign_outcome(row: Row, node: Node) -> None:
    if node.record is None:
        row.outcome = None if row.errors else Outcome.NEW
    elif row.errors:
        # The object can still appear as a parent, in the preview and in a logged move.
        node.name, node.type = node.record.name, node.record.type
    elif node.has_new_parent or _find_changes(row, node.record):
        row.outcome = Outcome.CHANGED
    else:
        row.outcome = Outcome.UNCHANGED


def _get_values(row: Row) -> dict[str, Any]:
    return {name: row.values[name] for name in VALUE_FIELD_NAMES if name in row.values}


def _find_changes(row: Row, record: MaintenanceObject) -> dict[str, Any]:
    return {
        name: value
        for name, value in _get_values(row).items()
        if not _is_same_text(value, getattr(record, name))
    }


def _is_same_text(cell_text: str, stored_text: str) -> bool:
    """Cell text is cleaned and stored text may not be, which alone is no change."""
    return cell_text == stored_text or cell_text in (
        clean_text(stored_text),
        clean_line(stored_text),
    )


def _insert_object(write: WriteTransaction, node: Node) -> None:
    values = {"name": node.name, "type": node.type, **(_get_values(node.row) if node.row else {})}
    write.insert_record(
        MaintenanceObject(
            id=node.id,
            code=node.code,
            parent_id=node.parent.id if node.parent else None,
            created_at=write.now,
            updated_at=write.now,
            **values,
        )
    )


def _update_object(
    write: WriteTransaction, node: Node, row: Row, record: MaintenanceObject
) -> None:
    # `update_object` checks a type or parent with queries per object, against the stored tree.
    # `compare_records` has checked them for all rows at once, against the resulting tree.
    changes = _find_changes(row, record)
    if "type" in changes:
        write.update_record(record, type=changes.pop("type"))
    if node.parent and node.has_new_parent:
        log_change(
            write,
            object_id=node.id,
            kind=ChangeKind.MOVE,
            old_value=node.stored_parent.name if node.stored_parent else "",
            new_value=node.parent.name,
        )
        write.update_record(record, parent_id=node.parent.id, nav_x=None, nav_y=None)
    update_object(write, record=record, changes=changes)
