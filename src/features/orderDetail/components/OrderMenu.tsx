import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { Schemas, WorkOrder } from '../../../shared/api/types';
import { ActionSheet, type SheetAction, useToast } from '../../../shared/components';
import { UserPickerSheet } from '../../../shared/components/records/UserPicker';
import { toIsoDate } from '../../../shared/domain/dates';
import { isUnfinished } from '../../../shared/domain/orders';
import { useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { updateOrder } from '../../../shared/session/orderRequests';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectCanPlan, selectIsOnline } from '../../../shared/store/selectors/session';
import { CancellationSheet } from './CancellationSheet';

/** Returns why an action that needs the server cannot run now, if it cannot. */
function useServerActionBlocker(order: WorkOrder): string | undefined {
  if (!useAppSelector(selectIsOnline)) {
    return t('common.needsConnection');
  }
  return order.number === null ? t('orderDetail.notYetSynced') : undefined;
}

export type OrderSheetName = 'menu' | 'assignee' | 'dueDate' | 'cancellation';

interface Props {
  order: WorkOrder;
  sheet: OrderSheetName | null;
  setSheet: (sheet: OrderSheetName | null) => void;
  onPrint: () => void;
  onEmail: () => void;
}

/** The "more" menu, and the sheets that it leads to. */
export function OrderMenu({ order, sheet, setSheet, onPrint, onEmail }: Props): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { DatePicker } = usePlatform();
  const canPlan = useAppSelector(selectCanPlan);
  const disabledReason = useServerActionBlocker(order);
  const closeSheet = (): void => setSheet(null);

  const update = useAction(async (changes: Schemas['PatchedWorkOrderRequest']) => {
    await updateOrder(session, order.id, changes);
    showToast(t('orderDetail.actions.saved'));
  });

  const actions: SheetAction[] = [
    {
      label: t('orderDetail.actions.recordEvent'),
      icon: 'alert-plus-outline',
      onPress: () =>
        navigation.navigate('EventEntry', { objectId: order.objectId, workOrderId: order.id }),
    },
    { label: t('printing.action'), icon: 'printer-outline', disabledReason, onPress: onPrint },
    {
      label: t('orderDetail.email.action'),
      icon: 'email-outline',
      disabledReason,
      onPress: onEmail,
    },
  ];
  if (isUnfinished(order) && canPlan) {
    actions.push(
      {
        label: t('orderDetail.actions.assign'),
        icon: 'account-arrow-right-outline',
        disabledReason,
        onPress: () => setSheet('assignee'),
      },
      {
        label: t('orderDetail.actions.reschedule'),
        icon: 'calendar-edit-outline',
        disabledReason,
        onPress: () => setSheet('dueDate'),
      },
    );
  }
  if (isUnfinished(order)) {
    actions.push({
      label: t('orderDetail.cancellation.title'),
      icon: 'cancel',
      isDestructive: true,
      onPress: () => setSheet('cancellation'),
    });
  }

  return (
    <>
      {sheet === 'menu' && (
        <ActionSheet title={t('orderDetail.genericTitle')} actions={actions} onClose={closeSheet} />
      )}
      {sheet === 'cancellation' && <CancellationSheet order={order} onClose={closeSheet} />}
      {sheet === 'assignee' && (
        <UserPickerSheet
          isClearable
          title={t('records.assignee')}
          value={order.assigneeId}
          onChange={assigneeId => update.run({ assigneeId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'dueDate' && (
        <DatePicker
          mode="date"
          value={parseISO(order.dueDate)}
          onCancel={closeSheet}
          onConfirm={date => {
            closeSheet();
            update.run({ dueDate: toIsoDate(date) });
          }}
        />
      )}
    </>
  );
}
