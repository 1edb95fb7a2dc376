import type { ReactElement } from 'react';

import {
  Column,
  GradientHeader,
  HeaderCard,
  Icon,
  IconButton,
  type IconName,
  Row,
  Typography,
} from '../../../shared/components';
import { useSyncRefresh } from '../../../shared/hooks/useSyncRefresh';
import { t } from '../../../shared/i18n';
import { formatTimeOrDay } from '../../../shared/i18n/formatDates';
import type { SyncSummary, SyncSummaryState } from '../viewmodels/useSyncSummary';

const STATE_ICONS: Record<SyncSummaryState, IconName> = {
  offline: 'cloud-off-outline',
  failing: 'cloud-alert-outline',
  syncing: 'cloud-sync-outline',
  attention: 'cloud-alert-outline',
  synced: 'cloud-check-outline',
};

export function SyncHeader({ state, waitingCount, lastSyncedAt }: SyncSummary): ReactElement {
  const { refreshing, onRefresh } = useSyncRefresh();
  const shownState = refreshing ? 'syncing' : state;
  return (
    <GradientHeader
      title={t('sync.title')}
      subtitle={
        lastSyncedAt
          ? t('sync.lastSynced', { time: formatTimeOrDay(lastSyncedAt) })
          : t('sync.neverSynced')
      }
      actions={
        <IconButton variant="header" icon="sync" label={t('sync.syncNow')} onPress={onRefresh} />
      }
    >
      <HeaderCard>
        <Row gap="md">
          <Icon name={STATE_ICONS[shownState]} size={26} color="onPrimary" />
          <Column fill aria-live="polite">
            <Typography variant="bodyStrong" color="onPrimary">
              {t(`sync.states.${shownState}`)}
            </Typography>
            <Typography variant="caption" color="onPrimarySecondary">
              {t('sync.safeChanges', { count: waitingCount })}
            </Typography>
          </Column>
        </Row>
      </HeaderCard>
    </GradientHeader>
  );
}
