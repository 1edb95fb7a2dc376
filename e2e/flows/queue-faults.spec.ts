import { connectApi, type TestOrganisation } from '../support/api';
import { recordRepair, waitForSync } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createMachine } from '../support/records';

/** Returns the server's events, oldest first, each with the minutes of its staff time entries. */
async function listRepairs({ api }: TestOrganisation) {
  const [events, resources] = await Promise.all([api.list('/events'), api.list('/resources')]);
  return events.reverse().map(({ id, description }) => ({
    description,
    minutes: resources.filter(({ parentId }) => parentId === id).map(({ minutes }) => minutes),
  }));
}

async function signOut(phone: Phone) {
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
}

const BELT_REPAIR = { description: 'Replaced the belt', minutes: [30] };
const SEAL_REPAIR = { description: 'Replaced the seal', minutes: [30] };

test.beforeEach(async ({ phone, organisation }) => {
  await createMachine(organisation);
  await createMachine(organisation, { code: 'P1', name: 'Coolant pump' });
  await phone.signIn(organisation.technician);
});

test('a response lost after the server committed stores the work once', async ({
  phone,
  organisation,
}) => {
  let lostResults;
  await phone.page.route(
    '**/api/sync',
    async route => {
      lostResults = (await (await route.fetch()).json()).results;
      await route.abort();
    },
    { times: 1 },
  );

  await recordRepair(phone, 'Replaced the belt');

  await waitForSync(phone);
  expect(lostResults).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  expect(await listRepairs(organisation)).toEqual([BELT_REPAIR]);
});

test('work survives the app being killed between enqueue and send', async ({
  phone,
  organisation,
}) => {
  const heldRequest = new Promise(resolve =>
    phone.page.route('**/api/sync', resolve, { times: 1 }),
  );
  await recordRepair(phone, 'Replaced the belt');
  await heldRequest;
  expect(await listRepairs(organisation)).toEqual([]);

  await phone.restartApp();

  await waitForSync(phone);
  expect(await listRepairs(organisation)).toEqual([BELT_REPAIR]);
});

test.describe('with a full queue', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.setOffline(true);
    await recordRepair(phone, 'Replaced the belt');
    await recordRepair(phone, 'Replaced the seal');
  });

  test('an access token that the server refuses is refreshed', async ({ phone, organisation }) => {
    await phone.page.evaluate(() => {
      const credentials = JSON.parse(localStorage.getItem('session'));
      localStorage.setItem('session', JSON.stringify({ ...credentials, access: 'expired' }));
    });
    await phone.restartApp();
    const refreshResponse = phone.page.waitForResponse('**/auth/refresh');

    await phone.setOffline(false);

    expect((await refreshResponse).status()).toBe(200);
    await waitForSync(phone);
    expect(await listRepairs(organisation)).toEqual([BELT_REPAIR, SEAL_REPAIR]);
  });

  test('an ended session keeps the queue for the next sign-in', async ({ phone, organisation }) => {
    const { email, password: currentPassword } = organisation.technician;
    const newPassword = 'basement-torque-42';
    const otherDevice = await connectApi(organisation.technician);
    await otherDevice.post('/me/password', { currentPassword, newPassword });

    await phone.setOffline(false);
    await expect(phone.getText(/^Your session has ended/)).toBeVisible();
    await phone.signIn({ email, password: newPassword });

    await waitForSync(phone);
    expect(await listRepairs(organisation)).toEqual([BELT_REPAIR, SEAL_REPAIR]);
  });
});

test('another user on the same phone neither sees nor sends the queue', async ({
  phone,
  organisation,
}) => {
  await phone.setOffline(true);
  await recordRepair(phone, 'Replaced the belt');
  await signOut(phone);
  await phone.setOffline(false);

  await phone.signIn(organisation.secondTechnician);
  await waitForSync(phone);
  expect(await listRepairs(organisation)).toEqual([]);

  await signOut(phone);
  await phone.signIn(organisation.technician);
  await waitForSync(phone);
  expect(await listRepairs(organisation)).toEqual([BELT_REPAIR]);
});

test('a rejected item in the middle blocks nothing and can be sent again', async ({
  phone,
  organisation,
}) => {
  await phone.setOffline(true);
  await recordRepair(phone, 'Replaced the belt');
  await recordRepair(phone, 'Tightened the flange', 'Coolant pump');
  await recordRepair(phone, 'Replaced the seal');
  const pump = (await organisation.api.list('/objects')).find(({ code }) => code === 'P1');
  await organisation.api.delete(`/objects/${pump.id}`);

  await phone.setOffline(false);
  await expect(phone.getText('2 entries were not saved. Review them under Sync.')).toBeVisible();
  expect(await listRepairs(organisation)).toEqual([BELT_REPAIR, SEAL_REPAIR]);

  await phone.tapButton('Review');
  await phone.tapButton('Edit and send again');
  await phone.chooseOption('Object', 'Screw compressor');
  await phone.tapButton('Send again');
  await expect(phone.getText('Up to date')).toBeVisible();
  expect(await listRepairs(organisation)).toEqual([
    BELT_REPAIR,
    { description: 'Tightened the flange', minutes: [30] },
    SEAL_REPAIR,
  ]);
});
