import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../shared/platform/PlatformContext';
import { useSession } from '../shared/session/SessionContext';
import { useAppSelector } from '../shared/store/hooks';
import { connectLiveUpdates } from '../shared/sync/liveUpdates';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Holds the live socket while the app is in the foreground and has a network. */
export function useLiveUpdates(): void {
  const session = useSession();
  const { openSocket } = usePlatform();
  const isConnected = useAppSelector(state => state.status.isConnected);
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  useEffect(() => {
    if (isConnected && isInForeground) {
      return connectLiveUpdates(session, openSocket);
    }
  }, [session, openSocket, isConnected, isInForeground]);
}
