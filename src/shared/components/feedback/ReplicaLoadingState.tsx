import type { ReactElement } from 'react';

import { describeError } from '../../i18n/errors';
import { useSession } from '../../session/SessionContext';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/selectors/session';
import { ErrorState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

/** Replaces replica content until the first sync has finished. */
export function ReplicaLoadingState(props: {
  shape: SkeletonShape;
  itemCount?: number;
}): ReactElement {
  const session = useSession();
  const { error, isSyncing } = useAppSelector(selectSyncStatus);
  if (error && !isSyncing) {
    return <ErrorState message={describeError(error)} onRetry={session.requestSync} />;
  }
  return <Skeleton {...props} />;
}
