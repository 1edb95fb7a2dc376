import { useSyncNotices } from '../features/sync';
import { useReminders } from '../shared/reminders/useReminders';
import { useLiveUpdates } from './useLiveUpdates';
import { useSyncTriggers } from './useSyncTriggers';

/** Runs the background work of a member's session. */
export function SessionTasks(): null {
  useSyncTriggers();
  useLiveUpdates();
  useReminders();
  useSyncNotices();
  return null;
}
