import type { Schemas, StepResult, WorkOrder } from '../api/types';
import type { Operation, OperationOf } from './operations';

type OrdersById = ReadonlyMap<string, WorkOrder>;

/** Returns `orders` as they will be once the server has applied `operations` of `userId`. */
export function projectOrders(
  orders: OrdersById,
  operations: readonly Operation[],
  userId: string,
): OrdersById {
  if (operations.length === 0) {
    return orders;
  }
  const projectedOrders = new Map(orders);
  for (const operation of operations) {
    const order = projectedOrders.get(operation.recordId);
    if (operation.type === 'event.create') {
      const followUpOrder = buildFollowUpOrder(operation);
      if (followUpOrder && !projectedOrders.has(followUpOrder.id)) {
        projectedOrders.set(followUpOrder.id, followUpOrder);
      }
    } else if (order && order.status !== 'done') {
      projectedOrders.set(order.id, applyOperation(order, operation, userId));
    }
  }
  return projectedOrders;
}

function applyOperation(order: WorkOrder, operation: Operation, userId: string): WorkOrder {
  const { recordedAt } = operation;
  switch (operation.type) {
    case 'order.start':
      if (order.status !== 'open') {
        return order;
      }
      return {
        ...order,
        status: 'in_progress',
        startedAt: recordedAt,
        startedBy: userId,
        assigneeId: order.assigneeId ?? userId,
      };
    case 'order.step': {
      const stepResults = order.stepResults.map(step =>
        step.id === operation.payload.stepId
          ? applyStepChange(step, operation.payload, userId, recordedAt)
          : step,
      );
      return {
        ...order,
        stepResults,
        hasFailedStep: stepResults.some(step => step.outcome === 'not_ok'),
      };
    }
    case 'order.codes':
      return { ...order, ...operation.payload };
    case 'order.complete':
      return {
        ...order,
        ...operation.payload,
        status: 'done',
        completedAt: recordedAt,
        completedBy: userId,
        toPrint: false,
      };
    case 'order.cancel':
      return {
        ...order,
        status: 'cancelled',
        cancelledAt: recordedAt,
        cancelledBy: userId,
        cancelNote: operation.payload.note,
        toPrint: false,
      };
    default:
      return order;
  }
}

function applyStepChange(
  step: StepResult,
  { outcome, note = step.note }: Schemas['StepChangeRequest'],
  userId: string,
  recordedAt: string,
): StepResult {
  if (outcome === undefined) {
    return { ...step, note };
  }
  const done = outcome !== null;
  return {
    ...step,
    note,
    outcome,
    done,
    markedBy: done ? userId : null,
    markedAt: done ? recordedAt : null,
  };
}

function buildFollowUpOrder({
  payload,
  recordedAt,
}: OperationOf<'event.create'>): WorkOrder | null {
  if (!payload.followUp?.id) {
    return null;
  }
  const { id, title, dueDate } = payload.followUp;
  const { objectId, description } = payload;
  return { ...NEW_ORDER, id, title, dueDate, objectId, description, createdAt: recordedAt };
}

/** The values that the server gives a new order without a plan. */
export const NEW_ORDER: Omit<WorkOrder, 'id' | 'objectId' | 'title' | 'dueDate' | 'createdAt'> = {
  version: 0,
  number: null,
  planId: null,
  description: '',
  kind: 'maintenance',
  isCalibration: false,
  skippedCycleCount: 0,
  assigneeId: null,
  status: 'open',
  stepResults: [],
  hasFailedStep: false,
  hasOutOfLimit: false,
  causeCodeId: null,
  faultCodeId: null,
  feedbackCodeId: null,
  startedAt: null,
  startedBy: null,
  completedAt: null,
  completedBy: null,
  cancelledAt: null,
  cancelledBy: null,
  cancelNote: '',
  receivedAt: null,
  recipientGroupId: null,
  emailStatus: 'none',
  emailError: '',
  pdfSentAt: null,
  printerId: null,
  toPrint: false,
};
