import type { MaintenanceObject, Schemas } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applyDeletedRecord, applySavedRecord } from '../../../shared/sync/recordActions';

export async function createObject(
  session: Session,
  body: Schemas['MaintenanceObjectRequest'],
): Promise<MaintenanceObject> {
  return applySavedRecord(session, 'objects', await session.api.post('/objects', { body }));
}

export async function updateObject(
  session: Session,
  id: string,
  body: Schemas['PatchedMaintenanceObjectRequest'],
): Promise<MaintenanceObject> {
  const object = await session.api.patch('/objects/{id}', { path: { id }, body });
  return applySavedRecord(session, 'objects', object);
}

export async function duplicateObject(
  session: Session,
  id: string,
  body: Schemas['DuplicationRequest'],
): Promise<MaintenanceObject> {
  const duplicate = await session.api.post('/objects/{id}/duplicate', { path: { id }, body });
  return applySavedRecord(session, 'objects', duplicate);
}

export async function retireObject(
  session: Session,
  id: string,
  body: Schemas['RetirementRequest'],
): Promise<MaintenanceObject> {
  const object = await session.api.post('/objects/{id}/retire', { path: { id }, body });
  return applySavedRecord(session, 'objects', object);
}

export async function deleteObject(session: Session, id: string): Promise<void> {
  await session.api.delete('/objects/{id}', { path: { id } });
  applyDeletedRecord(session, 'objects', id);
}
