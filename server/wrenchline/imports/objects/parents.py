"""Resolves the parent that each row names."""

from collections import defaultdict

from wrenchline.core.limits import MAX_CODE_LENGTH
from wrenchline.imports.objects.nodes import Node
from wrenchline.imports.objects.parsing import PARENT_FIELD_NAMES, generate_code
from wrenchline.imports.options import ImportOptions
from wrenchline.imports.rows import Row
from wrenchline.imports.text import build_lookup_key, find_by_code


class NodeIndex:
    def __init__(self, nodes: list[Node]) -> None:
        self.nodes_by_code: dict[str, Node] = {}
        self.nodes_by_name: dict[str, list[Node]] = defaultdict(list)
        for node in nodes:
            self.add_node(node)

    def add_node(self, node: Node) -> None:
        self.nodes_by_code.setdefault(build_lookup_key(node.code), node)
        self.nodes_by_name[build_lookup_key(node.name)].append(node)

    def find_parents(self, row: Row, child: Node) -> list[Node]:
        """Return the parent of `child`, none if it is missing, or two if its name is ambiguous."""
        code, name = _get_reference(row)
        if code and (parent := find_by_code(self.nodes_by_code, code)):
            return [parent]
        return self._find_by_name(name, child) if code in ("", name) else []

    def _find_by_name(self, name: str, child: Node) -> list[Node]:
        key = build_lookup_key(name)
        if child.stored_parent and build_lookup_key(child.stored_parent.name) == key:
            return [child.stored_parent]
        return [node for node in self.nodes_by_name.get(key, [])[:3] if node is not child][:2]


def resolve_parents(
    nodes: list[Node], nodes_by_row: dict[Row, Node], options: ImportOptions
) -> list[Node]:
    """Set `requested_parent` or add an error. Return one new node for each missing parent."""
    index = NodeIndex(nodes)
    children_by_row = {
        row: node for row, node in nodes_by_row.items() if _has_parent_reference(row)
    }
    missing_parents = []
    # Rows that give a name go first, so that a code alone does not become the parent's name.
    for row in sorted(children_by_row, key=_count_parent_values, reverse=True):
        if not index.find_parents(row, children_by_row[row]):
            missing_parents.append(_build_missing_parent(row, options.parent_type))
            index.add_node(missing_parents[-1])
    for row, child in children_by_row.items():
        _assign_parent(child, index.find_parents(row, child), options)
    return missing_parents


def _count_parent_values(row: Row) -> int:
    return len(row.values.keys() & PARENT_FIELD_NAMES)


def _has_parent_reference(row: Row) -> bool:
    return _count_parent_values(row) > 0 and row.errors.keys().isdisjoint(PARENT_FIELD_NAMES)


def _get_reference(row: Row) -> tuple[str, str]:
    """Return the parent's code and name. A `parent` value alone can be either, so it is both."""
    code = row.values.get("parent", "")
    return code, row.values.get("parent_name", code)


def _build_missing_parent(row: Row, parent_type: str) -> Node:
    code, name = _get_reference(row)
    is_name_only = not code or (code == name and len(code) > MAX_CODE_LENGTH)
    return Node(generate_code({"parent": name}) if is_name_only else code, name, parent_type)


def _assign_parent(child: Node, candidates: list[Node], options: ImportOptions) -> None:
    parent = candidates[0]
    is_missing = parent.record is None and parent.row is None
    if len(candidates) > 1:
        child.reject_parent(
            f"Several objects are named “{parent.name}”, such as {parent.code} and "
            f"{candidates[1].code}. Give the parent's code instead."
        )
    elif is_missing and not options.create_missing_parents:
        child.reject_parent(
            f"The parent “{parent.name}” does not exist. "
            "Correct it, add it to the file, or choose to create missing parents."
        )
    elif is_missing and len(parent.code) > MAX_CODE_LENGTH:
        child.reject_parent(f"A parent's code can have at most {MAX_CODE_LENGTH} characters.")
    else:
        child.requested_parent = parent
