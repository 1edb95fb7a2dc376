import type { ReactElement } from 'react';

import { Card, ProgressBar, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';

/** Appears once the first page has told how many records there are. */
export function FirstSyncProgress(): ReactElement | null {
  const progress = useAppSelector(state => state.replica.firstSync);
  if (!progress || progress.totalCount === 0) {
    return null;
  }
  return (
    <Card title={t('home.firstSync.title')} icon="cloud-download-outline">
      <ProgressBar
        label={t('home.firstSync.title')}
        fraction={progress.receivedCount / progress.totalCount}
      />
      <Typography variant="caption" color="textSecondary">
        {t('home.firstSync.progress', progress)}
      </Typography>
    </Card>
  );
}
