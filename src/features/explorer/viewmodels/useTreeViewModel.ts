import { useMemo, useState } from 'react';

import { useLocalValue } from '../../../shared/hooks/useLocalValue';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import type { LocalValueDefinition } from '../../../shared/store/localValues';
import { type FilteredTree, flattenTree, type ObjectNode } from '../domain/tree';
import { selectFilteredTree } from './explorerSelectors';
import type { SelectionViewModel } from './useSelectionViewModel';

const EXPANDED_IDS: LocalValueDefinition<readonly string[]> = {
  name: 'explorerExpandedIds',
  defaultValue: [],
};

interface TreeViewModel {
  tree: FilteredTree;
  nodes: readonly ObjectNode[];
  isExpanded: (id: string) => boolean;
  toggleNode: (node: ObjectNode) => void;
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

  const isExpanded = useMemo(() => {
    const ids = new Set(toggledIds);
    return (id: string) => (isFiltered ? !ids.has(id) : ids.has(id));
  }, [toggledIds, isFiltered]);
  const nodes = useMemo(() => flattenTree(tree, isExpanded), [tree, isExpanded]);

  function toggleNode({ id, object }: ObjectNode): void {
    setToggledIds(
      toggledIds.includes(id) ? toggledIds.filter(otherId => otherId !== id) : [...toggledIds, id],
    );
    setActiveParentId(isExpanded(id) ? object.parentId : id);
  }

  return {
    tree,
    nodes,
    isExpanded,
    toggleNode,
    activeParentId: useRecord('objects', activeParentId)?.id,
  };
}
