import type { MaintenancePlan, WorkOrder } from '../../../shared/api/types';
import { groupBy } from '../../../shared/domain/collections';
import { getAncestors, type ObjectsById } from '../../../shared/domain/objects';

/** By object id. An object without due work has no entry. */
export type NextDueDates = ReadonlyMap<string, string>;

/** Ignores the plans of a retired object, because they generate no orders. */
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
    if (plan.active && objects.get(plan.objectId)?.status !== 'retired') {
      keepEarliestDate(plan.objectId, plan.nextDue);
    }
  }
  return dates;
}

/** Returns, by object id, how many of `orders` belong to the object or its descendants. */
export function countOrdersBySubtree(
  objects: ObjectsById,
  orders: readonly WorkOrder[],
): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const [objectId, objectOrders] of groupBy(orders, order => order.objectId)) {
    const object = objects.get(objectId);
    const path = object ? [...getAncestors(objects, object), object] : [];
    path.forEach(({ id }) => counts.set(id, (counts.get(id) ?? 0) + objectOrders.length));
  }
  return counts;
}
