import type { MaintenanceObject, RowOf } from '../../../shared/api/types';
import { groupBy, memoizeByRecord } from '../../../shared/domain/collections';
import { getObjectNameKey } from '../../../shared/domain/objects';
import { getNaturalSortKey } from '../../../shared/domain/text';
import type { NextDueDates } from './dueWork';

export const SORT_FIELDS = ['name', 'code', 'type', 'nextDue', 'lastEvent'] as const;

export type SortField = (typeof SORT_FIELDS)[number];
export type SortDirection = 'ascending' | 'descending';
/** A `SortField`, with a leading "-" for descending order. */
export type ObjectSort = RowOf<'selections'>['sort'];

type SortKeyGetter = (object: MaintenanceObject, nextDueDates?: NextDueDates) => string | null;

const SORT_KEY_GETTERS: Record<SortField, SortKeyGetter> = {
  name: getObjectNameKey,
  code: memoizeByRecord((object: MaintenanceObject) => getNaturalSortKey(object.code)),
  type: object => object.type,
  nextDue: (object, nextDueDates) => nextDueDates?.get(object.id) ?? null,
  lastEvent: object => object.lastEventAt,
};

export function parseSort(sort: ObjectSort): { field: SortField; direction: SortDirection } {
  return {
    field: sort.replace('-', '') as SortField,
    direction: sort.startsWith('-') ? 'descending' : 'ascending',
  };
}

export function buildSort(field: SortField, direction: SortDirection): ObjectSort {
  return direction === 'descending' ? `-${field}` : field;
}

/** In both directions, ties keep the order of `objects` and missing values come last. */
export function sortObjects(
  objects: Iterable<MaintenanceObject>,
  sort: ObjectSort,
  nextDueDates?: NextDueDates,
): readonly MaintenanceObject[] {
  const { field, direction } = parseSort(sort);
  const getSortKey = SORT_KEY_GETTERS[field];
  const objectsByKey = groupBy(objects, object => getSortKey(object, nextDueDates));
  // Plain strings sort without a comparator, whose calls dominate on an engine without a JIT.
  const keys = [...objectsByKey.keys()].filter(key => key !== null).sort();
  if (direction === 'descending') {
    keys.reverse();
  }
  return [...keys, null].flatMap(key => objectsByKey.get(key) ?? []);
}
