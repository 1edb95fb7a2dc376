import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MaintenanceObject } from '../../../shared/api/types';
import { CardSegment, ListRow, Pill, RecordList, Row } from '../../../shared/components';
import { DUE_STATE_TONES, OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { CalibrationPill, ObjectStatusPill } from '../../../shared/components/records/RecordPills';
import { getDueState } from '../../../shared/domain/orders';
import { t } from '../../../shared/i18n';
import { formatDay } from '../../../shared/i18n/formatDates';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectNextDueDates } from '../../../shared/store/selectors/plans';
import { selectDueWindow } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';
import { parseSort } from '../domain/sorting';
import { useOpenObject } from '../viewmodels/useOpenObject';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';
import { AddObjectButton } from './AddObjectButton';
import { ExplorerEmptyState } from './ExplorerEmptyState';
import { formatObjectDetails } from './formatObjectDetails';

function NextDuePill({ objectId }: { objectId: string }): ReactElement | null {
  const nextDue = useAppSelector(state => selectNextDueDates(state).get(objectId));
  const dueWindow = useAppSelector(selectDueWindow);
  if (nextDue === undefined) {
    return null;
  }
  const dueState = getDueState(nextDue, dueWindow);
  const date = formatDay(nextDue, dueWindow.today);
  const labelKey = dueState === 'overdue' ? 'explorer.list.overdueSince' : 'records.plan.nextDue';
  return <Pill tone={DUE_STATE_TONES[dueState]} label={t(labelKey, { date })} />;
}

interface RowProps {
  object: MaintenanceObject;
  showLastEvent: boolean;
}

function ObjectRow({ object, showLastEvent }: RowProps): ReactElement {
  const openObject = useOpenObject();
  const parent = useRecord('objects', object.parentId);
  return (
    <ListRow
      title={object.name}
      subtitle={formatObjectDetails(object, parent)}
      icon={OBJECT_TYPE_ICONS[object.type]}
      onPress={() => openObject(object)}
    >
      <Row wrap gap="xs" style={styles.pills}>
        <ObjectStatusPill status={object.status} />
        <NextDuePill objectId={object.id} />
        <CalibrationPill object={object} />
        {showLastEvent && object.lastEventAt !== null && (
          <Pill
            icon="history"
            label={t('explorer.list.lastEvent', { date: formatDay(object.lastEventAt) })}
          />
        )}
      </Row>
    </ListRow>
  );
}

export function ObjectListView({ selection }: { selection: SelectionViewModel }): ReactElement {
  const { matches, sort, filter, totalCount } = selection;
  const showLastEvent = parseSort(sort).field === 'lastEvent';
  return (
    <>
      <RecordList
        itemShape="row"
        data={matches}
        emptyState={<ExplorerEmptyState selection={selection} />}
        renderItem={({ item: node, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <ObjectRow object={node.object} showLastEvent={showLastEvent} />
          </CardSegment>
        )}
      />
      {totalCount > 0 && <AddObjectButton parentId={filter.locationId} />}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { paddingTop: spacing.xs },
});
