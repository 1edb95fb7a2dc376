"""The organisation's tree as it would be after the import."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from wrenchline.core.models import Organisation
from wrenchline.imports.objects.fields import VALUE_FIELD_NAMES
from wrenchline.imports.rows import Outcome, Row
from wrenchline.imports.text import build_lookup_key
from wrenchline.objects.models import MaintenanceObject


@dataclass(slots=True, eq=False)
class Node:
    """A stored object, a row of the file, or both. With neither, it is a parent to create."""

    code: str
    name: str
    type: str
    id: UUID = field(default_factory=uuid4)
    record: MaintenanceObject | None = None
    row: Row | None = None
    stored_parent: "Node | None" = None
    requested_parent: "Node | None" = None

    @property
    def is_rejected(self) -> bool:
        return self.row is not None and bool(self.row.errors)

    @property
    def parent(self) -> "Node | None":
        if self.requested_parent is None or self.is_rejected:
            return self.stored_parent
        return self.requested_parent

    @property
    def has_new_parent(self) -> bool:
        return self.parent is not self.stored_parent

    @property
    def exists_after_import(self) -> bool:
        return self.record is not None or not self.is_rejected

    @property
    def outcome(self) -> Outcome:
        if self.record is None:
            return Outcome.NEW
        return (self.row and self.row.outcome) or Outcome.UNCHANGED

    def reject_parent(self, message: str) -> None:
        assert self.row is not None, "Only a node with a row requests a parent"
        self.row.add_error("parent" if "parent" in self.row.values else "parent_name", message)


def load_stored_nodes(organisation: Organisation) -> list[Node]:
    queryset = MaintenanceObject.objects.filter(organisation=organisation)
    records = list(queryset.only("code", "parent", *VALUE_FIELD_NAMES).iterator())
    nodes_by_id = {
        record.id: Node(record.code, record.name, record.type, record.id, record)
        for record in records
    }
    for record in records:
        if record.parent_id:
            nodes_by_id[record.id].stored_parent = nodes_by_id[record.parent_id]
    return list(nodes_by_id.values())


def match_rows(rows: list[Row], stored_nodes: list[Node], default_type: str) -> dict[Row, Node]:
    """Attach each row to the stored node that has its code, or to a new node."""
    unmatched_nodes = {build_lookup_key(node.code): node for node in stored_nodes}
    nodes_by_row = {}
    for row in rows:
        code = row.values["code"]
        node = unmatched_nodes.pop(build_lookup_key(code), None) or Node(code, "", default_type)
        node.row = row
        node.name = row.values.get("name", node.name)
        node.type = row.values.get("type", node.type)
        nodes_by_row[row] = node
    return nodes_by_row


def group_by_parent(nodes: Iterable[Node]) -> dict[Node | None, list[Node]]:
    """Map each node to its children, and None to the roots."""
    children_by_parent = defaultdict(list)
    for node in nodes:
        children_by_parent[node.parent].append(node)
    return dict(children_by_parent)
