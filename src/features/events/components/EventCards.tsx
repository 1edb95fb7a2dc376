import type { ReactElement } from 'react';

import type { CodeList, Event } from '../../../shared/api/types';
import {
  Avatar,
  Banner,
  Card,
  ListRow,
  Pill,
  Row,
  RowCard,
  Typography,
} from '../../../shared/components';
import { EVENT_TYPE_APPEARANCES } from '../../../shared/components/records/appearance';
import { CODE_LISTS } from '../../../shared/components/records/options';
import { WaitingPill } from '../../../shared/components/records/RecordPills';
import { t } from '../../../shared/i18n';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { formatOrderNumber, joinDetails } from '../../../shared/i18n/formatRecords';
import { useOpenOrder } from '../../../shared/navigation/useOpenOrder';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectOrders } from '../../../shared/store/selectors/orders';

interface Props {
  event: Event;
}

export function VoidedBanner({ event }: Props): ReactElement | null {
  const user = useRecord('users', event.voidedBy);
  if (event.voidedAt === null) {
    return null;
  }
  const message = t('events.detail.voidedBy', {
    name: user?.displayName ?? '',
    date: formatFullDate(event.voidedAt),
    reason: event.voidReason,
  });
  return <Banner tone="warning" icon="cancel" message={message} />;
}

export function DescriptionCard({ event }: Props): ReactElement {
  const author = useRecord('users', event.createdBy);
  return (
    <Card title={t('events.whatHappened')} icon={EVENT_TYPE_APPEARANCES[event.type].icon}>
      <Typography selectable>{event.description}</Typography>
      <Row wrap justify="space-between">
        {author && (
          <Row>
            <Avatar name={author.displayName} size={28} />
            <Typography variant="caption" color="textSecondary">
              {t('events.detail.recordedBy', { name: author.displayName })}
            </Typography>
          </Row>
        )}
        <WaitingPill recordId={event.id} />
      </Row>
    </Card>
  );
}

function CodeRow({ event, list }: Props & { list: CodeList }): ReactElement | null {
  const code = useRecord('codes', event[`${list}CodeId`]);
  return code ? (
    <ListRow
      title={code.text}
      subtitle={t(`records.codeNames.${list}`)}
      trailing={<Pill label={code.code} />}
    />
  ) : null;
}

export function CodesCard({ event }: Props): ReactElement | null {
  const lists = CODE_LISTS.filter(list => event[`${list}CodeId`] !== null);
  return lists.length > 0 ? (
    <RowCard title={t('events.codes')} icon="tag-outline">
      {lists.map(list => (
        <CodeRow key={list} event={event} list={list} />
      ))}
    </RowCard>
  ) : null;
}

function OrderRow({ orderId, relation }: { orderId: string; relation: string }): ReactElement {
  const openOrder = useOpenOrder();
  const order = useAppSelector(state => selectOrders(state).get(orderId));
  return (
    <ListRow
      title={order?.title ?? t('events.detail.olderOrder')}
      subtitle={joinDetails(
        relation,
        order && formatOrderNumber(order),
        order && t(`records.orderStatuses.${order.status}`),
      )}
      hasChevron
      onPress={() => openOrder(orderId)}
    />
  );
}

export function OrdersCard({ event }: Props): ReactElement | null {
  const { workOrderId, followUpOrderId } = event;
  if (workOrderId === null && followUpOrderId === null) {
    return null;
  }
  return (
    <RowCard title={t('events.detail.orders')} icon="clipboard-text-outline">
      {followUpOrderId !== null && (
        <OrderRow orderId={followUpOrderId} relation={t('events.detail.followUpOrder')} />
      )}
      {workOrderId !== null && (
        <OrderRow orderId={workOrderId} relation={t('events.detail.duringOrder')} />
      )}
    </RowCard>
  );
}
