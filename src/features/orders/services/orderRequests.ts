import type { Schemas, WorkOrder } from '../../../shared/api/types';
import type { Session } from '../../../shared/session/Session';
import { recordsChanged } from '../../../shared/store/replica';
import { applySavedRecord } from '../../../shared/sync/recordActions';

export async function createOrder(
  session: Session,
  body: Schemas['WorkOrderRequest'],
): Promise<WorkOrder> {
  return applySavedRecord(session, 'orders', await session.api.post('/orders', { body }));
}

export async function updateOrders(
  session: Session,
  body: Schemas['OrderBulkUpdateRequest'],
): Promise<void> {
  const { results } = await session.api.post('/orders/bulk-update', { body });
  session.store.dispatch(recordsChanged({ records: { orders: results } }));
  session.requestSync();
}

interface ClosedOrderQuery {
  receivedBefore: string;
  search: string;
  assigneeId: string | undefined;
  limit: number;
  offset: number;
}

/** Puts one page of closed orders in the store, and returns that page. */
export async function loadClosedOrders(
  { api, store }: Session,
  query: ClosedOrderQuery,
): Promise<Schemas['PaginatedWorkOrderList']> {
  const page = await api.get('/orders', { query });
  store.dispatch(recordsChanged({ records: { orders: page.results } }));
  return page;
}
