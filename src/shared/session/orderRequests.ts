import type { Schemas, WorkOrder } from '../api/types';
import { applySavedRecord } from '../sync/recordActions';
import type { Session } from './Session';

export async function updateOrder(
  session: Session,
  id: string,
  body: Schemas['PatchedWorkOrderRequest'],
): Promise<WorkOrder> {
  const order = await session.api.patch('/orders/{id}', { path: { id }, body });
  return applySavedRecord(session, 'orders', order);
}
