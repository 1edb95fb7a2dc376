import type { ReactElement } from 'react';

import { CardSegment, RecordList } from '../../../shared/components';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { useTreeViewModel } from '../viewmodels/useTreeViewModel';
import { AddObjectButton } from './AddObjectButton';
import { TreeRow } from './TreeRow';

export function ObjectTreeView({ selection }: { selection: SelectionViewModel }): ReactElement {
  const { tree, nodes, isExpanded, toggleNode, activeParentId } = useTreeViewModel(selection);
  return (
    <>
      <RecordList
        itemShape="row"
        data={nodes}
        renderItem={({ item: node, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === nodes.length - 1}>
            <TreeRow
              node={node}
              isMatch={tree.isMatch(node)}
              hasChildren={tree.hasVisibleChildren(node)}
              isExpanded={isExpanded(node.id)}
              onToggle={() => toggleNode(node)}
            />
          </CardSegment>
        )}
      />
      <AddObjectButton parentId={activeParentId} />
    </>
  );
}
