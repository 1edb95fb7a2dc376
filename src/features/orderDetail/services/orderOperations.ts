/** Field work on an order. All of it goes through the queue. */
import { v4 as createUuid } from 'uuid';

import type { Resource, Schemas, StepResult } from '../../../shared/api/types';
import type { OperationDraft } from '../../../shared/domain/operations';
import type { Session } from '../../../shared/session/Session';
import { selectOrders } from '../../../shared/store/selectors/orders';
import { enqueueOperations } from '../../../shared/sync/queueActions';

interface StepReading {
  step: StepResult;
  measuredValue: string;
  toolObjectId: string | null;
  /** The step's earlier reading on this order, which the new one corrects. */
  storedResource: Resource | undefined;
}

function buildTarget(
  { store }: Session,
  orderId: string,
): { recordId: string; baseVersion?: number } {
  return { recordId: orderId, baseVersion: selectOrders(store.getState()).get(orderId)?.version };
}

/** Working on the checklist of an open order starts it. */
function enqueueChecklistWork(
  session: Session,
  orderId: string,
  drafts: OperationDraft[],
): Promise<void> {
  const isOpen = selectOrders(session.store.getState()).get(orderId)?.status === 'open';
  const start = { ...buildTarget(session, orderId), type: 'order.start' } as const;
  return enqueueOperations(session, isOpen ? [start, ...drafts] : drafts);
}

export function startOrder(session: Session, orderId: string): Promise<void> {
  return enqueueChecklistWork(session, orderId, []);
}

export function changeStep(
  session: Session,
  orderId: string,
  payload: Schemas['StepChangeRequest'],
): Promise<void> {
  return enqueueChecklistWork(session, orderId, [
    { ...buildTarget(session, orderId), type: 'order.step', payload },
  ]);
}

/** Stores the reading as a measurement resource, and marks its step OK if it has no outcome. */
export function recordStepReading(
  session: Session,
  orderId: string,
  { step, storedResource, ...values }: StepReading,
): Promise<void> {
  const target = buildTarget(session, orderId);
  const resourceDraft: OperationDraft = storedResource
    ? {
        type: 'resource.update',
        recordId: storedResource.id,
        baseVersion: storedResource.version,
        payload: values,
      }
    : {
        type: 'resource.create',
        recordId: createUuid(),
        baseVersion: target.baseVersion,
        payload: {
          parentType: 'work_order',
          parentId: orderId,
          kind: 'measurement',
          stepId: step.id,
          measurementName: step.text,
          ...step.measurement,
          ...values,
        },
      };
  const stepDraft: OperationDraft = {
    ...target,
    type: 'order.step',
    payload: { stepId: step.id, outcome: 'ok' },
  };
  return enqueueChecklistWork(
    session,
    orderId,
    step.done ? [resourceDraft] : [resourceDraft, stepDraft],
  );
}

export function setOrderCodes(
  session: Session,
  orderId: string,
  payload: Schemas['OrderCodesRequest'],
): Promise<void> {
  return enqueueOperations(session, [
    { ...buildTarget(session, orderId), type: 'order.codes', payload },
  ]);
}

/** The payload repeats `feedbackCodeId`, in case another device has cleared it meanwhile. */
export function completeOrder(
  session: Session,
  orderId: string,
  feedbackCodeId: string | null,
): Promise<void> {
  return enqueueOperations(session, [
    { ...buildTarget(session, orderId), type: 'order.complete', payload: { feedbackCodeId } },
  ]);
}

export function cancelOrder(
  session: Session,
  orderId: string,
  payload: Schemas['CancellationRequest'],
): Promise<void> {
  return enqueueOperations(session, [
    { ...buildTarget(session, orderId), type: 'order.cancel', payload },
  ]);
}
