import type { Schemas } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { applySavedRecord } from '../../../shared/sync/recordActions';

export async function sendOrder(
  session: Session,
  id: string,
  body: Schemas['SendOrderRequest'],
): Promise<void> {
  applySavedRecord(
    session,
    'orders',
    await session.api.post('/orders/{id}/send', { path: { id }, body }),
  );
}
