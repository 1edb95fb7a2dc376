/**
 * Describes field work as sorted lines of `<record id> <field> <value>`, once from the accepted
 * operations and once from the server's rows. A lost, repeated or reordered operation makes the
 * two lists differ.
 */
import type { Operation } from '../../../src/shared/domain/operations';

function formatLines(valuesByKey: Iterable<[string, unknown]>) {
  return [...valuesByKey]
    .filter(([, value]) => value)
    .map(([key, value]) => `${key} ${value}`)
    .sort();
}

function getAssignedValues(operation: Operation) {
  const id = operation.recordId;
  switch (operation.type) {
    case 'event.create': {
      const { description, followUp } = operation.payload;
      return {
        [`${id} description`]: description,
        ...(followUp && { [`${followUp.id} followUp`]: followUp.title }),
      };
    }
    case 'event.void':
      return { [`${id} isVoided`]: true };
    case 'resource.create':
    case 'resource.update':
      return { [`${id} quantity`]: Number(operation.payload.quantity) };
    case 'resource.delete':
      return { [`${id} quantity`]: null };
    case 'order.start':
      return { [`${id} isStarted`]: true };
    case 'order.step':
      return { [`${operation.payload.stepId} note`]: operation.payload.note };
    case 'order.codes':
      return { [`${id} feedbackCodeId`]: operation.payload.feedbackCodeId };
    case 'order.complete':
      return { [`${id} isDone`]: true };
    case 'order.cancel':
      return { [`${id} wasCancelled`]: true };
  }
}

/** Values that differ between operations have one writing device, so its own order decides. */
export function describeOperations(operations: Operation[]) {
  return formatLines(new Map(operations.map(getAssignedValues).flatMap(Object.entries)));
}

export function describeRows({ events, orders, resources }) {
  return formatLines([
    ...events.flatMap(event => [
      [`${event.id} description`, event.description],
      [`${event.id} isVoided`, event.voidedAt !== null],
    ]),
    ...resources.map(part => [`${part.id} quantity`, Number(part.quantity)]),
    ...orders.flatMap(order => [
      [`${order.id} followUp`, order.stepResults.length === 0 && order.title],
      [`${order.id} isStarted`, order.startedAt !== null],
      [`${order.id} feedbackCodeId`, order.feedbackCodeId],
      [`${order.id} isDone`, order.status === 'done'],
      [`${order.id} wasCancelled`, order.cancelledAt !== null],
      ...order.stepResults.map(step => [`${step.id} note`, step.note]),
    ]),
  ]);
}
