/** The items of the Work Orders list: existing orders, and those that plans have yet to generate. */
import { parseISO } from 'date-fns/parseISO';

import type { MaintenancePlan, Schemas, WorkOrder } from '../../../shared/api/types';
import { memoizeByRecord } from '../../../shared/domain/collections';
import { toIsoDate } from '../../../shared/domain/dates';
import { getClosingInstant } from '../../../shared/domain/orders';

export interface ForecastEntry extends Pick<
  WorkOrder,
  'id' | 'number' | 'title' | 'objectId' | 'kind' | 'assigneeId' | 'dueDate' | 'toPrint'
> {
  plan: MaintenancePlan;
}

export type WorkItem = WorkOrder | ForecastEntry;

export function isForecastEntry(item: WorkItem): item is ForecastEntry {
  return 'plan' in item;
}

export function isOrder(item: WorkItem): item is WorkOrder {
  return !isForecastEntry(item);
}

/** Omits the forecast of a plan that is not in `plans` yet. */
export function buildForecastEntries(
  forecasts: readonly Schemas['PlanForecast'][],
  plans: ReadonlyMap<string, MaintenancePlan>,
): ForecastEntry[] {
  return forecasts.flatMap(({ planId, dueDates }) => {
    const plan = plans.get(planId);
    if (!plan) {
      return [];
    }
    return dueDates.map(dueDate => ({
      id: `${planId}/${dueDate}`,
      number: null,
      title: plan.title,
      objectId: plan.objectId,
      kind: plan.kind,
      assigneeId: plan.defaultAssigneeId,
      dueDate,
      toPrint: false,
      plan,
    }));
  });
}

const getOrderDay = memoizeByRecord((order: WorkOrder) => {
  const closedAt = getClosingInstant(order);
  return closedAt === null ? order.dueDate : toIsoDate(parseISO(closedAt));
});

/** Returns the day that the item's card shows: the closing day, or else the due date. */
export function getCalendarDay(item: WorkItem): string {
  return isOrder(item) ? getOrderDay(item) : item.dueDate;
}

export interface WorkItemCounts {
  orderCount: number;
  forecastCount: number;
}

export function countWorkItems(items: readonly WorkItem[]): WorkItemCounts {
  const orderCount = items.filter(isOrder).length;
  return { orderCount, forecastCount: items.length - orderCount };
}
