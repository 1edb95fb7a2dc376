"""Selects the part of the resulting tree that a preview shows."""

from collections.abc import Iterator
from itertools import islice

from wrenchline.imports.objects.nodes import Node, group_by_parent
from wrenchline.imports.results import TreeEntry
from wrenchline.imports.rows import Outcome

MAX_ENTRY_COUNT = 40
MAX_CHILD_ENTRY_COUNT = 5


def build_tree_preview(nodes: list[Node]) -> list[TreeEntry]:
    """List some of `nodes` below their ancestors, depth first, new and changed ones first."""
    included_nodes: dict[Node, None] = {}
    for start_node in sorted(nodes, key=lambda node: node.outcome == Outcome.UNCHANGED):
        node: Node | None = start_node
        while node and node not in included_nodes:
            included_nodes[node] = None
            node = node.parent
    children_by_parent = group_by_parent(included_nodes)

    def iterate_entries(siblings: list[Node], depth: int) -> Iterator[TreeEntry]:
        for node in siblings:
            children = children_by_parent.get(node, [])
            yield TreeEntry(depth, node.code, node.name, node.type, node.outcome, len(children))
            yield from iterate_entries(children[:MAX_CHILD_ENTRY_COUNT], depth + 1)

    return list(islice(iterate_entries(children_by_parent.get(None, []), 0), MAX_ENTRY_COUNT))
