import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../shared/platform/PlatformContext';
import { useSession } from '../shared/session/SessionContext';
import { clockTicked, connectivityChanged } from '../shared/store/status';
import { syncAndGenerateOrders } from '../shared/sync/syncCycle';

const POLL_INTERVAL_MS = 30_000;

/** Syncs on start, on reconnect, on return to the foreground, and periodically while in it. */
export function useSyncTriggers(): void {
  const session = useSession();
  const { connectivity } = usePlatform();

  useEffect(() => {
    session.requestSync();
    return connectivity.subscribe(isConnected => {
      session.store.dispatch(connectivityChanged(isConnected));
      if (isConnected) {
        session.requestSync();
      }
    });
  }, [session, connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        session.store.dispatch(clockTicked(Date.now()));
        void syncAndGenerateOrders(session);
      }
    });
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') {
        session.store.dispatch(clockTicked(Date.now()));
        session.requestSync();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);
}
