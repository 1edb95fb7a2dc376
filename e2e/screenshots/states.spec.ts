/** The states that any screen can fall into. */
import { connectApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';

test('no permission after a change of role', async ({ phone, organisation }) => {
  const { user } = await connectApi(organisation.planner);
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Reports');

  await organisation.api.patch(`/users/${user.id}`, { role: 'technician' });

  await expect(phone.getText('Not available for your role')).toBeVisible();
  await captureScreen(phone, 'no-permission');
});

test('record deleted elsewhere', async ({ phone, organisation }) => {
  const machine = await createMachine(organisation);
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('Objects');
  await phone.tapButton(/Screw compressor/);

  await organisation.api.delete(`/objects/${machine.id}`);

  await expect(phone.getText('No longer available')).toBeVisible();
  await captureScreen(phone, 'record-deleted');
});

test('recovery from a render error', async ({ phone, organisation }) => {
  await createMachine(organisation);
  await phone.page.route('**/sync/changes*', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"Screw compressor"', '{"invalid":"name"}');
    await route.fulfill({ response, body });
  });
  await phone.signIn(organisation.technician);
  const reportResponse = phone.page.waitForResponse('**/diagnostics');

  await phone.openMenuEntry('Objects');

  expect((await reportResponse).status()).toBe(204);
  await captureScreen(phone, 'recovery');
});
