import type { ReactElement } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import {
  Column,
  GradientHeader,
  HeaderCard,
  IconButton,
  Pill,
  Row,
  Typography,
} from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { CalibrationPill, ObjectStatusPill } from '../../../shared/components/records/RecordPills';
import { t } from '../../../shared/i18n';
import { formatDay, formatInstant } from '../../../shared/i18n/formatDates';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectNextDueDates } from '../../../shared/store/selectors/plans';
import { selectToday } from '../../../shared/store/selectors/session';
import { selectLastEventAt, selectLocationPath } from '../viewmodels/objectSelectors';

function formatNextDue(dueDate: string, today: string): string {
  const date = formatDay(dueDate, today);
  return dueDate < today ? t('objects.overdueSince', { date }) : date;
}

function HeaderField({ label, value }: { label: string; value: string | undefined }): ReactElement {
  return (
    <Column fill accessible>
      <Typography variant="caption" color="onPrimarySecondary">
        {label}
      </Typography>
      <Typography selectable variant="bodyStrong" color="onPrimary" numberOfLines={3}>
        {value || t('common.none')}
      </Typography>
    </Column>
  );
}

interface Props {
  object: MaintenanceObject;
  onOpenMenu: () => void;
}

export function ObjectHeader({ object, onOpenMenu }: Props): ReactElement {
  const today = useAppSelector(selectToday);
  const locationPath = useAppSelector(state => selectLocationPath(state, object));
  const nextDueDate = useAppSelector(state => selectNextDueDates(state).get(object.id));
  const lastEventAt = useAppSelector(state => selectLastEventAt(state, object));
  return (
    <GradientHeader
      title={object.name}
      subtitle={locationPath}
      actions={
        <IconButton
          variant="header"
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={onOpenMenu}
        />
      }
    >
      <HeaderCard>
        <Row wrap gap="xs">
          <Pill label={object.code} />
          <Pill
            icon={OBJECT_TYPE_ICONS[object.type]}
            label={t(`records.objectTypes.${object.type}`)}
          />
          <Column fill />
          <ObjectStatusPill status={object.status} />
          <CalibrationPill object={object} />
        </Row>
        {!!(object.manufacturer || object.serialNo) && (
          <Row align="flex-start">
            <HeaderField label={t('objects.fields.manufacturer')} value={object.manufacturer} />
            <HeaderField label={t('objects.fields.serialNo')} value={object.serialNo} />
          </Row>
        )}
        <Row align="flex-start">
          <HeaderField
            label={t('objects.fields.nextDue')}
            value={nextDueDate && formatNextDue(nextDueDate, today)}
          />
          <HeaderField
            label={t('objects.fields.lastEvent')}
            value={lastEventAt && formatInstant(lastEventAt)}
          />
        </Row>
      </HeaderCard>
    </GradientHeader>
  );
}
