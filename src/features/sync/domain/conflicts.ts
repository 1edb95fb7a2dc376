import type { WorkOrder } from '../../../shared/api/types';
import type { Operation } from '../../../shared/domain/operations';

type ConflictKind =
  | 'merged'
  | 'completionWon'
  | 'cancelled'
  | 'alreadyCancelled'
  | 'lateEntry'
  | 'resourceOverwritten';

/** Returns the id of the order or resource that two devices changed. */
export function getConflictTargetId(operation: Operation): string {
  return operation.type === 'resource.create' ? operation.payload.parentId : operation.recordId;
}

/** `operations` of `userId` conflicted on one record. `order` is that record, if it is an order. */
export function classifyConflict(
  operations: readonly Operation[],
  order: WorkOrder | undefined,
  userId: string,
): ConflictKind {
  const types = new Set(operations.map(operation => operation.type));
  if (types.has('resource.update') || types.has('resource.delete')) {
    return 'resourceOverwritten';
  }
  if (types.has('resource.create')) {
    return 'lateEntry';
  }
  if (!order?.cancelledAt) {
    return 'merged';
  }
  if (types.has('order.complete')) {
    return 'completionWon';
  }
  if (!types.has('order.cancel')) {
    return 'cancelled';
  }
  return order.cancelledBy === userId ? 'merged' : 'alreadyCancelled';
}
