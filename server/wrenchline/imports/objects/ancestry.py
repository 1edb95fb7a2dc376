"""Rejects the rows that would leave an orphan, a cycle or a tree deeper than `MAX_TREE_DEPTH`."""

from wrenchline.core.limits import MAX_TREE_DEPTH
from wrenchline.imports.objects.nodes import Node, group_by_parent

CYCLE_MESSAGE = "This parent would put the object inside itself."
DEPTH_MESSAGE = f"This parent would nest objects more than {MAX_TREE_DEPTH} levels deep."


def check_ancestry(nodes: list[Node]) -> None:
    """A rejected row keeps its stored parent, which can invalidate others, so this repeats."""
    while True:
        _reject_orphans(nodes)
        depths = _compute_depths(nodes)
        if len(depths) < len(nodes):
            unreachable_nodes = [node for node in nodes if node not in depths]
            invalid_nodes, message = _find_cyclic_moves(unreachable_nodes), CYCLE_MESSAGE
        else:
            invalid_nodes, message = _find_too_deep_moves(depths), DEPTH_MESSAGE
        if not invalid_nodes:
            return
        for node in invalid_nodes:
            node.reject_parent(message)


def _reject_orphans(nodes: list[Node]) -> None:
    children_by_parent = group_by_parent(nodes)
    absent_nodes = [node for node in nodes if not node.exists_after_import]
    while absent_nodes:
        parent = absent_nodes.pop()
        assert parent.row is not None, "Only a rejected row leaves a node absent"
        for child in children_by_parent.get(parent, []):
            child.reject_parent(f"The parent in row {parent.row.number} cannot be imported.")
            if not child.exists_after_import:
                absent_nodes.append(child)


def _compute_depths(nodes: list[Node]) -> dict[Node, int]:
    """Return the depth of each node that descends from a root. A root has depth 1."""
    children_by_parent = group_by_parent(nodes)
    depths: dict[Node, int] = {}
    level, depth = children_by_parent.get(None, []), 1
    while level:
        depths.update(dict.fromkeys(level, depth))
        level = [child for node in level for child in children_by_parent.get(node, [])]
        depth += 1
    return depths


def _find_cyclic_moves(unreachable_nodes: list[Node]) -> list[Node]:
    """Return the nodes whose new parent closes a cycle, without those that are only below one."""
    visited_nodes: set[Node] = set()
    cyclic_nodes = []
    for start_node in unreachable_nodes:
        path = []
        node: Node | None = start_node
        while node and node not in visited_nodes:
            visited_nodes.add(node)
            path.append(node)
            node = node.parent
        if node in path:
            cyclic_nodes += path[path.index(node) :]
    return [node for node in cyclic_nodes if node.has_new_parent]


def _find_too_deep_moves(depths: dict[Node, int]) -> list[Node]:
    """For each node just past the limit, return it or its nearest ancestor with a new parent."""
    moved_nodes = []
    for deep_node in (node for node, depth in depths.items() if depth == MAX_TREE_DEPTH + 1):
        node: Node | None = deep_node
        while node and not node.has_new_parent:
            node = node.parent
        if node:
            moved_nodes.append(node)
    return moved_nodes
