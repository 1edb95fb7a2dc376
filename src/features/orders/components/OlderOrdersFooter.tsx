import type { ReactElement } from 'react';

import { Banner, Button, Skeleton } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { OlderOrders } from '../viewmodels/useOlderOrders';

export function OlderOrdersFooter({ page, loadNextPage }: OlderOrders): ReactElement | null {
  switch (page.status) {
    case 'idle':
      return null;
    case 'loading':
      return <Skeleton shape="card" itemCount={1} />;
    case 'offline':
      return (
        <Banner
          icon="cloud-off-outline"
          title={t('orders.list.olderOffline')}
          message={t('records.notOnPhone')}
        />
      );
    case 'error':
      return (
        <Banner
          tone="danger"
          title={t('orders.list.olderFailed')}
          message={page.message}
          action={{ label: t('common.retry'), onPress: page.reload }}
        />
      );
    case 'success':
      return page.data.hasNextPage ? (
        <Button variant="secondary" label={t('orders.list.showOlder')} onPress={loadNextPage} />
      ) : null;
  }
}
