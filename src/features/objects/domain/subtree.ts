import type { MaintenanceObject } from '../../../shared/api/types';
import { groupBy, sortBy } from '../../../shared/domain/collections';
import { getObjectNameKey } from '../../../shared/domain/objects';

/** Returns `root` and its descendants, depth first, with siblings sorted by name. */
export function listSubtree(
  objects: Iterable<MaintenanceObject>,
  root: MaintenanceObject,
): MaintenanceObject[] {
  const childrenByParent = groupBy(objects, object => object.parentId);
  const subtree = new Map<string, MaintenanceObject>();

  function visitObject(object: MaintenanceObject): void {
    // Between two pages of a pull the parent references can form a cycle.
    if (!subtree.has(object.id)) {
      subtree.set(object.id, object);
      sortBy(childrenByParent.get(object.id) ?? [], getObjectNameKey).forEach(visitObject);
    }
  }

  visitObject(root);
  return [...subtree.values()];
}
