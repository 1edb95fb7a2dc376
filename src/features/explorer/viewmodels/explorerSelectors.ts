/** Sorting precedes filtering, so a keystroke in the search field never sorts. */
import { createSelector } from '@reduxjs/toolkit';

import { groupBy, sortBy } from '../../../shared/domain/collections';
import { getNaturalSortKey } from '../../../shared/domain/text';
import { selectObjects } from '../../../shared/store/selectors/objects';
import {
  selectDueOrders,
  selectOverdueOrders,
  selectUnfinishedOrders,
} from '../../../shared/store/selectors/orders';
import { selectPlans } from '../../../shared/store/selectors/plans';
import { selectToday } from '../../../shared/store/selectors/session';
import type { RootState } from '../../../shared/store/store';
import { computeNextDueDates, countOrdersBySubtree } from '../domain/dueWork';
import { filterObjects, type ObjectFilter } from '../domain/filtering';
import { type ObjectSort, parseSort, sortObjects } from '../domain/sorting';
import { buildFilteredTree } from '../domain/tree';

export const selectNextDueDates = createSelector(
  [selectObjects, selectPlans, selectUnfinishedOrders],
  computeNextDueDates,
);

export const selectOverdueCounts = createSelector(
  [selectObjects, selectOverdueOrders],
  countOrdersBySubtree,
);

export const selectDueCounts = createSelector(
  [selectObjects, selectDueOrders],
  countOrdersBySubtree,
);

/** Codes are unique, so they break the ties of every other sort field. */
const selectObjectsByCode = createSelector([selectObjects], objects =>
  sortObjects(objects.values(), 'code'),
);

const selectSortedObjects = createSelector(
  [
    selectObjectsByCode,
    (_state: RootState, sort: ObjectSort) => sort,
    // With any other sort field, a changed order or plan must not invalidate the result.
    (state: RootState, sort: ObjectSort) =>
      parseSort(sort).field === 'nextDue' ? selectNextDueDates(state) : undefined,
  ],
  (objects, sort, nextDueDates) => sortObjects(objects, sort, nextDueDates),
);

const selectChildrenByParentId = createSelector([selectSortedObjects], objects =>
  groupBy(objects, object => object.parentId),
);

export const selectMatchingObjects = createSelector(
  [
    selectSortedObjects,
    (_state: RootState, _sort: ObjectSort, filter: ObjectFilter) => filter,
    selectChildrenByParentId,
    selectNextDueDates,
    selectToday,
  ],
  (objects, filter, childrenByParentId, nextDueDates, today) =>
    filterObjects(objects, filter, { childrenByParentId, nextDueDates, today }),
);

export const selectFilteredTree = createSelector(
  [selectObjects, selectChildrenByParentId, selectMatchingObjects],
  buildFilteredTree,
);

export const selectSavedSelections = createSelector(
  [(state: RootState) => state.replica.tables.selections],
  selections => sortBy(selections.values(), selection => getNaturalSortKey(selection.name)),
);
