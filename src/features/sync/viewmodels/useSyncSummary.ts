import { describeError } from '../../../shared/i18n/errors';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectConflictedEntries } from '../../../shared/store/selectors/queue';
import { selectIsReplicaComplete, selectSyncStatus } from '../../../shared/store/selectors/session';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../../shared/store/selectors/unsentWork';
import type { RootState } from '../../../shared/store/store';

export type SyncSummaryState = 'offline' | 'failing' | 'syncing' | 'attention' | 'synced';

export interface SyncSummary {
  state: SyncSummaryState;
  /** Set while the state is `failing`. */
  failureCause: string | undefined;
  waitingCount: number;
  lastSyncedAt: string | null;
}

function selectSummaryState(state: RootState): SyncSummaryState {
  if (!state.status.isConnected) {
    return 'offline';
  }
  if (selectSyncStatus(state).error) {
    return 'failing';
  }
  if (!selectIsReplicaComplete(state) || selectWaitingCount(state) > 0) {
    return 'syncing';
  }
  const noticeCount = selectRejectedCount(state) + selectConflictedEntries(state).length;
  return noticeCount > 0 ? 'attention' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const state = useAppSelector(selectSummaryState);
  const { error } = useAppSelector(selectSyncStatus);
  return {
    state,
    failureCause: state === 'failing' ? describeError(error) : undefined,
    waitingCount: useAppSelector(selectWaitingCount),
    lastSyncedAt: useAppSelector(({ replica }) => replica.lastSyncedAt),
  };
}
