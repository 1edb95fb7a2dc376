import { createSelector } from '@reduxjs/toolkit';

import { computeNextDueDates } from '../../domain/plans';
import type { RootState } from '../store';
import type { Tables } from '../tables';
import { selectObjects } from './objects';
import { selectUnfinishedOrders } from './orders';

export const selectPlans = (state: RootState): Tables['plans'] => state.replica.tables.plans;

export const selectNextDueDates = createSelector(
  [selectObjects, selectPlans, selectUnfinishedOrders],
  computeNextDueDates,
);
