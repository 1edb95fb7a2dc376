import { v4 as createUuid } from 'uuid';

export const RECORDED_AT = '2027-03-01T08:30:00Z';

export function buildOperation(type: string, recordId: string, payload?: object) {
  return { id: createUuid(), type, recordId, recordedAt: RECORDED_AT, payload };
}

export function buildEventCreation(recordId: string, values = {}) {
  return buildOperation('event.create', recordId, {
    objectId: 'object-1',
    type: 'repair',
    occurredAt: RECORDED_AT,
    description: 'Replaced the belt',
    ...values,
  });
}

export function indexById(...records) {
  return new Map(records.map(record => [record.id, record]));
}
