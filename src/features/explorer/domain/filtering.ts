import type { Schemas } from '../../../shared/api/types';
import { addCalendarDays } from '../../../shared/domain/dates';
import { getCalibrationState } from '../../../shared/domain/objects';
import type { NextDueDates } from '../../../shared/domain/plans';
import { filterBySearch } from '../../../shared/domain/text';
import { isNodeInSubtree, type ObjectNode } from './tree';

export type ObjectFilter = Schemas['SelectionFilter'];

export const EMPTY_OBJECT_FILTER: ObjectFilter = {
  types: [],
  statuses: [],
  locationId: null,
  dueWindow: 'any',
  calibrationStates: [],
  text: '',
};

/** Days from today to the window's last day. A window has no first day, so it covers overdue work. */
const LAST_DAY_OFFSETS = { overdue: -1, '7_days': 7, '30_days': 30 };

export function countFilterCriteria(filter: ObjectFilter): number {
  return [
    filter.types.length > 0,
    filter.statuses.length > 0,
    filter.locationId !== null,
    filter.dueWindow !== 'any',
    filter.calibrationStates.length > 0,
    filter.text.trim() !== '',
  ].filter(Boolean).length;
}

/** Returns the nodes that meet every criterion of `filter`, in the order of `nodes`. */
export function filterNodes(
  nodes: readonly ObjectNode[],
  filter: ObjectFilter,
  nextDueDates: NextDueDates,
  today: string,
): readonly ObjectNode[] {
  const { types, statuses, locationId, dueWindow, calibrationStates, text } = filter;
  let matches = nodes;
  if (types.length > 0) {
    matches = matches.filter(({ object }) => types.includes(object.type));
  }
  if (statuses.length > 0) {
    matches = matches.filter(({ object }) => statuses.includes(object.status));
  }
  if (calibrationStates.length > 0) {
    const states = new Set<string>(calibrationStates);
    matches = matches.filter(({ object }) => states.has(getCalibrationState(object, today)));
  }
  if (locationId !== null) {
    const location = nodes.find(node => node.id === locationId);
    matches = location ? matches.filter(node => isNodeInSubtree(node, location)) : [];
  }
  if (dueWindow !== 'any') {
    const lastDay = addCalendarDays(today, LAST_DAY_OFFSETS[dueWindow]);
    matches = matches.filter(node => {
      const nextDue = nextDueDates.get(node.id);
      return nextDue !== undefined && nextDue <= lastDay;
    });
  }
  return filterBySearch(matches, text, node => node.searchText);
}
