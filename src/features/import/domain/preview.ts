import type { ImportOptions, ImportResult } from './types';

type CommitBlocker = 'upToDate' | 'noValidChanges' | 'hasInvalidRows';

export function countRowsToWrite({ newCount, changedCount }: ImportResult): number {
  return newCount + changedCount;
}

/** Returns why `preview` cannot be committed, or null if it can. */
export function findCommitBlocker(
  preview: ImportResult,
  { skipInvalidRows }: ImportOptions,
): CommitBlocker | null {
  const hasInvalidRows = preview.invalidCount > 0;
  if (hasInvalidRows && !skipInvalidRows) {
    return 'hasInvalidRows';
  }
  if (countRowsToWrite(preview) === 0) {
    return hasInvalidRows ? 'noValidChanges' : 'upToDate';
  }
  return null;
}
