import { useEffect } from 'react';

import { useToast } from '../../../shared/components';
import type { Upload } from '../../../shared/domain/attachments';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import type { QueueEntry } from '../../../shared/store/queue';
import { selectRejectedUploads } from '../../../shared/store/selectors/attachments';
import {
  selectConflictedEntries,
  selectRejectedEntries,
} from '../../../shared/store/selectors/queue';
import { selectSyncStatus } from '../../../shared/store/selectors/session';
import type { RootState } from '../../../shared/store/store';

function listEntriesWithNotice(state: RootState): (QueueEntry | Upload)[] {
  return [
    ...selectRejectedEntries(state),
    ...selectConflictedEntries(state),
    ...selectRejectedUploads(state),
  ];
}

/** Shows one toast after a sync in which entries were rejected or conflicted. */
export function useSyncNotices(): void {
  const { store } = useSession();
  const showToast = useToast();

  useEffect(() => {
    const announcedEntries = new WeakSet(listEntriesWithNotice(store.getState()));
    return store.subscribe(() => {
      const state = store.getState();
      if (selectSyncStatus(state).isSyncing) {
        return;
      }
      const newEntries = listEntriesWithNotice(state).filter(entry => !announcedEntries.has(entry));
      newEntries.forEach(entry => announcedEntries.add(entry));
      const rejectedCount = newEntries.filter(entry => entry.error !== null).length;
      if (rejectedCount > 0) {
        showToast(t('sync.toasts.rejected', { count: rejectedCount }), 'error');
      } else if (newEntries.length > 0) {
        showToast(t('sync.toasts.conflicted'), 'notice');
      }
    });
  }, [store, showToast]);
}
