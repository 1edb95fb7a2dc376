import type { ReactElement, ReactNode } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import {
  Column,
  GradientHeader,
  HeaderCard,
  Icon,
  Pill,
  Row,
  Touchable,
  Typography,
} from '../../../shared/components';
import { DUE_STATE_TONES, OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { OrderStatusPill, WaitingPill } from '../../../shared/components/records/RecordPills';
import { getAncestors } from '../../../shared/domain/objects';
import { getDueState, isUnfinished } from '../../../shared/domain/orders';
import { t } from '../../../shared/i18n';
import { formatDay, formatDueDate } from '../../../shared/i18n/formatDates';
import { formatInterval, formatPath, joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectDueWindow } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';

function DuePill({ order }: { order: WorkOrder }): ReactElement {
  const dueWindow = useAppSelector(selectDueWindow);
  const date = formatDay(order.dueDate, dueWindow.today);
  if (!isUnfinished(order)) {
    return <Pill tone="neutral" icon="calendar-outline" label={t('dates.dueOn', { date })} />;
  }
  const dueState = getDueState(order.dueDate, dueWindow);
  const dueText = formatDueDate(order.dueDate, dueWindow.today);
  const label =
    dueState === 'overdue' ? t('orderDetail.overdueSince', { date, delay: dueText }) : dueText;
  return <Pill tone={DUE_STATE_TONES[dueState]} icon="calendar-clock-outline" label={label} />;
}

function ObjectLink({ objectId }: { objectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const objects = useAppSelector(selectObjects);
  const object = objects.get(objectId);
  if (!object) {
    return null;
  }
  return (
    <Touchable
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('ObjectDetail', { objectId })}
    >
      <Row>
        <Icon name={OBJECT_TYPE_ICONS[object.type]} color="onPrimary" />
        <Column fill>
          <Typography variant="label" color="onPrimary" numberOfLines={1}>
            {joinDetails(object.name, object.code)}
          </Typography>
          <Typography variant="caption" color="onPrimarySecondary" numberOfLines={1}>
            {formatPath(getAncestors(objects, object)) || t(`records.objectTypes.${object.type}`)}
          </Typography>
        </Column>
        <Icon name="chevron-right" color="onPrimary" />
      </Row>
    </Touchable>
  );
}

export function OrderHeader({
  order,
  actions,
}: {
  order: WorkOrder;
  actions: ReactNode;
}): ReactElement {
  const plan = useRecord('plans', order.planId);
  const { number } = order;
  return (
    <GradientHeader
      title={number === null ? t('records.numberPending') : t('orderDetail.title', { number })}
      subtitle={joinDetails(t(`records.workKinds.${order.kind}`), plan && formatInterval(plan))}
      actions={actions}
    >
      <HeaderCard>
        <Typography variant="heading" color="onPrimary">
          {order.title}
        </Typography>
        <Row wrap gap="xs">
          <OrderStatusPill status={order.status} />
          <DuePill order={order} />
          <WaitingPill recordId={order.id} />
        </Row>
        <ObjectLink objectId={order.objectId} />
      </HeaderCard>
    </GradientHeader>
  );
}
