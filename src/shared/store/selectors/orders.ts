import { createSelector } from '@reduxjs/toolkit';

import { compareByDueDate, getDueState, isUnfinished } from '../../domain/orders';
import { projectOrders } from '../../domain/projectOrders';
import { projectLimitFlags } from '../../domain/projectResources';
import type { RootState } from '../store';
import { createOperationSelector } from './queue';
import { selectChangedResourceLists } from './resources';
import { selectDueWindow, selectUserId } from './session';

const selectProjectedOrders = createSelector(
  [
    (state: RootState) => state.replica.tables.orders,
    createOperationSelector(/^order\.|^event\.create$/),
    selectUserId,
  ],
  projectOrders,
);

/** Orders by id, with the queue applied. */
export const selectOrders = createSelector(
  [selectProjectedOrders, selectChangedResourceLists],
  projectLimitFlags,
);

/** Sorted by due date, so overdue orders come first. */
export const selectUnfinishedOrders = createSelector([selectOrders], orders =>
  [...orders.values()].filter(isUnfinished).sort(compareByDueDate),
);

export const selectOverdueOrders = createSelector(
  [selectUnfinishedOrders, selectDueWindow],
  (orders, dueWindow) =>
    orders.filter(order => getDueState(order.dueDate, dueWindow) === 'overdue'),
);

export const selectDueOrders = createSelector(
  [selectUnfinishedOrders, selectDueWindow],
  (orders, dueWindow) => orders.filter(order => getDueState(order.dueDate, dueWindow) === 'due'),
);

export const selectOwnOrders = createSelector(
  [selectUnfinishedOrders, selectUserId],
  (orders, userId) => orders.filter(order => order.assigneeId === userId),
);

export const selectUnassignedOrders = createSelector([selectUnfinishedOrders], orders =>
  orders.filter(order => order.assigneeId === null),
);
