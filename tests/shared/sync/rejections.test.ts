import { groupRejectedEntries, listRejectedEntries } from '../../../src/shared/sync/rejections';
import { buildEventCreation, buildOperation } from '../../support/operations';

function groupSequences(operations, code = 'invalid') {
  const entries = operations.map((operation, index) => ({
    sequence: index + 1,
    operation,
    error: { code },
  }));
  return groupRejectedEntries(entries).map(rejection =>
    listRejectedEntries(rejection).map(entry => entry.sequence),
  );
}

it('groups direct and indirect dependents with their cause', () => {
  const groups = groupSequences([
    buildEventCreation('event-1', { followUp: { id: 'order-1' } }),
    buildEventCreation('event-2'),
    buildOperation('order.start', 'order-1'),
    buildOperation('resource.create', 'resource-1', { parentId: 'event-1' }),
    buildOperation('resource.update', 'resource-1', {}),
  ]);

  expect(groups).toEqual([[1, 3, 4, 5], [2]]);
});

it('groups the entries of each done order', () => {
  const operations = ['order-1', 'order-2', 'order-1'].map(id => buildOperation('order.step', id));

  expect(groupSequences(operations, 'order_done')).toEqual([[1, 3], [2]]);
});

it('keeps independent rejections of one order apart', () => {
  const operations = [
    buildOperation('order.step', 'order-1'),
    buildOperation('order.codes', 'order-1'),
  ];

  expect(groupSequences(operations)).toEqual([[1], [2]]);
});
