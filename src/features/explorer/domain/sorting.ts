import type { MaintenanceObject, RowOf } from '../../../shared/api/types';
import { groupBy, memoizeByRecord } from '../../../shared/domain/collections';
import { getObjectNameKey } from '../../../shared/domain/objects';
import type { NextDueDates } from '../../../shared/domain/plans';
import { getNaturalSortKey } from '../../../shared/domain/text';
import type { ObjectNode } from './tree';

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

/** Nodes with equal sort keys form one group, so both directions come from one sort. */
interface SortGroups {
  ascendingGroups: readonly ObjectNode[][];
  nodesWithoutKey: readonly ObjectNode[];
}

export function buildSortGroups(
  nodes: readonly ObjectNode[],
  field: SortField,
  nextDueDates?: NextDueDates,
): SortGroups {
  const getSortKey = SORT_KEY_GETTERS[field];
  const nodesByKey = groupBy(nodes, node => getSortKey(node.object, nextDueDates));
  // Plain strings sort without a comparator, whose calls dominate on an engine without a JIT.
  const keys = [...nodesByKey.keys()].filter(key => key !== null).sort();
  return {
    ascendingGroups: keys.map(key => nodesByKey.get(key) ?? []),
    nodesWithoutKey: nodesByKey.get(null) ?? [],
  };
}

/** In both directions, ties keep their order and missing values come last. */
export function flattenSortGroups(
  { ascendingGroups, nodesWithoutKey }: SortGroups,
  direction: SortDirection,
): readonly ObjectNode[] {
  const groups = direction === 'ascending' ? ascendingGroups : [...ascendingGroups].reverse();
  return groups.flat().concat(nodesWithoutKey);
}
