import { enqueueOperations } from '../../../src/shared/sync/queueActions';
import {
  answerOperations,
  buildApiError,
  buildCredentials,
  dropRequest,
} from '../../support/fakeServer';
import { getQueueStatuses, openTestSession } from '../../support/openTestSession';

const refuseToken = () => Promise.reject(buildApiError(401, 'session_ended'));

/** The server accepts only the access token that a refresh returns. */
async function openSessionWithExpiredToken(operationCount) {
  const context = await openTestSession();
  const { session, handlers } = context;
  await enqueueOperations(
    session,
    Array(operationCount).fill({ type: 'order.start', recordId: 'order-1' }),
  );
  await session.syncNow();
  handlers['post /sync'] = request =>
    request.headers.Authorization === 'Bearer access-2'
      ? answerOperations()(request)
      : refuseToken();
  handlers['post /auth/refresh'] = jest.fn(() => ({
    ...buildCredentials(),
    access: 'access-2',
    refresh: 'refresh-2',
  }));
  return context;
}

it('sends a full queue after refreshing an expired token', async () => {
  const { session } = await openSessionWithExpiredToken(250);

  await session.syncNow();

  expect(getQueueStatuses(session)).toEqual([]);
});

it('stores the renewed refresh token', async () => {
  const { session, adapters } = await openSessionWithExpiredToken(1);

  await session.syncNow();

  expect(JSON.parse(await adapters.tokenStorage.loadSecret()).refresh).toBe('refresh-2');
});

it('refreshes once for concurrent requests', async () => {
  const { session, handlers } = await openSessionWithExpiredToken(0);
  const sendRequest = () => session.api.post('/sync', { body: { operations: [] } });

  await Promise.all([sendRequest(), sendRequest()]);

  expect(handlers['post /auth/refresh']).toHaveBeenCalledTimes(1);
});

it('ends the session and keeps the queue when the refresh is refused', async () => {
  const { session, handlers, onSessionEnded, reopenSession } = await openSessionWithExpiredToken(1);
  handlers['post /auth/refresh'] = refuseToken;

  await session.syncNow();

  expect(onSessionEnded).toHaveBeenCalled();
  expect(getQueueStatuses(await reopenSession())).toEqual(['waiting']);
});

it('keeps the session when the refresh gets no response', async () => {
  const { session, handlers, onSessionEnded } = await openSessionWithExpiredToken(1);
  handlers['post /auth/refresh'] = dropRequest;

  await session.syncNow();

  expect(onSessionEnded).not.toHaveBeenCalled();
});
