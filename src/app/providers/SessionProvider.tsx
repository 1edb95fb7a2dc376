import { type ReactElement, type ReactNode, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { usePlatform } from '../../shared/platform/PlatformContext';
import { openSession } from '../../shared/session/openSession';
import type { Credentials, Session } from '../../shared/session/Session';
import { SessionContext, SessionControlsContext } from '../../shared/session/SessionContext';
import { useDeviceSettings } from '../../shared/settings/deviceSettings';
import { throwStorageError } from '../../shared/store/persistence/JsonStorage';
import { REPLICA_PREFIX } from '../../shared/store/persistence/replicaStorage';
import { StartupScreen } from '../StartupScreen';
import { useStartupTask } from '../useStartupTask';

/** Restores, starts and ends the session, and provides it with its store. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const adapters = usePlatform();
  const { deviceId } = useDeviceSettings().settings;
  const [session, setSession] = useState<Session | null>(null);
  const [endedSessionEmail, setEndedSessionEmail] = useState<string | null>(null);

  async function activateSession(credentials: Credentials): Promise<void> {
    const openedSession: Session = await openSession({
      adapters,
      credentials,
      deviceId,
      onSessionEnded: () => {
        setEndedSessionEmail(credentials.user.email);
        void closeSession(openedSession).finally(() => setSession(null));
      },
    });
    setSession(openedSession);
  }

  /** Removes everything of `closedSession` from the phone, except its unsent work. */
  async function closeSession(closedSession: Session): Promise<void> {
    await closedSession.close();
    await Promise.all([
      adapters.tokenStorage.removeSecret(),
      adapters.files.removeDownloads(),
      adapters.notifications.removeNotifications(),
      closedSession.storage.removePrefix(REPLICA_PREFIX),
    ]);
  }

  async function startSession(credentials: Credentials): Promise<void> {
    await adapters.tokenStorage.saveSecret(JSON.stringify(credentials)).catch(throwStorageError);
    await session?.close();
    await activateSession(credentials);
    setEndedSessionEmail(null);
  }

  async function signOut(): Promise<void> {
    if (session) {
      await closeSession(session).finally(() => setSession(null));
    }
  }

  const startup = useStartupTask(async () => {
    // A secret that the keystore can no longer decrypt only costs a new sign-in.
    const secret = await adapters.tokenStorage.loadSecret().catch(() => null);
    if (secret !== null) {
      await activateSession(JSON.parse(secret) as Credentials);
    }
  });

  if (!startup.isFinished) {
    return <StartupScreen {...startup} />;
  }
  return (
    <SessionControlsContext value={{ startSession, signOut, endedSessionEmail }}>
      <SessionContext value={session}>
        {session ? <StoreProvider store={session.store}>{children}</StoreProvider> : children}
      </SessionContext>
    </SessionControlsContext>
  );
}
