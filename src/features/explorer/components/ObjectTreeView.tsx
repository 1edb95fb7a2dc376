import type { ReactElement } from 'react';

import { CardSegment, RecordList } from '../../../shared/components';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { useTreeViewModel } from '../viewmodels/useTreeViewModel';
import { AddObjectButton } from './AddObjectButton';
import { ExplorerEmptyState } from './ExplorerEmptyState';
import { TreeRow } from './TreeRow';

export function ObjectTreeView({ selection }: { selection: SelectionViewModel }): ReactElement {
  const { nodes, toggleNode, activeParentId } = useTreeViewModel(selection);
  return (
    <>
      <RecordList
        itemShape="row"
        data={nodes}
        emptyState={<ExplorerEmptyState selection={selection} />}
        renderItem={({ item: node, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === nodes.length - 1}>
            <TreeRow node={node} onToggle={() => toggleNode(node)} />
          </CardSegment>
        )}
      />
      <AddObjectButton parentId={activeParentId} />
    </>
  );
}
