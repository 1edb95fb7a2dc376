/** Nodes are built once for each objects table, so filtering and expanding need no lookup by id. */
import type { MaintenanceObject } from '../../../shared/api/types';
import { EMPTY_LIST, groupBy, listDepthFirst } from '../../../shared/domain/collections';
import { getObjectSearchText } from '../../../shared/domain/objects';

export interface ObjectNode {
  id: string;
  object: MaintenanceObject;
  parent: ObjectNode | null;
  depth: number;
  searchText: string;
  /** The pre-order index. A subtree occupies `subtreeSize` consecutive indexes from its root's. */
  index: number;
  subtreeSize: number;
}

/** The key null holds the root nodes. */
type ChildrenByParentId = ReadonlyMap<string | null, readonly ObjectNode[]>;

/** The hierarchy under a filter. Only the matches and their ancestors are visible. */
export interface FilteredTree {
  isMatch: (node: ObjectNode) => boolean;
  hasVisibleChildren: (node: ObjectNode) => boolean;
  getVisibleChildren: (parentId: string | null) => ObjectNode[];
}

/** Omits an object that no root leads to, which is the case until a pull delivers its ancestors. */
export function buildNodes(objects: Iterable<MaintenanceObject>): ObjectNode[] {
  const objectsByParentId = groupBy(objects, object => object.parentId);

  function buildChildren(parent: ObjectNode | null): readonly ObjectNode[] {
    const children = objectsByParentId.get(parent?.id ?? null)?.map(object => ({
      id: object.id,
      object,
      parent,
      depth: parent ? parent.depth + 1 : 0,
      searchText: getObjectSearchText(object),
      index: 0,
      subtreeSize: 1,
    }));
    return children ?? EMPTY_LIST;
  }

  const nodes = listDepthFirst(buildChildren(null), buildChildren);
  nodes.forEach((node, index) => {
    node.index = index;
  });
  // In reverse pre-order, every node comes before its parent.
  for (const { parent, subtreeSize } of nodes.reverse()) {
    if (parent) {
      parent.subtreeSize += subtreeSize;
    }
  }
  return nodes;
}

export function isNodeInSubtree(node: ObjectNode, root: ObjectNode): boolean {
  return node.index >= root.index && node.index < root.index + root.subtreeSize;
}

export function buildFilteredTree(
  nodeCount: number,
  childrenByParentId: ChildrenByParentId,
  matches: readonly ObjectNode[],
): FilteredTree {
  const matchFlags = new Uint8Array(nodeCount);
  const ancestorFlags = new Uint8Array(nodeCount);
  matches.forEach(match => {
    matchFlags[match.index] = 1;
    for (let node = match.parent; node && !ancestorFlags[node.index]; node = node.parent) {
      ancestorFlags[node.index] = 1;
    }
  });
  return {
    isMatch: node => matchFlags[node.index] === 1,
    hasVisibleChildren: node => ancestorFlags[node.index] === 1,
    getVisibleChildren: parentId =>
      (childrenByParentId.get(parentId) ?? []).filter(
        ({ index }) => matchFlags[index] || ancestorFlags[index],
      ),
  };
}

/** Returns the visible nodes in depth-first order. It never visits a collapsed subtree. */
export function flattenTree(tree: FilteredTree, isExpanded: (id: string) => boolean): ObjectNode[] {
  return listDepthFirst(tree.getVisibleChildren(null), node =>
    node.subtreeSize > 1 && isExpanded(node.id) ? tree.getVisibleChildren(node.id) : EMPTY_LIST,
  );
}
