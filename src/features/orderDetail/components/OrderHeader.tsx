import type { ReactElement, ReactNode } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { GradientHeader, HeaderCard, Pill, Row, Typography } from '../../../shared/components';
import { DUE_STATE_TONES } from '../../../shared/components/records/appearance';
import { HeaderObjectLink } from '../../../shared/components/records/HeaderObjectLink';
import { OrderStatusPill, WaitingPill } from '../../../shared/components/records/RecordPills';
import { getDueState, isUnfinished } from '../../../shared/domain/orders';
import { t } from '../../../shared/i18n';
import { formatDay, formatDueDate } from '../../../shared/i18n/formatDates';
import { formatInterval, joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectDueWindow } from '../../../shared/store/selectors/session';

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
        <HeaderObjectLink objectId={order.objectId} />
      </HeaderCard>
    </GradientHeader>
  );
}
