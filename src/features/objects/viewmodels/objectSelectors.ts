import { createSelector } from '@reduxjs/toolkit';

import type { MaintenanceObject } from '../../../shared/api/types';
import { sortBy } from '../../../shared/domain/collections';
import { getAncestors, getObjectNameKey } from '../../../shared/domain/objects';
import { formatPath } from '../../../shared/i18n/formatRecords';
import { HISTORY_WINDOW_MS } from '../../../shared/store/persistence/replicaStorage';
import { selectEvents } from '../../../shared/store/selectors/events';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { selectPlans } from '../../../shared/store/selectors/plans';
import type { RootState } from '../../../shared/store/store';
import { buildChangeEntry, buildEventEntry, buildOrderEntry } from '../domain/history';
import { listSubtree } from '../domain/subtree';

const selectObjectId = (_state: RootState, objectId: string): string => objectId;

function createRowsOfObjectSelector<Row extends { objectId: string }>(
  selectTable: (state: RootState) => ReadonlyMap<string, Row>,
): (state: RootState, objectId: string) => Row[] {
  return createSelector([selectTable, selectObjectId], (table, objectId) =>
    [...table.values()].filter(row => row.objectId === objectId),
  );
}

const selectOrdersOfObject = createRowsOfObjectSelector(selectOrders);
const selectEventsOfObject = createRowsOfObjectSelector(selectEvents);
const selectChangesOfObject = createRowsOfObjectSelector(state => state.replica.tables.changes);

/** Active plans first, each group by its next due date. */
export const selectPlansOfObject = createSelector(
  [createRowsOfObjectSelector(selectPlans)],
  plans => sortBy(plans, plan => `${plan.active ? 0 : 1} ${plan.nextDue}`),
);

export const selectChildren = createSelector([selectObjects, selectObjectId], (objects, objectId) =>
  sortBy(
    [...objects.values()].filter(object => object.parentId === objectId),
    getObjectNameKey,
  ),
);

export const selectSubtree = createSelector(
  [selectObjects, (_state: RootState, root: MaintenanceObject) => root],
  (objects, root) => listSubtree(objects.values(), root),
);

/** The object's orders, events and changes in the store, with the queue applied, unsorted. */
export const selectStoredEntries = createSelector(
  [selectOrdersOfObject, selectEventsOfObject, selectChangesOfObject],
  (orders, events, changes) => [
    ...orders.map(buildOrderEntry),
    ...events.map(buildEventEntry),
    ...changes.map(buildChangeEntry),
  ],
);

/** The timestamp from which the replica holds all closed orders, events and changes. */
export const selectWindowStart = (state: RootState): number => state.status.now - HISTORY_WINDOW_MS;

export const selectLocationPath = (state: RootState, object: MaintenanceObject): string =>
  formatPath(getAncestors(selectObjects(state), object));

/** The server's `lastEventAt`, or the time of a later event that is still in the queue. */
export function selectLastEventAt(state: RootState, object: MaintenanceObject): string | undefined {
  const instants = selectEventsOfObject(state, object.id)
    .filter(event => event.voidedAt === null)
    .map(event => event.occurredAt)
    .concat(object.lastEventAt ?? []);
  return sortBy(instants, Date.parse).at(-1);
}
