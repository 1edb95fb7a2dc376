import type { Event } from '../api/types';
import type { Operation, OperationOf } from './operations';

type EventsById = ReadonlyMap<string, Event>;

/** Returns `events` as they will be once the server has applied `operations` of `userId`. */
export function projectEvents(
  events: EventsById,
  operations: readonly Operation[],
  userId: string,
): EventsById {
  if (operations.length === 0) {
    return events;
  }
  const projectedEvents = new Map(events);
  for (const operation of operations) {
    const event = projectedEvents.get(operation.recordId);
    if (operation.type === 'event.create' && !event) {
      projectedEvents.set(operation.recordId, buildQueuedEvent(operation, userId));
    } else if (operation.type === 'event.void' && event) {
      projectedEvents.set(event.id, {
        ...event,
        voidedAt: operation.recordedAt,
        voidedBy: userId,
        voidReason: operation.payload.reason,
      });
    }
  }
  return projectedEvents;
}

function buildQueuedEvent(
  { recordId, recordedAt, payload }: OperationOf<'event.create'>,
  userId: string,
): Event {
  const { followUp, ...values } = payload;
  return {
    workOrderId: null,
    causeCodeId: null,
    faultCodeId: null,
    feedbackCodeId: null,
    ...values,
    id: recordId,
    version: 0,
    followUpOrderId: followUp?.id ?? null,
    createdBy: userId,
    receivedAt: recordedAt,
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
  };
}
