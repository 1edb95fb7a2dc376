import type { MaintenanceObject } from '../../../shared/api/types';
import { groupBy } from '../../../shared/domain/collections';

/** Returns `root` and its descendants, depth first. Siblings keep their order in `objects`. */
export function listSubtree(
  objects: readonly MaintenanceObject[],
  root: MaintenanceObject,
): MaintenanceObject[] {
  const childrenByParent = groupBy(objects, object => object.parentId);
  const subtree = new Map<string, MaintenanceObject>();

  function visitObject(object: MaintenanceObject): void {
    // Between two pages of a pull the parent references can form a cycle.
    if (!subtree.has(object.id)) {
      subtree.set(object.id, object);
      childrenByParent.get(object.id)?.forEach(visitObject);
    }
  }

  visitObject(root);
  return [...subtree.values()];
}
