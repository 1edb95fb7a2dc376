import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Skeleton, type SkeletonShape } from '../../../shared/components';
import type { ServerQuery } from '../../../shared/hooks/useServerQuery';
import { t } from '../../../shared/i18n';

interface Props {
  query: ServerQuery<unknown>;
  shape?: SkeletonShape;
}

/** Shows why `query` has no data: it failed, the phone is offline, or it is still loading. */
export function QueryPlaceholder({ query, shape = 'row' }: Props): ReactElement {
  if (query.status === 'error') {
    return <ErrorState message={query.message} onRetry={query.reload} />;
  }
  if (query.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.needsConnection')}
        message={t('reports.offline')}
      />
    );
  }
  return <Skeleton shape={shape} />;
}
