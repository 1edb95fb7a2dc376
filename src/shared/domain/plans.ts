import type { MaintenanceObject, MaintenancePlan, WorkOrder } from '../api/types';
import type { ObjectsById } from './objects';

export function isGenerating(
  plan: MaintenancePlan,
  object: MaintenanceObject | undefined,
): boolean {
  return plan.active && object?.status !== 'retired';
}

/** By object id. An object without due work has no entry. */
export type NextDueDates = ReadonlyMap<string, string>;

/** Takes the earliest date of each object's unfinished orders and generating plans. */
export function computeNextDueDates(
  objects: ObjectsById,
  plans: ReadonlyMap<string, MaintenancePlan>,
  unfinishedOrders: readonly WorkOrder[],
): NextDueDates {
  const dates = new Map<string, string>();

  function keepEarliestDate(objectId: string, date: string): void {
    const earliestDate = dates.get(objectId);
    if (earliestDate === undefined || date < earliestDate) {
      dates.set(objectId, date);
    }
  }

  unfinishedOrders.forEach(order => keepEarliestDate(order.objectId, order.dueDate));
  for (const plan of plans.values()) {
    if (isGenerating(plan, objects.get(plan.objectId))) {
      keepEarliestDate(plan.objectId, plan.nextDue);
    }
  }
  return dates;
}
