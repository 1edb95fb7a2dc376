import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Schemas, WorkOrder } from '../../../shared/api/types';
import { useToast } from '../../../shared/components';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUnfinishedOrders } from '../../../shared/store/selectors/orders';
import { updateOrders } from '../services/orderRequests';

type OrderChanges = Omit<Schemas['OrderBulkUpdateRequest'], 'orderIds'>;

export interface OrderSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Excludes an order that was closed after it was selected. */
  selectedOrders: readonly WorkOrder[];
  replaceSelection: (orders: readonly WorkOrder[]) => void;
  toggleOrder: (orderId: string) => void;
  endSelection: () => void;
  applyChanges: Action<[OrderChanges]>;
}

export function useOrderSelection(): OrderSelection {
  const session = useSession();
  const showToast = useToast();
  const unfinishedOrders = useAppSelector(selectUnfinishedOrders);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedOrders = useMemo(
    () => (selectedIds ? unfinishedOrders.filter(({ id }) => selectedIds.has(id)) : []),
    [unfinishedOrders, selectedIds],
  );

  const endSelection = (): void => setSelectedIds(null);
  usePreventRemove(selectedIds !== null, endSelection);

  const toggleOrder = useCallback((orderId: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(orderId)) {
        ids.add(orderId);
      }
      return ids;
    });
  }, []);

  const applyChanges = useAction(async (changes: OrderChanges) => {
    const queuedOrder = selectedOrders.find(order => order.number === null);
    if (queuedOrder) {
      return showToast(t('orders.selection.notYetSynced', { title: queuedOrder.title }), 'error');
    }
    await updateOrders(session, { ...changes, orderIds: selectedOrders.map(({ id }) => id) });
    showToast(t('orders.selection.updated', { count: selectedOrders.length }));
    endSelection();
  });

  return {
    selectedIds,
    selectedOrders,
    replaceSelection: orders => setSelectedIds(new Set(orders.map(({ id }) => id))),
    toggleOrder,
    endSelection,
    applyChanges,
  };
}
