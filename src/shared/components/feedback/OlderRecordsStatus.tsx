import type { ReactElement } from 'react';

import type { ServerQuery } from '../../hooks/useServerQuery';
import { t } from '../../i18n';
import { Button } from '../controls/Button';
import { Banner } from './Banner';
import { Skeleton } from './Skeleton';

interface Props {
  subject: 'history' | 'trends' | 'orders';
  query: ServerQuery<unknown>;
  /** Trends have no pages. */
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
          title={t(`records.older.${subject}.offline`)}
          message={t('records.notOnPhone')}
        />
      );
    case 'error':
      return (
        <Banner
          tone="danger"
          title={t(`records.older.${subject}.failed`)}
          message={query.message}
          action={{ label: t('common.retry'), onPress: query.reload }}
        />
      );
    default:
      return loadNextPage && subject !== 'trends' ? (
        <Button
          variant="secondary"
          label={t(`records.older.${subject}.show`)}
          onPress={loadNextPage}
        />
      ) : null;
  }
}
