import type { Code, Schemas } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applyDeletedRecord, applySavedRecord } from '../../../shared/sync/recordActions';

export async function createCode(session: Session, body: Schemas['CodeRequest']): Promise<Code> {
  return applySavedRecord(session, 'codes', await session.api.post('/codes', { body }));
}

export async function updateCode(
  session: Session,
  id: string,
  body: Schemas['PatchedCodeRequest'],
): Promise<Code> {
  return applySavedRecord(
    session,
    'codes',
    await session.api.patch('/codes/{id}', { path: { id }, body }),
  );
}

export async function deleteCode(session: Session, id: string): Promise<void> {
  await session.api.delete('/codes/{id}', { path: { id } });
  applyDeletedRecord(session, 'codes', id);
}

export async function createStarterCodes(session: Session): Promise<void> {
  await session.api.post('/codes/starter');
  await session.syncNow();
}
