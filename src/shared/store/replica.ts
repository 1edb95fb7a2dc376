/** The records that the server has confirmed. The reducer avoids Immer, which is slow on large tables. */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ChangePage, Organisation } from '../api/types';
import {
  applyRecordChanges,
  EMPTY_TABLES,
  type RecordChanges,
  TABLE_NAMES,
  type Tables,
} from './tables';

export interface ReplicaState {
  tables: Tables;
  organisation: Organisation | null;
  cursor: string;
  /** Null once the first sync has delivered its last page. */
  firstSync: { receivedCount: number; totalCount: number } | null;
  lastSyncedAt: string | null;
}

export const EMPTY_REPLICA: ReplicaState = {
  tables: EMPTY_TABLES,
  organisation: null,
  cursor: '',
  firstSync: { receivedCount: 0, totalCount: 0 },
  lastSyncedAt: null,
};

export const pageReceived = createAction<{ page: ChangePage; receivedAt: string }>(
  'replica/pageReceived',
);

/** Shows the result of a REST request at once. The next pull makes it permanent. */
export const recordsChanged = createAction<RecordChanges>('replica/recordsChanged');

/** Like `recordsChanged`, for the organisation. */
export const organisationChanged = createAction<Organisation>('replica/organisationChanged');

export function replicaReducer(state = EMPTY_REPLICA, action: UnknownAction): ReplicaState {
  if (pageReceived.match(action)) {
    const { page, receivedAt } = action.payload;
    return applyPage(page.reset ? EMPTY_REPLICA : state, page, receivedAt);
  }
  if (recordsChanged.match(action)) {
    return { ...state, tables: applyRecordChanges(state.tables, action.payload) };
  }
  if (organisationChanged.match(action)) {
    return { ...state, organisation: getNewerOrganisation(state.organisation, action.payload) };
  }
  return state;
}

function getNewerOrganisation(
  stored: Organisation | null,
  received: Organisation | null,
): Organisation | null {
  return (received?.version ?? -1) > (stored?.version ?? -1) ? received : stored;
}

function applyPage(state: ReplicaState, page: ChangePage, receivedAt: string): ReplicaState {
  const rowCount = TABLE_NAMES.reduce((count, name) => count + page.records[name].length, 0);
  const firstSync = state.firstSync && {
    receivedCount: state.firstSync.receivedCount + rowCount,
    totalCount: page.totalCount ?? state.firstSync.totalCount,
  };
  return {
    tables: applyRecordChanges(state.tables, page),
    organisation: getNewerOrganisation(state.organisation, page.organisation),
    cursor: page.cursor,
    firstSync: page.hasMore ? firstSync : null,
    lastSyncedAt: page.hasMore ? state.lastSyncedAt : receivedAt,
  };
}
