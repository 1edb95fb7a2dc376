import type { RowOf, Schemas } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applyDeletedRecord, applySavedRecord } from '../../../shared/sync/recordActions';
import type { Position } from '../domain/tileLayout';

export type SavedSelection = RowOf<'selections'>;

export async function saveTilePosition(
  session: Session,
  id: string,
  { x, y }: Position,
): Promise<void> {
  const body = { navX: x, navY: y };
  const object = await session.api.patch('/objects/{id}', { path: { id }, body });
  applySavedRecord(session, 'objects', object);
}

export async function createSelection(
  session: Session,
  body: Schemas['SavedSelectionRequest'],
): Promise<SavedSelection> {
  return applySavedRecord(session, 'selections', await session.api.post('/selections', { body }));
}

export async function updateSelection(
  session: Session,
  id: string,
  body: Schemas['PatchedSavedSelectionRequest'],
): Promise<SavedSelection> {
  const selection = await session.api.patch('/selections/{id}', { path: { id }, body });
  return applySavedRecord(session, 'selections', selection);
}

export async function deleteSelection(session: Session, id: string): Promise<void> {
  await session.api.delete('/selections/{id}', { path: { id } });
  applyDeletedRecord(session, 'selections', id);
}
