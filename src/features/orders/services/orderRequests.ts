import type { Schemas, WorkOrder } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applySavedRecord } from '../../../shared/sync/recordActions';

export async function createOrder(
  session: Session,
  body: Schemas['WorkOrderRequest'],
): Promise<WorkOrder> {
  return applySavedRecord(session, 'orders', await session.api.post('/orders', { body }));
}
