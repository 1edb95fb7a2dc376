import type { WorkOrder } from '../../../shared/api/types';
import { groupBy } from '../../../shared/domain/collections';
import { getAncestors, type ObjectsById } from '../../../shared/domain/objects';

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
