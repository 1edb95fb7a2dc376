import type { MaintenanceObject, ObjectType, Resource } from '../api/types';
import { memoizeByRecord } from './collections';
import { getNaturalSortKey, normalizeSearchText } from './text';

export type ObjectsById = ReadonlyMap<string, MaintenanceObject>;
type CalibrationState = Resource['toolCalibrationState'];

/** Returns the ancestors, root first. Between two pages of a pull the chain can break or loop. */
export function getAncestors(objects: ObjectsById, object: MaintenanceObject): MaintenanceObject[] {
  const ancestors: MaintenanceObject[] = [];
  let parent = getParent(objects, object);
  while (parent && !ancestors.includes(parent)) {
    ancestors.unshift(parent);
    parent = getParent(objects, parent);
  }
  return ancestors;
}

function getParent(
  objects: ObjectsById,
  { parentId }: MaintenanceObject,
): MaintenanceObject | undefined {
  return parentId === null ? undefined : objects.get(parentId);
}

/** Returns whether `object` is the object `rootId` or one of its descendants. */
export function isInSubtree(
  objects: ObjectsById,
  object: MaintenanceObject,
  rootId: string,
): boolean {
  return object.id === rootId || getAncestors(objects, object).some(({ id }) => id === rootId);
}

export const getObjectSearchText = memoizeByRecord((object: MaintenanceObject) =>
  normalizeSearchText(`${object.name} ${object.code} ${object.serialNo} ${object.manufacturer}`),
);

export const getObjectNameKey = memoizeByRecord((object: MaintenanceObject) =>
  getNaturalSortKey(object.name),
);

export function getCalibrationState(object: MaintenanceObject, day: string): CalibrationState {
  if (object.calibrationResult !== 'passed') {
    return object.calibrationResult;
  }
  return object.calibratedUntil !== null && day <= object.calibratedUntil ? 'valid' : 'overdue';
}

export function isToolType(type: ObjectType | undefined): boolean {
  return type === 'tool' || type === 'measuring_instrument';
}
