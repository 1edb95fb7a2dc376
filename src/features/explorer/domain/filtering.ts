import type { MaintenanceObject, Schemas } from '../../../shared/api/types';
import { addCalendarDays } from '../../../shared/domain/dates';
import { getCalibrationState, getObjectSearchText } from '../../../shared/domain/objects';
import { filterBySearch } from '../../../shared/domain/text';
import type { NextDueDates } from './dueWork';
import { type ChildrenByParentId, collectSubtreeIds } from './tree';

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

export interface FilterContext {
  childrenByParentId: ChildrenByParentId;
  nextDueDates: NextDueDates;
  today: string;
}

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

/** Returns the objects that meet every criterion of `filter`, in the order of `objects`. */
export function filterObjects(
  objects: readonly MaintenanceObject[],
  filter: ObjectFilter,
  { childrenByParentId, nextDueDates, today }: FilterContext,
): readonly MaintenanceObject[] {
  const { types, statuses, locationId, dueWindow, calibrationStates, text } = filter;
  let matches = objects;
  if (types.length > 0) {
    matches = matches.filter(object => types.includes(object.type));
  }
  if (statuses.length > 0) {
    matches = matches.filter(object => statuses.includes(object.status));
  }
  if (calibrationStates.length > 0) {
    const states = new Set<string>(calibrationStates);
    matches = matches.filter(object => states.has(getCalibrationState(object, today)));
  }
  if (locationId !== null) {
    const subtreeIds = collectSubtreeIds(childrenByParentId, locationId);
    matches = matches.filter(object => subtreeIds.has(object.id));
  }
  if (dueWindow !== 'any') {
    const lastDay = addCalendarDays(today, LAST_DAY_OFFSETS[dueWindow]);
    matches = matches.filter(object => {
      const nextDue = nextDueDates.get(object.id);
      return nextDue !== undefined && nextDue <= lastDay;
    });
  }
  return filterBySearch(matches, text, getObjectSearchText);
}
