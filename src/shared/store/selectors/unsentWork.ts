/** Counts over both the operation queue and the upload queue. */
import type { RootState } from '../store';
import { selectRejectedUploads, selectWaitingUploads } from './attachments';
import { selectRejectedEntries, selectWaitingEntries } from './queue';

export const selectWaitingCount = (state: RootState): number =>
  selectWaitingEntries(state).length + selectWaitingUploads(state).length;

export const selectRejectedCount = (state: RootState): number =>
  selectRejectedEntries(state).length + selectRejectedUploads(state).length;
