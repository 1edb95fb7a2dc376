import type { MaintenanceObject } from '../../../shared/api/types';
import { groupBy, listDepthFirst, sortBy } from '../../../shared/domain/collections';
import { getObjectNameKey } from '../../../shared/domain/objects';

/** Returns `root` and its descendants, depth first, with siblings sorted by name. */
export function listSubtree(
  objects: Iterable<MaintenanceObject>,
  root: MaintenanceObject,
): MaintenanceObject[] {
  const childrenByParent = groupBy(objects, object => object.parentId);
  return listDepthFirst([root], ({ id }) =>
    // Between two pages of a pull the parent references can form a cycle through `root`.
    sortBy(childrenByParent.get(id) ?? [], getObjectNameKey).filter(child => child.id !== root.id),
  );
}
