import type { Tokens } from '../api/authentication';
import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { FileStore } from '../platform/PlatformAdapters';
import type { JsonStorage } from '../store/persistence/JsonStorage';
import type { AppStore } from '../store/store';
import type { RunExclusive } from '../sync/mutex';

/** What the token storage holds, and all that opening a session offline needs. */
export type Credentials = Schemas['Session'] & { serverUrl: string };

/** One user's connection to one server, with their replica and queue. */
export interface Session {
  serverUrl: string;
  api: ApiClient;
  store: AppStore;
  /** Scoped to this server and user. */
  storage: JsonStorage;
  files: FileStore;
  /** Serialises storage writes that depend on the state before them. */
  runExclusive: RunExclusive;
  getTokens: () => Tokens;
  saveTokens: (tokens: Tokens) => Promise<void>;
  requestSync: () => void;
  /** Like `requestSync`, and resolves when that sync has succeeded or failed. */
  syncNow: () => Promise<void>;
  /** Runs the upload loop, which the sync loop never waits for. */
  requestUploads: () => void;
  /** Cancels all requests, and resolves when the sync and upload loops no longer write. */
  close: () => Promise<void>;
}
