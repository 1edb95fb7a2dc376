import { useSession } from '../session/SessionContext';
import { selectSyncStatus } from '../store/selectors/session';
import { syncAndGenerateOrders } from '../sync/syncCycle';
import { useAction } from './useAction';

/** Returns the props of a pull-to-refresh control. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const session = useSession();
  const refresh = useAction(async () => {
    await syncAndGenerateOrders(session);
    const { error } = selectSyncStatus(session.store.getState());
    if (error) {
      throw error;
    }
  });
  return { refreshing: refresh.isPending, onRefresh: refresh.run };
}
