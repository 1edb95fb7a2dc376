import type { ReactElement } from 'react';

import { Banner, Button, Skeleton } from '../../../shared/components';
import type { ServerQuery } from '../../../shared/hooks/useServerQuery';
import { t } from '../../../shared/i18n';

interface Props {
  subject: 'history' | 'trends';
  query: ServerQuery<unknown>;
  loadNextPage?: () => void;
}

/** The state of the request for the records that precede those on the screen. */
export function OlderRecordsStatus({ subject, query, loadNextPage }: Props): ReactElement | null {
  switch (query.status) {
    case 'loading':
      return <Skeleton shape={subject === 'history' ? 'row' : 'card'} itemCount={2} />;
    case 'offline':
      return (
        <Banner
          icon="cloud-off-outline"
          title={t(`objects.${subject}.olderOffline`)}
          message={t('records.notOnPhone')}
        />
      );
    case 'error':
      return (
        <Banner
          tone="danger"
          title={t(`objects.${subject}.olderFailed`)}
          message={query.message}
          action={{ label: t('common.retry'), onPress: query.reload }}
        />
      );
    default:
      return loadNextPage ? (
        <Button variant="secondary" label={t('objects.history.showOlder')} onPress={loadNextPage} />
      ) : null;
  }
}
