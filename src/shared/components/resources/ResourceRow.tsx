import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { Resource } from '../../api/types';
import { getCalibrationState } from '../../domain/objects';
import { t } from '../../i18n';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectToday } from '../../store/selectors/session';
import { ListRow, Pill, Row } from '..';
import { OutOfLimitPill, WaitingPill } from '../records/RecordPills';
import { describeResource } from './formatResources';
import { RESOURCE_KIND_ICONS } from './resourceKinds';

/** The calibration state of the entry's tool at the time of use. */
function ToolCalibrationPill({ resource }: { resource: Resource }): ReactElement | null {
  const tool = useRecord('objects', resource.toolObjectId);
  const today = useAppSelector(selectToday);
  const isConfirmed = resource.version > 0;
  const state =
    tool && !isConfirmed ? getCalibrationState(tool, today) : resource.toolCalibrationState;
  if (state === 'not_required') {
    return null;
  }
  return (
    <Pill
      tone={state === 'valid' ? 'success' : 'warning'}
      icon={state === 'valid' ? 'check-decagram-outline' : 'alert-decagram-outline'}
      label={t(`records.calibrationStates.${state}`)}
    />
  );
}

interface Props {
  resource: Resource;
  onPress?: () => void;
}

export function ResourceRow({ resource, onPress }: Props): ReactElement {
  const { title, details } = useAppSelector(
    state => describeResource(resource, state.replica.tables),
    shallowEqual,
  );
  return (
    <ListRow
      title={title}
      subtitle={details}
      icon={RESOURCE_KIND_ICONS[resource.kind]}
      iconTone={resource.outOfLimit ? 'danger' : 'primary'}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {resource.outOfLimit && <OutOfLimitPill />}
        <ToolCalibrationPill resource={resource} />
        {resource.isLateEntry && (
          <Pill tone="warning" icon="clock-alert-outline" label={t('resources.lateEntry')} />
        )}
        <WaitingPill recordId={resource.id} />
      </Row>
    </ListRow>
  );
}
