import type { RowOf, Schemas } from '../../../shared/api/types';
import type { PresetTable } from '../../../shared/domain/presets';
import type { Session } from '../../../shared/session/Session';
import { applyDeletedRecord, applySavedRecord } from '../../../shared/sync/recordActions';

export async function createRecipientGroup(
  session: Session,
  body: Schemas['RecipientGroupRequest'],
): Promise<RowOf<'recipients'>> {
  return applySavedRecord(session, 'recipients', await session.api.post('/recipients', { body }));
}

export async function updateRecipientGroup(
  session: Session,
  id: string,
  body: Schemas['PatchedRecipientGroupRequest'],
): Promise<RowOf<'recipients'>> {
  const group = await session.api.patch('/recipients/{id}', { path: { id }, body });
  return applySavedRecord(session, 'recipients', group);
}

export async function createPrinter(
  session: Session,
  body: Schemas['PrinterPresetRequest'],
): Promise<RowOf<'printers'>> {
  return applySavedRecord(session, 'printers', await session.api.post('/printers', { body }));
}

export async function updatePrinter(
  session: Session,
  id: string,
  body: Schemas['PatchedPrinterPresetRequest'],
): Promise<RowOf<'printers'>> {
  const printer = await session.api.patch('/printers/{id}', { path: { id }, body });
  return applySavedRecord(session, 'printers', printer);
}

export async function deletePreset(
  session: Session,
  table: PresetTable,
  id: string,
): Promise<void> {
  await session.api.delete(`/${table}/{id}`, { path: { id } });
  applyDeletedRecord(session, table, id);
}
