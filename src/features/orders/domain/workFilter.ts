import type { WorkOrder } from '../../../shared/api/types';
import { memoizeByRecord } from '../../../shared/domain/collections';
import { getObjectSearchText, isInSubtree, type ObjectsById } from '../../../shared/domain/objects';
import { filterBySearch, normalizeSearchText } from '../../../shared/domain/text';
import type { WorkItem } from './workItems';

/** The assignee key of items without an assignee. Every other key is a user id. */
export const UNASSIGNED_KEY = 'unassigned';

/** A null field matches every item. */
export interface WorkFilter {
  assigneeKey: string | null;
  locationId: string | null;
  kind: WorkOrder['kind'] | null;
  isToPrint: boolean;
}

export const EMPTY_FILTER: WorkFilter = {
  assigneeKey: null,
  locationId: null,
  kind: null,
  isToPrint: false,
};

export function countActiveFilters(filter: WorkFilter): number {
  return Object.values(filter).filter(Boolean).length;
}

export function getAssigneeKey(item: WorkItem): string {
  return item.assigneeId ?? UNASSIGNED_KEY;
}

const getItemSearchText = memoizeByRecord(({ number, title }: WorkItem) =>
  normalizeSearchText(number === null ? title : `#${number} ${title}`),
);

/** Applies every criterion except the assignee, so that the result gives each person's count. */
export function filterWorkItems(
  items: readonly WorkItem[],
  { locationId, kind, isToPrint }: WorkFilter,
  query: string,
  objects: ObjectsById,
): readonly WorkItem[] {
  function isAtLocation({ objectId }: WorkItem, rootId: string): boolean {
    const object = objects.get(objectId);
    return object !== undefined && isInSubtree(objects, object, rootId);
  }

  function getSearchText(item: WorkItem): string {
    const object = objects.get(item.objectId);
    return `${getItemSearchText(item)} ${object ? getObjectSearchText(object) : ''}`;
  }

  return filterBySearch(items, query, getSearchText).filter(
    item =>
      (kind === null || item.kind === kind) &&
      (!isToPrint || item.toPrint) &&
      (locationId === null || isAtLocation(item, locationId)),
  );
}

export function filterByAssignee(
  items: readonly WorkItem[],
  assigneeKey: string | null,
): readonly WorkItem[] {
  return assigneeKey === null ? items : items.filter(item => getAssigneeKey(item) === assigneeKey);
}
