import { captureScreen } from '../support/captureScreen';
import { recordRepair } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { createMachine, LONG_PERSON_NAME } from '../support/records';

test('settings', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await phone.tapButton('Settings');
  await captureScreen(phone, 'settings');

  for (const [rowName, screenshotName] of [
    [/^Your name/, 'settings-name'],
    [/^Change password/, 'settings-password'],
    [/^Organisation name/, 'settings-organisation'],
    [/^Theme/, 'settings-theme'],
  ] as const) {
    await phone.tapButton(rowName);
    await captureScreen(phone, screenshotName);
    await phone.tapButton('Close');
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  }
});

test('settings with long names and unsent work', async ({ phone, organisation }) => {
  await createMachine(organisation);
  await organisation.api.patch('/me', { displayName: LONG_PERSON_NAME });
  await phone.signIn(organisation.admin);
  await phone.setOffline(true);
  await recordRepair(phone, 'Replaced the belt');
  await phone.tapButton('Settings');
  await captureScreen(phone, 'settings-long-name-offline');

  await phone.tapButton('Sign out');
  await captureScreen(phone, 'settings-unsent-work');
});

test('menu settings', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await phone.tapButton('Customise');
  await phone.getControl('switch', 'Reports').click();
  await captureScreen(phone, 'menu-settings');

  await phone.tapButton('Move Objects');
  await captureScreen(phone, 'menu-settings-move');

  await phone.setOffline(true);
  await phone.tapButton('Move down');
  await expect(phone.getText(/^Menu not saved/)).toBeVisible();
  await captureScreen(phone, 'menu-settings-offline');
});
