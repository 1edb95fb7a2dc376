import { useSyncNotices } from '../features/sync';
import { useSyncTriggers } from './useSyncTriggers';

/** Runs the background work of a member's session. */
export function SessionTasks(): null {
  useSyncTriggers();
  useSyncNotices();
  return null;
}
