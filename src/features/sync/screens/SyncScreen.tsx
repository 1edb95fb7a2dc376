import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, EmptyState, RecordList, Screen, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import type { Rejection } from '../../../shared/sync/rejections';
import { spacing } from '../../../shared/theme';
import { ConflictCard } from '../components/ConflictCard';
import { RejectionCard } from '../components/RejectionCard';
import { RejectionEditSheet } from '../components/RejectionEditSheet';
import { SyncHeader } from '../components/SyncHeader';
import { RejectedUploadCard, WaitingUploadRow } from '../components/UploadItems';
import { WaitingEntryRow } from '../components/WaitingEntryRow';
import { selectSyncItems, type SyncItem } from '../viewmodels/syncItems';
import { useSyncSummary } from '../viewmodels/useSyncSummary';

export function SyncScreen(): ReactElement {
  const summary = useSyncSummary();
  const items = useAppSelector(selectSyncItems);
  const [editedRejection, setEditedRejection] = useState<Rejection | null>(null);

  function renderItem({ item }: { item: SyncItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <Typography role="heading" variant="heading" style={styles.heading}>
            {item.title}
          </Typography>
        );
      case 'rejection':
        return <RejectionCard rejection={item.rejection} onEdit={setEditedRejection} />;
      case 'conflict':
        return <ConflictCard conflict={item.conflict} />;
      case 'waitingEntry':
        return <WaitingEntryRow entry={item.entry} position={item.position} />;
      case 'rejectedUpload':
        return <RejectedUploadCard upload={item.upload} />;
      case 'waitingUpload':
        return <WaitingUploadRow upload={item.upload} position={item.position} />;
    }
  }

  return (
    <Screen>
      <SyncHeader {...summary} />
      <RecordList
        itemShape="row"
        data={items}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          summary.failureCause ? <Banner tone="danger" message={summary.failureCause} /> : null
        }
        ListHeaderComponentStyle={styles.failureCause}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
      {editedRejection && (
        <RejectionEditSheet rejection={editedRejection} onClose={() => setEditedRejection(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failureCause: { paddingBottom: spacing.md },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
