import { type QueueEntry, sortEntries } from '../queue';
import type { StoredState } from '../store';
import { migrateStorage } from './format';
import type { JsonStorage } from './JsonStorage';
import { loadReplica } from './replicaStorage';

export const QUEUE_PREFIX = 'queue/';
export const LOCAL_VALUE_PREFIX = 'local/';

export async function loadStoredState(storage: JsonStorage): Promise<StoredState> {
  await migrateStorage(storage);
  const [replica, queueEntries, localValues] = await Promise.all([
    loadReplica(storage),
    storage.loadValues<QueueEntry>(QUEUE_PREFIX),
    storage.loadValues<unknown>(LOCAL_VALUE_PREFIX),
  ]);
  return {
    replica,
    queue: sortEntries([...queueEntries.values()]),
    localValues: Object.fromEntries(localValues),
  };
}
