import { type ReactElement, useState } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import {
  Card,
  DetailContent,
  IconButton,
  RowCard,
  Screen,
  Typography,
} from '../../../shared/components';
import { AttachmentSection } from '../../../shared/components/attachments';
import { CodePickerRow } from '../../../shared/components/records/CodePicker';
import { HistoryRecordGate } from '../../../shared/components/records/HistoryRecordGate';
import { ResourceSection } from '../../../shared/components/resources';
import { isUnfinished } from '../../../shared/domain/orders';
import { usePrintOrders } from '../../../shared/hooks/usePrintOrders';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { Checklist } from '../components/Checklist';
import { CompletionBar } from '../components/CompletionBar';
import { OrderEvents } from '../components/OrderEvents';
import { OrderHeader } from '../components/OrderHeader';
import { OrderLog } from '../components/OrderLog';
import { OrderMenu, type OrderSheetName } from '../components/OrderMenu';
import { OrderNotices } from '../components/OrderNotices';
import { RecipientGroupSheet } from '../components/RecipientGroupSheet';
import { useCompletionViewModel } from '../viewmodels/useCompletionViewModel';
import { useEmailViewModel } from '../viewmodels/useEmailViewModel';

/** Feedback comes first, because completion requires it. */
const ORDER_CODE_LISTS = ['feedback', 'fault', 'cause'] as const;

function OrderContent({ order }: { order: WorkOrder }): ReactElement {
  const completion = useCompletionViewModel(order);
  const email = useEmailViewModel(order);
  const printOrders = usePrintOrders();
  const printOrder = (): void => printOrders.run([order]);
  const [sheet, setSheet] = useState<OrderSheetName | null>(null);
  const isReadOnly = !isUnfinished(order);

  const headerActions = (
    <>
      {order.number !== null && (
        <IconButton
          variant="header"
          icon="printer-outline"
          label={t('printing.printOrder')}
          onPress={printOrder}
        />
      )}
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setSheet('menu')}
      />
    </>
  );
  return (
    <Screen>
      <DetailContent header={<OrderHeader order={order} actions={headerActions} />}>
        <OrderNotices order={order} onPrint={printOrder} onRetrySending={email.retrySending} />
        {order.description !== '' && (
          <Card title={t('orderDetail.description')} icon="text">
            <Typography>{order.description}</Typography>
          </Card>
        )}
        {order.stepResults.length > 0 && <Checklist order={order} />}
        <ResourceSection
          parentType="work_order"
          parentId={order.id}
          objectId={order.objectId}
          baseVersion={order.version}
          isReadOnly={isReadOnly}
        />
        <RowCard title={t('orderDetail.codes')} icon="tag-outline">
          {ORDER_CODE_LISTS.map(list => (
            <CodePickerRow
              key={list}
              list={list}
              isReadOnly={isReadOnly}
              hint={list === 'feedback' && !isReadOnly ? t('orderDetail.feedbackHint') : undefined}
              value={order[`${list}CodeId`]}
              onChange={codeId => completion.setCodes.run({ [`${list}CodeId`]: codeId })}
            />
          ))}
        </RowCard>
        <AttachmentSection parentType="work_order" parentId={order.id} isReadOnly={isReadOnly} />
        <OrderEvents orderId={order.id} />
        <OrderLog order={order} />
      </DetailContent>
      {!isReadOnly && <CompletionBar order={order} {...completion} />}
      <OrderMenu
        order={order}
        sheet={sheet}
        setSheet={setSheet}
        onPrint={printOrder}
        onEmail={() => email.setIsGroupSheetOpen(true)}
      />
      {email.isGroupSheetOpen && (
        <RecipientGroupSheet
          currentGroupId={order.recipientGroupId}
          onSend={email.sendToGroup.run}
          onClose={() => email.setIsGroupSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const storedOrder = useAppSelector(state => selectOrders(state).get(orderId));
  return (
    <HistoryRecordGate
      table="orders"
      id={orderId}
      record={storedOrder}
      title={t('orderDetail.genericTitle')}
      renderScreen={order => <OrderContent order={order} />}
    />
  );
}
