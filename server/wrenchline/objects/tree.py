"""Recursive queries over the object tree."""

from collections.abc import Collection
from uuid import UUID

from django.db import connection
from django.db.models.expressions import RawSQL

from wrenchline.objects.models import MaintenanceObject

PATH_SEPARATOR = " › "

_SUBTREE_SQL = """
    WITH RECURSIVE subtree (id, depth) AS (
        SELECT %s::uuid, 1
        UNION ALL
        SELECT child.id, subtree.depth + 1
        FROM objects_maintenanceobject child JOIN subtree ON child.parent_id = subtree.id
    )
"""

_LINEAGE_SQL = """
    WITH RECURSIVE lineage (id, parent_id) AS (
        SELECT id, parent_id FROM objects_maintenanceobject WHERE id = ANY(%s)
        UNION
        SELECT parent.id, parent.parent_id
        FROM objects_maintenanceobject parent JOIN lineage ON parent.id = lineage.parent_id
    )
    SELECT id FROM lineage
"""


def select_subtree_ids(root_id: UUID) -> RawSQL:
    """Return a subquery, for an `__in` lookup, of `root_id` and all its descendants."""
    return RawSQL(f"{_SUBTREE_SQL} SELECT id FROM subtree", [root_id])


def select_lineage_ids(object_ids: Collection[UUID]) -> RawSQL:
    """Return a subquery, for an `__in` lookup, of `object_ids` and all their ancestors."""
    return RawSQL(_LINEAGE_SQL, [list(object_ids)])


def get_subtree_height(root_id: UUID) -> int:
    """Return the number of levels from `root_id` down to its deepest descendant. A leaf has 1."""
    with connection.cursor() as cursor:
        cursor.execute(f"{_SUBTREE_SQL} SELECT max(depth) FROM subtree", [root_id])
        height: int = cursor.fetchone()[0]
    return height


def get_location_paths(object_ids: Collection[UUID]) -> dict[UUID, str]:
    """Map each of `object_ids` to the names of its ancestors, root first. A root maps to ""."""
    lineage = MaintenanceObject.objects.filter(id__in=select_lineage_ids(object_ids))
    nodes = {node["id"]: node for node in lineage.values("id", "parent_id", "name")}
    paths: dict[UUID, str] = {}
    for object_id in object_ids:
        names = []
        parent_id = nodes[object_id]["parent_id"]
        while parent_id is not None:
            names.append(nodes[parent_id]["name"])
            parent_id = nodes[parent_id]["parent_id"]
        paths[object_id] = PATH_SEPARATOR.join(reversed(names))
    return paths
