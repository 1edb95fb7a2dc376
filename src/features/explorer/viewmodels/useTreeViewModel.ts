import { useMemo, useState } from 'react';

import { useLocalValue } from '../../../shared/hooks/useLocalValue';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import type { LocalValueDefinition } from '../../../shared/store/localValues';
import { flattenTree, type TreeNode } from '../domain/tree';
import { selectFilteredTree } from './explorerSelectors';
import type { SelectionViewModel } from './useSelectionViewModel';

const EXPANDED_IDS: LocalValueDefinition<readonly string[]> = {
  name: 'explorerExpandedIds',
  defaultValue: [],
};

interface TreeViewModel {
  nodes: readonly TreeNode[];
  toggleNode: (node: TreeNode) => void;
  /** The node that was expanded last, or the parent of the one that was collapsed last. */
  activeParentId: string | undefined;
}

/** A filtered tree starts fully expanded, and its toggles leave the persisted expansion unchanged. */
export function useTreeViewModel({ sort, filter, isFiltered }: SelectionViewModel): TreeViewModel {
  const tree = useAppSelector(state => selectFilteredTree(state, sort, filter));
  const expandedIdsState = useLocalValue(EXPANDED_IDS);
  const collapsedIdsState = useState<readonly string[]>([]);
  const [toggledIds, setToggledIds] = isFiltered ? collapsedIdsState : expandedIdsState;
  const [activeParentId, setActiveParentId] = useState(filter.locationId);

  const nodes = useMemo(() => {
    const ids = new Set(toggledIds);
    return flattenTree(tree, id => (isFiltered ? !ids.has(id) : ids.has(id)));
  }, [tree, toggledIds, isFiltered]);

  function toggleNode({ id, object, isExpanded }: TreeNode): void {
    setToggledIds(
      toggledIds.includes(id) ? toggledIds.filter(otherId => otherId !== id) : [...toggledIds, id],
    );
    setActiveParentId(isExpanded ? object.parentId : id);
  }

  return { nodes, toggleNode, activeParentId: useRecord('objects', activeParentId)?.id };
}
