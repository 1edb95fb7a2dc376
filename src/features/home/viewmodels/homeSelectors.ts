import { createSelector } from '@reduxjs/toolkit';

import type { WorkOrder } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';
import { buildMenu, type MenuEntry } from '../../../shared/navigation/menu';
import { selectCodesOfList } from '../../../shared/store/selectors/codes';
import {
  selectOwnOrders,
  selectUnassignedOrders,
  selectUnfinishedOrders,
} from '../../../shared/store/selectors/orders';
import { selectPlans } from '../../../shared/store/selectors/plans';
import { selectConflictedEntries } from '../../../shared/store/selectors/queue';
import {
  selectCanPlan,
  selectCurrentUser,
  selectIsOnline,
  selectIsReplicaComplete,
  selectSyncStatus,
} from '../../../shared/store/selectors/session';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../../shared/store/selectors/unsentWork';
import { selectActiveUsers } from '../../../shared/store/selectors/users';
import type { RootState } from '../../../shared/store/store';

export type SyncState = 'synced' | 'waiting' | 'offline' | 'attention';
export type SetupStep = 'objects' | 'plans' | 'codes' | 'users';

export function selectSyncState(state: RootState): SyncState {
  if (selectRejectedCount(state) > 0 || selectConflictedEntries(state).length > 0) {
    return 'attention';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectSyncStatus(state).error) {
    return 'attention';
  }
  const isCurrent = selectIsReplicaComplete(state) && selectWaitingCount(state) === 0;
  return isCurrent ? 'synced' : 'waiting';
}

export function selectDayPeriod(state: RootState): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(state.status.now).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

/** The user's started order, else their most urgent one, else the most urgent one they could take. */
export function selectNextOrder(state: RootState): WorkOrder | undefined {
  const ownOrders = selectOwnOrders(state);
  const otherOrders = selectCanPlan(state)
    ? selectUnfinishedOrders(state)
    : selectUnassignedOrders(state);
  return ownOrders.find(order => order.status === 'in_progress') ?? ownOrders[0] ?? otherOrders[0];
}

export function selectRemainingSetupSteps(state: RootState): SetupStep[] {
  const { objects, plans, users } = state.replica.tables;
  const steps: [SetupStep, isDone: boolean][] = [
    ['objects', objects.size > 0],
    ['plans', plans.size > 0],
    ['codes', selectCodesOfList(state, 'feedback').some(code => code.active)],
    ['users', users.size > 1],
  ];
  return steps.filter(([, isDone]) => !isDone).map(([step]) => step);
}

export const selectVisibleMenu = createSelector([selectCurrentUser], user =>
  buildMenu(user).filter(entry => !entry.hidden),
);

const selectActivePlanCount = createSelector(
  [selectPlans],
  plans => [...plans.values()].filter(plan => plan.active).length,
);

const selectOrderSummary = createSelector([selectUnfinishedOrders], orders => {
  const printCount = orders.filter(order => order.toPrint).length;
  return printCount > 0
    ? t('home.summaries.toPrint', { count: printCount })
    : t('home.summaries.open', { count: orders.length });
});

export function selectMenuSummary(state: RootState, entryId: MenuEntry['id']): string {
  if (!selectIsReplicaComplete(state)) {
    return '';
  }
  switch (entryId) {
    case 'myWork':
      return t('home.summaries.assigned', { count: selectOwnOrders(state).length });
    case 'orders':
      return selectOrderSummary(state);
    case 'plans':
      return t('home.summaries.active', { count: selectActivePlanCount(state) });
    case 'users':
      return t('home.summaries.active', { count: selectActiveUsers(state).length });
    case 'objects':
    case 'codes':
      return t(`home.summaries.${entryId}`, { count: state.replica.tables[entryId].size });
    default:
      return t(`home.summaries.${entryId}`);
  }
}
