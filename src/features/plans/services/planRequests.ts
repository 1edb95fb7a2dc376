import type { MaintenancePlan, Schemas } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applyDeletedRecord, applySavedRecord } from '../../../shared/sync/recordActions';

export async function createPlan(
  session: Session,
  body: Schemas['MaintenancePlanRequest'],
): Promise<MaintenancePlan> {
  return applySavedRecord(session, 'plans', await session.api.post('/plans', { body }));
}

export async function updatePlan(
  session: Session,
  id: string,
  body: Schemas['PatchedMaintenancePlanRequest'],
): Promise<MaintenancePlan> {
  const plan = await session.api.patch('/plans/{id}', { path: { id }, body });
  return applySavedRecord(session, 'plans', plan);
}

export async function deletePlan(session: Session, id: string): Promise<void> {
  await session.api.delete('/plans/{id}', { path: { id } });
  applyDeletedRecord(session, 'plans', id);
}
