import type { ReactElement } from 'react';

import type { ServerQuery } from '../../hooks/useServerQuery';
import { t } from '../../i18n';
import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface Props {
  query: ServerQuery<unknown>;
  /** Says why the data needs a connection. */
  offlineMessage: string;
  shape?: SkeletonShape;
}

/** Shows why `query` has no data: it failed, the phone is offline, or it is still loading. */
export function QueryPlaceholder({ query, offlineMessage, shape = 'row' }: Props): ReactElement {
  if (query.status === 'error') {
    return <ErrorState message={query.message} onRetry={query.reload} />;
  }
  if (query.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.needsConnection')}
        message={offlineMessage}
      />
    );
  }
  return <Skeleton shape={shape} />;
}
