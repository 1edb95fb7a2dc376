/** Faults of a deployment with two API processes, two workers and a scheduler. */
import { writeFile } from 'node:fs/promises';

import { expect, test, TEST_TIMEOUT_MS } from './stack/fixtures';
import {
  createEmailPlans,
  enqueueEvents,
  listOrderValues,
  listStoredEventIds,
  openLiveSocket,
  waitForEmailStatuses,
  waitForFirstAcknowledgement,
  waitForSettledQueue,
} from './stack/scenarios';
import { findMissingRequirement, killServices, startServices } from './stack/Stack';

/** The app pushes 100 operations at a time, so a fault can interrupt the second push. */
const TWO_BATCH_EVENT_COUNT = 200;

const missingRequirement = findMissingRequirement();
test.skip(missingRequirement !== undefined, missingRequirement);

// One worker runs all tests on one stack. After a failure, Playwright replaces both.
test.describe.configure({ mode: 'default', timeout: TEST_TIMEOUT_MS });

test.afterEach(async ({ stack }, testInfo) => {
  if (testInfo.status !== testInfo.expectedStatus) {
    for (const [name, service] of Object.entries(stack.services)) {
      await writeFile(testInfo.outputPath(`${name}.log`), service.output);
    }
  }
});

test('a write on one API process reaches a live socket on the other', async ({
  page,
  session,
  secondSession,
}) => {
  const listEventTypes = await openLiveSocket(page, secondSession);

  await session.api.post('/printers', { body: { name: 'Workshop' } });

  await expect.poll(listEventTypes).toContain('changed');
});

test('concurrent generation creates and mails each order once', async ({
  stack,
  session,
  secondSession,
  machineId,
}) => {
  const address = await createEmailPlans(session, machineId, 6);

  await Promise.all(
    [session, secondSession, session, secondSession].map(({ api }) => api.post('/generate')),
  );

  await waitForEmailStatuses(stack, machineId, Array(6).fill('sent'));
  const orderNumbers = listOrderValues(stack, machineId, 'number').map(Number);
  expect(stack.listMailedOrderNumbers(address)).toEqual(orderNumbers);
});

for (const serviceName of ['firstApi', 'postgres', 'redis']) {
  test(`no entry is lost when ${serviceName} is killed during a push`, async ({
    stack,
    session,
    machineId,
  }) => {
    const eventIds = await enqueueEvents(session, machineId, TWO_BATCH_EVENT_COUNT);
    await waitForFirstAcknowledgement(session);

    await stack.services[serviceName].kill();
    await stack.services[serviceName].start();

    await waitForSettledQueue(session);
    expect(listStoredEventIds(stack, machineId)).toEqual(eventIds);
  });
}

test('an order is mailed once after its worker is killed while sending', async ({
  stack,
  session,
  machineId,
}) => {
  const { smtp, firstWorker, secondWorker } = stack.services;
  smtp.sendSignal('SIGSTOP');
  const address = await createEmailPlans(session, machineId, 1);
  await expect
    .poll(() => {
      const [orderId] = listOrderValues(stack, machineId, 'id');
      return stack.database.isAdvisoryLockHeld(`send-order:${orderId}`);
    })
    .toBe(true);

  await killServices(firstWorker, secondWorker);
  smtp.sendSignal('SIGCONT');
  await startServices(firstWorker, secondWorker);

  await waitForEmailStatuses(stack, machineId, ['sent']);
  expect(stack.listMailedOrderNumbers(address)).toHaveLength(1);
});

test('pending mail goes out when Redis returns before the mail server', async ({
  stack,
  session,
  machineId,
}) => {
  const { redis, smtp } = stack.services;
  await killServices(redis, smtp);
  const address = await createEmailPlans(session, machineId, 1);
  await session.api.post('/generate');
  await redis.start();
  await waitForEmailStatuses(stack, machineId, ['failed']);

  await smtp.start();

  await waitForEmailStatuses(stack, machineId, ['sent']);
  expect(stack.listMailedOrderNumbers(address)).toHaveLength(1);
});

test('live updates resume after a Redis restart', async ({ page, stack, session }) => {
  const listOldEventTypes = await openLiveSocket(page, session);
  await stack.services.redis.kill();
  await expect.poll(listOldEventTypes).toContain('closed');
  await stack.services.redis.start();
  const listEventTypes = await openLiveSocket(page, session);

  await session.api.post('/printers', { body: { name: 'Office' } });

  await expect.poll(listEventTypes).toContain('changed');
});

test('the health check follows a PostgreSQL outage', async ({ stack }) => {
  const fetchHealth = async () => (await fetch(`${stack.apiUrls[0]}/health`)).json();

  await stack.services.postgres.kill();
  expect(await fetchHealth()).toMatchObject({ database: 'unavailable' });

  await stack.services.postgres.start();
  await expect.poll(fetchHealth).toMatchObject({ database: 'ok' });
});

test('scheduled generation and mail resume after a PostgreSQL restart', async ({
  stack,
  session,
  machineId,
}) => {
  await stack.services.postgres.kill();
  await stack.services.postgres.start();
  await expect(() => session.api.get('/me')).toPass();

  const address = await createEmailPlans(session, machineId, 1);

  await waitForEmailStatuses(stack, machineId, ['sent']);
  expect(stack.listMailedOrderNumbers(address)).toHaveLength(1);
});

test('after a restore, a phone rebuilds its replica and keeps its queue', async ({
  stack,
  session,
  machineId,
}) => {
  const backedUpIds = await enqueueEvents(session, machineId, 1);
  await waitForSettledQueue(session);
  const backup = stack.database.createBackup();
  await enqueueEvents(session, machineId, 1);
  await waitForSettledQueue(session);
  await stack.services.firstApi.kill();
  // These take the server's version past the phone's cursor, so only the epoch shows the restore.
  const queuedIds = await enqueueEvents(session, machineId, 5);

  stack.database.restoreBackup(backup);
  stack.runManagementCommand('renew_sync_epoch');
  await stack.services.firstApi.start();
  await session.syncNow();

  await waitForSettledQueue(session);
  const expectedIds = [...backedUpIds, ...queuedIds].sort();
  const replicaIds = [...session.store.getState().replica.tables.events.values()]
    .filter(event => event.objectId === machineId)
    .map(event => event.id);
  expect(replicaIds.sort()).toEqual(expectedIds);
  expect(listStoredEventIds(stack, machineId)).toEqual(expectedIds);
});
