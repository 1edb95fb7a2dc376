import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Skeleton } from '../../../shared/components';
import type { ServerQuery } from '../../../shared/hooks/useServerQuery';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';

export function RejectedEventState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('events.detail.rejected.title')}
      message={t('events.detail.rejected.message')}
      action={{
        label: t('events.detail.rejected.action'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}

/** Stands in for the part of an older event that `query` has not delivered. */
export function UnloadedEventState({ query }: { query: ServerQuery<void> }): ReactElement {
  switch (query.status) {
    case 'error':
      return <ErrorState message={query.message} onRetry={query.reload} />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('common.needsConnection')}
          message={t('events.detail.olderEvent')}
        />
      );
    default:
      return <Skeleton shape="card" itemCount={2} />;
  }
}
