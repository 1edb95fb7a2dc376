import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MaintenanceObject, Schemas } from '../../../shared/api/types';
import {
  BottomBar,
  Button,
  EmptyState,
  GradientHeader,
  HeaderCard,
  MissingRecordScreen,
  OlderRecordsStatus,
  QueryPlaceholder,
  RecordList,
  Screen,
  Typography,
} from '../../../shared/components';
import { formatLimits, formatQuantity } from '../../../shared/components/resources';
import { t } from '../../../shared/i18n';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';
import { TimelineRow } from '../components/TimelineRow';
import type { HistoryEntry } from '../domain/history';
import { useAffectedWorkViewModel } from '../viewmodels/useAffectedWorkViewModel';

function Summary({ count, since }: Schemas['AffectedWorkPage']): ReactElement {
  return (
    <HeaderCard accessible style={styles.summary}>
      <Typography variant="heading" color="onPrimary">
        {t('affectedWork.count', { count })}
      </Typography>
      <Typography variant="caption" color="onPrimarySecondary">
        {since
          ? t('affectedWork.since', { date: formatFullDate(since) })
          : t('affectedWork.neverPassed')}
      </Typography>
    </HeaderCard>
  );
}

/** The object that `entry` concerns, and the readings taken on it with `instrumentId`. */
function InstrumentUse({
  entry,
  instrumentId,
}: {
  entry: HistoryEntry;
  instrumentId: string;
}): ReactElement {
  const object = useRecord('objects', entry.record.objectId);
  const uses = entry.serverDetails?.resources.filter(
    ({ toolObjectId }) => toolObjectId === instrumentId,
  );
  return (
    <>
      <Typography variant="label">{joinDetails(object?.name, object?.code)}</Typography>
      {uses?.map(
        resource =>
          resource.measuredValue !== null && (
            <Typography key={resource.id} variant="caption">
              {joinDetails(
                resource.measurementName,
                formatQuantity(resource.measuredValue, resource.unit),
                formatLimits(resource),
              )}
            </Typography>
          ),
      )}
    </>
  );
}

interface Props {
  instrument: MaintenanceObject;
  onRefresh: () => void;
}

function AffectedWork({ instrument, onRefresh }: Props): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { pages, timeline, exportWorkbook } = useAffectedWorkViewModel(instrument);
  const hasEntries = timeline.length > 0;
  return (
    <Screen>
      <GradientHeader
        title={t('affectedWork.title')}
        subtitle={joinDetails(instrument.code, instrument.name)}
      >
        {pages.firstPage && <Summary {...pages.firstPage} />}
      </GradientHeader>
      <RecordList
        data={timeline}
        itemShape="row"
        renderItem={({ item, index }) => (
          <TimelineRow item={item} isFirst={index === 0} isLast={index === timeline.length - 1}>
            <InstrumentUse entry={item.entry} instrumentId={instrument.id} />
          </TimelineRow>
        )}
        onRefresh={onRefresh}
        onEndReached={pages.loadNextPage}
        emptyState={
          pages.query.status === 'success' ? (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('affectedWork.empty.title')}
              message={t('affectedWork.empty.message')}
            />
          ) : (
            <QueryPlaceholder query={pages.query} offlineMessage={t('affectedWork.offline')} />
          )
        }
        ListFooterComponent={
          hasEntries ? <OlderRecordsStatus subject="history" {...pages} /> : null
        }
        ListFooterComponentStyle={styles.listFooter}
      />
      {hasEntries && (
        <BottomBar>
          <Button
            icon="file-excel-outline"
            label={t(isOnline ? 'affectedWork.export' : 'common.needsConnection')}
            isDisabled={!isOnline}
            isPending={exportWorkbook.isPending}
            onPress={exportWorkbook.run}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

export function AffectedWorkScreen({ route }: ScreenProps<'AffectedWork'>): ReactElement {
  const instrument = useRecord('objects', route.params.objectId);
  const [refreshCount, setRefreshCount] = useState(0);
  if (!instrument) {
    return <MissingRecordScreen title={t('affectedWork.title')} />;
  }
  // A new key discards the loaded pages.
  return (
    <AffectedWork
      key={`${instrument.id}/${refreshCount}`}
      instrument={instrument}
      onRefresh={() => setRefreshCount(refreshCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0 },
  listFooter: { paddingTop: spacing.md },
});
