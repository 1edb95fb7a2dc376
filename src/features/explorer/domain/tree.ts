import type { MaintenanceObject } from '../../../shared/api/types';
import type { ObjectsById } from '../../../shared/domain/objects';

/** The key null holds the root objects. */
export type ChildrenByParentId = ReadonlyMap<string | null, readonly MaintenanceObject[]>;

/** The hierarchy under a filter. Only the matches and their ancestors are visible. */
export interface FilteredTree {
  childrenByParentId: ChildrenByParentId;
  matches: ReadonlySet<MaintenanceObject>;
  /** The objects that have a match among their descendants. */
  ancestorIds: ReadonlySet<string>;
}

export interface TreeNode {
  id: string;
  object: MaintenanceObject;
  depth: number;
  isMatch: boolean;
  hasChildren: boolean;
  isExpanded: boolean;
}

export function collectSubtreeIds(
  childrenByParentId: ChildrenByParentId,
  rootId: string,
): ReadonlySet<string> {
  const ids = new Set([rootId]);
  // A set's iterator also visits the ids that are added during the loop.
  for (const id of ids) {
    childrenByParentId.get(id)?.forEach(child => ids.add(child.id));
  }
  return ids;
}

export function buildFilteredTree(
  objects: ObjectsById,
  childrenByParentId: ChildrenByParentId,
  matches: readonly MaintenanceObject[],
): FilteredTree {
  const ancestorIds = new Set<string>();
  matches.forEach(match => {
    let ancestorId = match.parentId;
    while (ancestorId !== null && !ancestorIds.has(ancestorId)) {
      ancestorIds.add(ancestorId);
      ancestorId = objects.get(ancestorId)?.parentId ?? null;
    }
  });
  return { childrenByParentId, matches: new Set(matches), ancestorIds };
}

export function getVisibleChildren(
  { childrenByParentId, matches, ancestorIds }: FilteredTree,
  parentId: string | null,
): MaintenanceObject[] {
  const children = childrenByParentId.get(parentId) ?? [];
  return children.filter(child => matches.has(child) || ancestorIds.has(child.id));
}

/** Returns the visible nodes in depth-first order. It never visits a collapsed subtree. */
export function flattenTree(
  tree: FilteredTree,
  isNodeExpanded: (id: string) => boolean,
): TreeNode[] {
  const nodes: TreeNode[] = [];
  const stack: TreeNode[] = [];

  function pushChildren(parentId: string | null, depth: number): void {
    for (const object of getVisibleChildren(tree, parentId).reverse()) {
      const { id } = object;
      const hasChildren = tree.ancestorIds.has(id);
      const isExpanded = hasChildren && isNodeExpanded(id);
      stack.push({ id, object, depth, isMatch: tree.matches.has(object), hasChildren, isExpanded });
    }
  }

  pushChildren(null, 0);
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    if (node.isExpanded) {
      pushChildren(node.id, node.depth + 1);
    }
  }
  return nodes;
}
