import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import { getAncestors } from '../../../shared/domain/objects';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectCanPlan } from '../../../shared/store/selectors/session';
import { layOutTiles, type Tile } from '../domain/tileLayout';
import { selectFilteredTree } from './explorerSelectors';
import { useOpenObject } from './useOpenObject';
import type { SelectionViewModel } from './useSelectionViewModel';
import { type TileMoves, useTileMoves } from './useTileMoves';

export interface NavigatorParams {
  selection: SelectionViewModel;
  /** The object whose children are on the canvas. Null shows the root objects. */
  parentId: string | null;
  onParentChange: (parentId: string | null) => void;
}

export interface NavigatorViewModel extends TileMoves {
  /** The current parent and its ancestors, root first. */
  path: readonly MaintenanceObject[];
  tiles: readonly Tile[];
  canMoveTiles: boolean;
  countChildren: (object: MaintenanceObject) => number;
  changeParent: (parentId: string | null) => void;
  /** Shows the object's children, or its detail screen if it has no visible children. */
  openTile: (tile: Tile) => void;
}

export function useNavigatorViewModel({
  selection,
  parentId,
  onParentChange,
}: NavigatorParams): NavigatorViewModel {
  const openObject = useOpenObject();
  const isFocused = useIsFocused();
  const objects = useAppSelector(selectObjects);
  const tree = useAppSelector(state => selectFilteredTree(state, selection.sort, selection.filter));
  const parent = useRecord('objects', parentId);
  const moves = useTileMoves();
  const tiles = useMemo(
    () =>
      layOutTiles(
        tree.getVisibleChildren(parent?.id ?? null).map(node => node.object),
        moves.unsavedPositions,
      ),
    [tree, parent, moves.unsavedPositions],
  );

  function countChildren(object: MaintenanceObject): number {
    return tree.getVisibleChildren(object.id).length;
  }

  function changeParent(nextParentId: string | null): void {
    moves.setDraftTile(null);
    onParentChange(nextParentId);
  }

  useBackHandler(() => changeParent(parent?.parentId ?? null), isFocused && parent !== undefined);
  useBackHandler(() => moves.setDraftTile(null), isFocused && moves.draftTile !== null);

  return {
    ...moves,
    path: parent ? [...getAncestors(objects, parent), parent] : [],
    tiles,
    canMoveTiles: useAppSelector(selectCanPlan),
    countChildren,
    changeParent,
    openTile: ({ object }) =>
      countChildren(object) > 0 ? changeParent(object.id) : openObject(object),
  };
}
