import type { ReactElement } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { Card, Row, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';

/** The order's assignee, and who started, completed or cancelled it when. */
export function OrderLog({ order }: { order: WorkOrder }): ReactElement {
  const users = useAppSelector(state => state.replica.tables.users);
  const getUserName = (userId: string | null): string | undefined =>
    users.get(userId ?? '')?.displayName;
  const describeEntry = (instant: string | null, userId: string | null): string | null =>
    instant && joinDetails(getUserName(userId), formatInstant(instant));

  const entries = [
    {
      label: t('records.assignee'),
      text: getUserName(order.assigneeId) ?? t('records.unassigned'),
    },
    { label: t('orderDetail.log.created'), text: describeEntry(order.createdAt, null) },
    { label: t('orderDetail.log.started'), text: describeEntry(order.startedAt, order.startedBy) },
    {
      label: t('orderDetail.log.cancelled'),
      text: describeEntry(order.cancelledAt, order.cancelledBy),
    },
    {
      label: t('orderDetail.log.completed'),
      text: describeEntry(order.completedAt, order.completedBy),
    },
  ].filter(entry => entry.text !== null);
  return (
    <Card title={t('orderDetail.log.title')} icon="account-clock-outline">
      {entries.map(({ label, text }) => (
        <Row key={label} wrap gap="xs" justify="space-between">
          <Typography color="textSecondary">{label}</Typography>
          <Typography>{text}</Typography>
        </Row>
      ))}
    </Card>
  );
}
