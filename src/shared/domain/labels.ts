import type { MaintenanceObject } from '../api/types';
import type { ObjectsById } from './objects';

const OBJECT_LABEL_PREFIX = 'wrenchline:object:';

/** `labelText` is a Wrenchline label's content, a code or a serial number, in any letter case. */
export function findObjectsByLabel(objects: ObjectsById, labelText: string): MaintenanceObject[] {
  const text = labelText.trim().toLowerCase();
  if (text === '') {
    return [];
  }
  if (text.startsWith(OBJECT_LABEL_PREFIX)) {
    const object = objects.get(text.slice(OBJECT_LABEL_PREFIX.length));
    return object ? [object] : [];
  }
  return [...objects.values()].filter(
    ({ code, serialNo }) => code.toLowerCase() === text || serialNo.toLowerCase() === text,
  );
}

export function isWrenchlineLabel(labelText: string): boolean {
  return labelText.trim().toLowerCase().startsWith(OBJECT_LABEL_PREFIX);
}
