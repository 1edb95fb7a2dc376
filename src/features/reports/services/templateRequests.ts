import type { Session } from '../../../shared/session/Session';
import { applyDeletedRecord, applySavedRecord } from '../../../shared/sync/recordActions';
import type { NamedDefinition, ReportTemplate } from '../domain/types';

export async function createTemplate(
  session: Session,
  body: NamedDefinition & { id: string },
): Promise<ReportTemplate> {
  return applySavedRecord(session, 'templates', await session.api.post('/templates', { body }));
}

export async function updateTemplate(
  session: Session,
  id: string,
  body: Partial<NamedDefinition>,
): Promise<ReportTemplate> {
  const template = await session.api.patch('/templates/{id}', { path: { id }, body });
  return applySavedRecord(session, 'templates', template);
}

export async function deleteTemplate(session: Session, id: string): Promise<void> {
  await session.api.delete('/templates/{id}', { path: { id } });
  applyDeletedRecord(session, 'templates', id);
}
