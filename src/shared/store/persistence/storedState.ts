import type { Upload } from '../../domain/attachments';
import { type QueueEntry, sortEntries } from '../queue';
import type { StoredState } from '../store';
import { sortUploads } from '../uploads';
import { migrateStorage } from './format';
import type { JsonStorage } from './JsonStorage';
import { loadReplica } from './replicaStorage';

export const QUEUE_PREFIX = 'queue/';
export const UPLOAD_PREFIX = 'uploads/';
export const LOCAL_VALUE_PREFIX = 'local/';

export async function loadStoredState(storage: JsonStorage): Promise<StoredState> {
  await migrateStorage(storage);
  const [replica, queueEntries, uploads, localValues] = await Promise.all([
    loadReplica(storage),
    storage.loadValues<QueueEntry>(QUEUE_PREFIX),
    storage.loadValues<Upload>(UPLOAD_PREFIX),
    storage.loadValues<unknown>(LOCAL_VALUE_PREFIX),
  ]);
  return {
    replica,
    queue: sortEntries([...queueEntries.values()]),
    uploads: sortUploads(uploads.values()),
    localValues: Object.fromEntries(localValues),
  };
}
