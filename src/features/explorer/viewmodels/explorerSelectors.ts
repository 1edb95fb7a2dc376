/** Sorting precedes filtering, so a keystroke in the search field never sorts. */
import { createSelector } from '@reduxjs/toolkit';

import { groupBy, sortBy } from '../../../shared/domain/collections';
import { getNaturalSortKey } from '../../../shared/domain/text';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectDueOrders, selectOverdueOrders } from '../../../shared/store/selectors/orders';
import { selectNextDueDates } from '../../../shared/store/selectors/plans';
import { selectToday } from '../../../shared/store/selectors/session';
import type { RootState } from '../../../shared/store/store';
import { countOrdersBySubtree } from '../domain/dueWork';
import { filterNodes, type ObjectFilter } from '../domain/filtering';
import { buildSortGroups, flattenSortGroups, type ObjectSort, parseSort } from '../domain/sorting';
import { buildFilteredTree, buildNodes } from '../domain/tree';

export const selectObjectCount = (state: RootState): number => selectObjects(state).size;

export const selectOverdueCounts = createSelector(
  [selectObjects, selectOverdueOrders],
  countOrdersBySubtree,
);

export const selectDueCounts = createSelector(
  [selectObjects, selectDueOrders],
  countOrdersBySubtree,
);

const selectCodeGroups = createSelector([selectObjects], objects =>
  buildSortGroups(buildNodes(objects.values()), 'code'),
);

/** Codes are unique, so they break the ties of every other sort field. */
const selectNodesByCode = createSelector([selectCodeGroups], groups =>
  flattenSortGroups(groups, 'ascending'),
);

const selectSortGroups = createSelector(
  [
    selectCodeGroups,
    selectNodesByCode,
    (_state: RootState, sort: ObjectSort) => parseSort(sort).field,
    // With any other sort field, a changed order or plan must not invalidate the result.
    (state: RootState, sort: ObjectSort) =>
      parseSort(sort).field === 'nextDue' ? selectNextDueDates(state) : undefined,
  ],
  (codeGroups, nodes, field, nextDueDates) =>
    field === 'code' ? codeGroups : buildSortGroups(nodes, field, nextDueDates),
);

const selectSortedNodes = createSelector(
  [selectSortGroups, (_state: RootState, sort: ObjectSort) => parseSort(sort).direction],
  flattenSortGroups,
);

const selectChildrenByParentId = createSelector([selectSortedNodes], nodes =>
  groupBy(nodes, node => node.object.parentId),
);

export const selectMatchingNodes = createSelector(
  [
    selectSortedNodes,
    (_state: RootState, _sort: ObjectSort, filter: ObjectFilter) => filter,
    selectNextDueDates,
    selectToday,
  ],
  filterNodes,
);

export const selectFilteredTree = createSelector(
  [selectObjectCount, selectChildrenByParentId, selectMatchingNodes],
  buildFilteredTree,
);

export const selectSavedSelections = createSelector(
  [(state: RootState) => state.replica.tables.selections],
  selections => sortBy(selections.values(), selection => getNaturalSortKey(selection.name)),
);
