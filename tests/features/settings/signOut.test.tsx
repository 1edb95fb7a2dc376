import { screen } from '@testing-library/react-native';

import { buildOrder, buildStep, buildUser, USER_ID } from '../../../dev/fakeApi/records';
import {
  acceptUploads,
  answerOperations,
  buildApiError,
  buildCredentials,
  dropRequest,
} from '../../support/fakeServer';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const ORDER = buildOrder({
  title: 'Inspect compressor',
  status: 'in_progress',
  assigneeId: USER_ID,
  stepResults: [buildStep({ text: 'Check oil level' })],
});

async function renderWithUnsentStep(handlePush = dropRequest) {
  const app = await renderApp({
    records: { orders: [ORDER] },
    handlers: { 'post /sync': handlePush },
  });
  await pressButton(/Inspect compressor/);
  await pressControl('checkbox', 'Check oil level');
  await pressButton('Back');
  await pressButton('Settings');
  return app;
}

async function renderWithUnsentPhoto() {
  const app = await renderApp({
    records: { orders: [ORDER] },
    handlers: { 'post /attachments': dropRequest },
  });
  await pressButton(/Inspect compressor/);
  await pressButton('Take photo');
  await pressButton('Back');
  await pressButton('Settings');
  return app;
}

async function signOutDespiteWarning() {
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
}

async function signInAs(handlers, user) {
  handlers['post /auth/login'] = () => buildCredentials(user);
  handlers['post /sync'] = answerOperations();
  await fillField('E-mail', 'someone@example.com');
  await fillField('Password', 'secret');
  await pressButton('Sign in');
  await flushUpdates();
}

async function listReplicaKeys({ storage }) {
  return (await storage.getAllKeys()).filter(key => key.includes('/replica/'));
}

function refuseTokens(handlers) {
  const refuseRequest = () => Promise.reject(buildApiError(401, 'session_ended'));
  handlers['post /sync'] = refuseRequest;
  handlers['post /auth/refresh'] = refuseRequest;
}

describe('signing out', () => {
  it('gives no warning without unsent work', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  it('warns about a waiting operation', async () => {
    await renderWithUnsentStep();

    await pressButton('Sign out');

    expect(screen.getByText(/^1 entry has not reached the server/)).toBeOnTheScreen();
  });

  it('warns about a rejected operation', async () => {
    const error = { code: 'order_closed', message: 'The order is done.', fields: {} };
    await renderWithUnsentStep(answerOperations({ status: 'rejected', error }));

    await pressButton('Sign out');

    expect(screen.getByText('You have unsent work')).toBeOnTheScreen();
  });

  it('warns about a photo that waits for its upload', async () => {
    await renderWithUnsentPhoto();

    await pressButton('Sign out');

    expect(screen.getByText('You have unsent work')).toBeOnTheScreen();
  });

  it('stays on Sign-in after a restart', async () => {
    const { restartApp } = await renderWithUnsentStep();
    await signOutDespiteWarning();

    await restartApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('removes the cache', async () => {
    const { adapters } = await renderWithUnsentStep();
    expect(await listReplicaKeys(adapters)).not.toEqual([]);

    await signOutDespiteWarning();

    expect(await listReplicaKeys(adapters)).toEqual([]);
  });

  it('removes exported files', async () => {
    const { adapters } = await renderWithUnsentStep();

    await signOutDespiteWarning();

    expect(adapters.files.removeDownloads).toHaveBeenCalledTimes(1);
  });

  it('removes reminders', async () => {
    const { adapters } = await renderWithUnsentStep();

    await signOutDespiteWarning();

    expect(adapters.notifications.removeNotifications).toHaveBeenCalledTimes(1);
  });

  it("keeps the queue and sends it at the user's next sign-in", async () => {
    const { handlers } = await renderWithUnsentStep();
    await signOutDespiteWarning();

    await signInAs(handlers, { id: USER_ID });

    expect(handlers['post /sync'].mock.calls[0][0].body.operations).toMatchObject([
      { type: 'order.step' },
    ]);
  });

  it("keeps a waiting photo and uploads it at the user's next sign-in", async () => {
    const { handlers } = await renderWithUnsentPhoto();
    await signOutDespiteWarning();
    handlers['post /attachments'] = acceptUploads();

    await signInAs(handlers, { id: USER_ID });

    expect(handlers['post /attachments']).toHaveBeenCalledTimes(1);
  });

  it('does not send the queue for another user', async () => {
    const { handlers } = await renderWithUnsentStep();
    await signOutDespiteWarning();

    await signInAs(handlers, buildUser({ displayName: 'Jo Keller' }));

    expect(screen.getByText(/^Good \w+, Jo$/)).toBeOnTheScreen();
    expect(handlers['post /sync']).not.toHaveBeenCalled();
  });
});

describe('a refused refresh', () => {
  it('leads to Sign-in with the reason', async () => {
    const { handlers, restartApp } = await renderWithUnsentStep();
    refuseTokens(handlers);

    await restartApp();

    expect(screen.getByText(/^Your session has ended. Sign in again/)).toBeOnTheScreen();
  });

  it('keeps the queue', async () => {
    const { handlers, restartApp, readQueuedOperations } = await renderWithUnsentStep();
    refuseTokens(handlers);

    await restartApp();

    expect(await readQueuedOperations()).toMatchObject([{ type: 'order.step' }]);
  });
});
