import { useSyncTriggers } from './useSyncTriggers';

/** Runs the background work of a member's session. */
export function SessionTasks(): null {
  useSyncTriggers();
  return null;
}
