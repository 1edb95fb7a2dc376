import { buildChangePage, buildOrder } from '../../../dev/fakeApi/records';
import { StorageError } from '../../../src/shared/store/persistence/JsonStorage';
import { selectOrders } from '../../../src/shared/store/selectors/orders';
import { enqueueOperations, resendQueueEntries } from '../../../src/shared/sync/queueActions';
import {
  answerOperations,
  buildApiError,
  buildCredentials,
  dropRequest,
} from '../../support/fakeServer';
import { getQueueStatuses, openTestSession } from '../../support/openTestSession';

const order = buildOrder();
const START = { type: 'order.start', recordId: order.id, baseVersion: 1 } as const;
const REJECTION = {
  status: 'rejected',
  error: { code: 'invalid', message: 'Refused.', fields: {} },
};

function getOrderStatus(session) {
  return selectOrders(session.store.getState()).get(order.id).status;
}

async function openSessionWithQueue(drafts = [START]) {
  const context = await openTestSession({ orders: [order] });
  await enqueueOperations(context.session, drafts);
  await context.session.syncNow();
  return context;
}

it('shows a queued operation before the server has it', async () => {
  const { session } = await openSessionWithQueue();

  expect(getOrderStatus(session)).toBe('in_progress');
});

it('sends an operation that was queued before the app was killed', async () => {
  const { session, handlers, reopenSession } = await openSessionWithQueue();
  await session.close();
  const handlePush = (handlers['post /sync'] = answerOperations());

  await (await reopenSession()).syncNow();

  expect(handlePush.mock.calls[0][0].body.operations).toMatchObject([START]);
});

it('does not show an operation that storage refused', async () => {
  const { session, adapters } = await openTestSession({ orders: [order] });
  adapters.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(enqueueOperations(session, [START])).rejects.toThrow(StorageError);

  expect(getOrderStatus(session)).toBe('open');
});

it('stores concurrently queued operations under separate keys', async () => {
  const { session, reopenSession } = await openTestSession();

  await Promise.all([enqueueOperations(session, [START]), enqueueOperations(session, [START])]);

  expect(getQueueStatuses(await reopenSession())).toEqual(['waiting', 'waiting']);
});

it.each([401, 429, 500, 503])('keeps the operation queued after status %i', async status => {
  const { session, handlers } = await openSessionWithQueue();
  handlers['post /sync'] = () => Promise.reject(buildApiError(status, 'error'));

  await session.syncNow();

  expect(getQueueStatuses(session)).toEqual(['waiting']);
});

it('retries with the same operation id after a lost response', async () => {
  const { session, handlers } = await openSessionWithQueue();
  const [{ operation }] = session.store.getState().queue;
  const handlePush = (handlers['post /sync'] = answerOperations());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(handlePush.mock.calls.map(([{ body }]) => body.operations[0].id)).toEqual([operation.id]);
});

it('keeps an acknowledged operation visible until a pull succeeds', async () => {
  const { session, handlers } = await openSessionWithQueue();
  handlers['post /sync'] = answerOperations();
  handlers['get /sync/changes'] = dropRequest;

  await session.syncNow();

  expect(getOrderStatus(session)).toBe('in_progress');
});

it('removes an acknowledged operation from storage after the pull', async () => {
  const { session, handlers, reopenSession } = await openSessionWithQueue();
  handlers['post /sync'] = answerOperations();

  await session.syncNow();

  expect(getQueueStatuses(await reopenSession())).toEqual([]);
});

it('keeps a notice for an operation that conflicted', async () => {
  const { session, handlers } = await openSessionWithQueue();
  handlers['post /sync'] = answerOperations({ conflict: true });

  await session.syncNow();

  expect(getQueueStatuses(session)).toEqual(['conflicted']);
});

it('keeps only the rejected operation from the middle of the queue', async () => {
  const { session, handlers } = await openSessionWithQueue([START, START, START]);
  handlers['post /sync'] = request => {
    const { results } = answerOperations()(request);
    return { results: [results[0], { ...results[1], ...REJECTION }, results[2]] };
  };

  await session.syncNow();

  expect(session.store.getState().queue).toMatchObject([{ sequence: 2, ...REJECTION }]);
});

it('stops showing a rejected operation', async () => {
  const { session, handlers } = await openSessionWithQueue();
  handlers['post /sync'] = answerOperations(REJECTION);

  await session.syncNow();

  expect(getOrderStatus(session)).toBe('open');
});

it('rejects a resource without sending it when its event was rejected', async () => {
  const { session, handlers } = await openSessionWithQueue([
    { type: 'event.create', recordId: 'event-1', payload: {} },
  ]);
  const handlePush = (handlers['post /sync'] = answerOperations(REJECTION));
  await session.syncNow();

  await enqueueOperations(session, [
    { type: 'resource.create', recordId: 'resource-1', payload: { parentId: 'event-1' } },
  ]);
  await session.syncNow();

  expect(getQueueStatuses(session)).toEqual(['rejected', 'rejected']);
  expect(handlePush).toHaveBeenCalledTimes(1);
});

it('rejects an operation after five unexpected failures', async () => {
  const { session, handlers } = await openSessionWithQueue();
  const handlePush = (handlers['post /sync'] = answerOperations({
    ...REJECTION,
    status: 'failed',
  }));

  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(handlePush).toHaveBeenCalledTimes(5);
  expect(getQueueStatuses(session)).toEqual(['rejected']);
});

it('sends an entry again with a new operation id and the same record id', async () => {
  const { session, handlers } = await openSessionWithQueue();
  const handlePush = (handlers['post /sync'] = answerOperations(REJECTION));
  await session.syncNow();

  await resendQueueEntries(session, session.store.getState().queue);
  await session.syncNow();

  const [first, second] = handlePush.mock.calls.map(([{ body }]) => body.operations[0]);
  expect(second.id).not.toBe(first.id);
  expect(second.recordId).toBe(order.id);
});

it('sends an acknowledged operation again when the server was restored before the pull', async () => {
  const { session, handlers } = await openSessionWithQueue();
  const handlePush = (handlers['post /sync'] = answerOperations());
  handlers['get /sync/changes'] = jest
    .fn(() => buildChangePage())
    .mockReturnValueOnce(buildChangePage({}, { reset: true }));

  await session.syncNow();
  await session.syncNow();

  expect(handlePush).toHaveBeenCalledTimes(2);
});

it('hides the queue from another user on the same phone', async () => {
  const { reopenSession } = await openSessionWithQueue();

  const otherSession = await reopenSession(buildCredentials({ id: 'other-user' }));

  expect(getQueueStatuses(otherSession)).toEqual([]);
});
