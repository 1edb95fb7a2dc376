import { addAuthentication, type Tokens } from '../api/authentication';
import { createApiClient } from '../api/client';
import { createTransport } from '../api/transport';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { createJsonStorage, throwStorageError } from '../store/persistence/JsonStorage';
import { loadStoredState } from '../store/persistence/storedState';
import { createStore } from '../store/store';
import { createMutex } from '../sync/mutex';
import { createRetryLoop } from '../sync/retryLoop';
import { runSyncCycle } from '../sync/syncCycle';
import { sendUploads } from '../uploads/sendUploads';
import type { Credentials, Session } from './Session';

interface SessionConfig {
  adapters: Pick<PlatformAdapters, 'storage' | 'tokenStorage' | 'files' | 'httpAdapter'>;
  credentials: Credentials;
  deviceId: string;
  onSessionEnded: () => void;
}

/** Loads the user's stored replica and queue. It sends no request, so it works offline. */
export async function openSession({
  adapters,
  credentials,
  deviceId,
  onSessionEnded,
}: SessionConfig): Promise<Session> {
  const { serverUrl, user } = credentials;
  const storage = createJsonStorage(
    adapters.storage,
    `${encodeURIComponent(serverUrl)}/${user.id}/`,
  );
  const store = createStore(user, await loadStoredState(storage));
  const abortController = new AbortController();
  const { signal } = abortController;
  let tokens: Tokens = credentials;

  function getTokens(): Tokens {
    return tokens;
  }

  async function saveTokens({ access, refresh }: Tokens): Promise<void> {
    tokens = { access, refresh };
    if (!signal.aborted) {
      await adapters.tokenStorage
        .saveSecret(JSON.stringify({ ...credentials, ...tokens }))
        .catch(throwStorageError);
    }
  }

  const transport = createTransport({ serverUrl, adapter: adapters.httpAdapter, signal });
  const uploadLoop = createRetryLoop(() => sendUploads(session));
  // A sync may have restored the connection or created an upload's parent.
  const syncLoop = createRetryLoop(() => runSyncCycle(session).finally(session.requestUploads));
  const session: Session = {
    serverUrl,
    api: createApiClient(
      addAuthentication(transport, { deviceId, getTokens, saveTokens, onSessionEnded }),
    ),
    store,
    storage,
    files: adapters.files,
    runExclusive: createMutex(),
    getTokens,
    saveTokens,
    requestSync: () => void syncLoop.requestRun(),
    syncNow: () => syncLoop.requestRun(),
    requestUploads: () => void uploadLoop.requestRun(),
    close: async () => {
      abortController.abort();
      await Promise.all([syncLoop.stop(), uploadLoop.stop()]);
    },
  };
  return session;
}
