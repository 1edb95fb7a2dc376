import { buildOrder } from '../../../dev/fakeApi/records';
import { classifyConflict } from '../../../src/features/sync/domain/conflicts';
import { buildOperation, RECORDED_AT } from '../../support/operations';

it.each([
  ['order.step', null, 'merged'],
  ['order.step', 'user-2', 'cancelled'],
  ['order.complete', 'user-2', 'completionWon'],
  ['order.cancel', 'user-1', 'merged'],
  ['order.cancel', 'user-2', 'alreadyCancelled'],
  ['resource.create', null, 'lateEntry'],
  ['resource.update', null, 'resourceOverwritten'],
])('classifies %s by user-1 with cancelledBy %s as %s', (type, cancelledBy, expected) => {
  const order = buildOrder({ cancelledBy, cancelledAt: cancelledBy && RECORDED_AT });

  expect(classifyConflict([buildOperation(type, order.id)], order, 'user-1')).toBe(expected);
});
