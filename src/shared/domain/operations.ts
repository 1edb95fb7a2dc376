import type { Schemas } from '../api/types';

type OperationRequest = Schemas['OperationRequest'];
type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** A field entry in the form that `POST /sync` takes. */
export type Operation = OperationRequest & { recordedAt: string };
export type OperationOf<Type extends Operation['type']> = Extract<Operation, { type: Type }>;

/** An operation before the queue gives it an id and a time. */
export type OperationDraft = OmitFromEach<OperationRequest, 'id' | 'recordedAt'>;

export function getCreatedRecordIds(operation: Operation): string[] {
  switch (operation.type) {
    case 'event.create': {
      const followUpId = operation.payload.followUp?.id;
      return followUpId ? [operation.recordId, followUpId] : [operation.recordId];
    }
    case 'resource.create':
      return [operation.recordId];
    default:
      return [];
  }
}

/** Returns the records that must exist on the server before `operation` can be applied. */
export function getRequiredRecordIds(operation: Operation): string[] {
  switch (operation.type) {
    case 'event.create':
      return operation.payload.workOrderId ? [operation.payload.workOrderId] : [];
    case 'resource.create':
      return [operation.payload.parentId];
    default:
      return [operation.recordId];
  }
}

export function dependsOn(operation: Operation, earlierOperation: Operation): boolean {
  const createdIds = getCreatedRecordIds(earlierOperation);
  return getRequiredRecordIds(operation).some(id => createdIds.includes(id));
}
