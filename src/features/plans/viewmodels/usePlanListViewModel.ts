import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import type { MaintenancePlan } from '../../../shared/api/types';
import { memoizeByRecord, sortBy } from '../../../shared/domain/collections';
import { getObjectSearchText } from '../../../shared/domain/objects';
import { filterBySearch, normalizeSearchText } from '../../../shared/domain/text';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectPlans } from '../../../shared/store/selectors/plans';
import { selectCanPlan } from '../../../shared/store/selectors/session';

interface PlanListViewModel {
  query: string;
  setQuery: (query: string) => void;
  matchingPlans: readonly MaintenancePlan[];
  activeCount: number;
  inactiveCount: number;
  hasPlans: boolean;
  canPlan: boolean;
}

const getNormalizedTitle = memoizeByRecord((plan: MaintenancePlan) =>
  normalizeSearchText(plan.title),
);

/** Active plans come first, and each part is sorted by `nextDue`. */
const selectPlanList = createSelector([selectPlans], plansById => {
  const plans = sortBy(plansById.values(), plan => plan.nextDue + getNormalizedTitle(plan));
  const activePlans = plans.filter(plan => plan.active);
  return {
    plans: activePlans.concat(plans.filter(plan => !plan.active)),
    activeCount: activePlans.length,
  };
});

export function usePlanListViewModel(): PlanListViewModel {
  const [query, setQuery] = useState('');
  const { plans, activeCount } = useAppSelector(selectPlanList);
  const objects = useAppSelector(selectObjects);
  const matchingPlans = useMemo(
    () =>
      filterBySearch(plans, query, plan => {
        const object = objects.get(plan.objectId);
        return `${getNormalizedTitle(plan)} ${object ? getObjectSearchText(object) : ''}`;
      }),
    [plans, query, objects],
  );
  return {
    query,
    setQuery,
    matchingPlans,
    activeCount,
    inactiveCount: plans.length - activeCount,
    hasPlans: plans.length > 0,
    canPlan: useAppSelector(selectCanPlan),
  };
}
