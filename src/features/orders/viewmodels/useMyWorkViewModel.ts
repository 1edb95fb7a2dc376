import { createSelector } from '@reduxjs/toolkit';

import type { WorkOrder } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectOwnOrders, selectUnassignedOrders } from '../../../shared/store/selectors/orders';

type SectionName = 'own' | 'unassigned';
type MyWorkItem = WorkOrder | { id: SectionName; heading: string };

interface MyWorkViewModel {
  items: MyWorkItem[];
  ownCount: number;
  unassignedCount: number;
}

function buildSection(name: SectionName, orders: WorkOrder[]): MyWorkItem[] {
  return orders.length === 0
    ? []
    : [{ id: name, heading: t(`orders.myWork.sections.${name}`) }, ...orders];
}

const selectMyWork = createSelector(
  [selectOwnOrders, selectUnassignedOrders],
  (ownOrders, unassignedOrders) => ({
    items: [...buildSection('own', ownOrders), ...buildSection('unassigned', unassignedOrders)],
    ownCount: ownOrders.length,
    unassignedCount: unassignedOrders.length,
  }),
);

export function useMyWorkViewModel(): MyWorkViewModel {
  return useAppSelector(selectMyWork);
}
