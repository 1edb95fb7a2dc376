import { createSelector } from '@reduxjs/toolkit';

import { NetworkError } from '../../api/ApiError';
import type { Organisation, User } from '../../api/types';
import { getDateInTimeZone } from '../../domain/dates';
import { getDueWindow } from '../../domain/orders';
import { PLANNING_ROLES } from '../../domain/roles';
import type { SyncStatus } from '../status';
import type { RootState } from '../store';

export const selectUserId = (state: RootState): string => state.signedInUser.id;

export const selectCurrentUser = (state: RootState): User =>
  state.replica.tables.users.get(state.signedInUser.id) ?? state.signedInUser;

export const selectCanPlan = (state: RootState): boolean =>
  PLANNING_ROLES.includes(selectCurrentUser(state).role);

export const selectIsAdmin = (state: RootState): boolean =>
  selectCurrentUser(state).role === 'admin';

export const selectOrganisation = (state: RootState): Organisation | null =>
  state.replica.organisation;

export const selectIsReplicaComplete = (state: RootState): boolean =>
  state.replica.firstSync === null;

export const selectSyncStatus = (state: RootState): SyncStatus => state.status.sync;

/** False without a network, and also on a network that does not reach the server. */
export const selectIsOnline = (state: RootState): boolean =>
  state.status.isConnected && !(state.status.sync.error instanceof NetworkError);

/** The date in the organisation's time zone. */
export const selectToday = createSelector(
  [
    (state: RootState) => state.status.now,
    (state: RootState) => selectOrganisation(state)?.timeZone ?? 'UTC',
  ],
  getDateInTimeZone,
);

export const selectDueWindow = createSelector([selectToday], getDueWindow);
