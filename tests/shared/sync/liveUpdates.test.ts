import { buildChangePage } from '../../../dev/fakeApi/records';
import { connectLiveUpdates } from '../../../src/shared/sync/liveUpdates';
import { openTestSession } from '../../support/openTestSession';

async function connectTestSocket() {
  const { session, handlers } = await openTestSession();
  const handlePull = (handlers['get /sync/changes'] = jest.fn(() => buildChangePage()));
  const openSocket = jest.fn(() => () => {});
  const disconnect = connectLiveUpdates(session, openSocket);
  const [url, listeners] = openSocket.mock.lastCall;
  return { url, listeners, openSocket, handlePull, disconnect };
}

it('sends the token in the first message, not in the URL', async () => {
  const { url, listeners } = await connectTestSocket();

  expect([url, listeners.onOpen()]).toEqual([
    'wss://maintenance.example.com/live',
    '{"access":"access-1"}',
  ]);
});

it('pulls after a message', async () => {
  const { listeners, handlePull } = await connectTestSocket();

  listeners.onMessage();
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePull).toHaveBeenCalledTimes(1);
});

it('waits longer before the second reconnection than before the first', async () => {
  const { listeners, openSocket } = await connectTestSocket();

  listeners.onClose(1006);
  await jest.advanceTimersByTimeAsync(1000);
  listeners.onClose(1006);
  await jest.advanceTimersByTimeAsync(999);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

it('does not reconnect after disconnecting', async () => {
  const { listeners, openSocket, disconnect } = await connectTestSocket();
  listeners.onClose(1006);

  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
