import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { buildUniqueAddress } from '../support/mailbox';
import { LONG_PERSON_NAME } from '../support/records';

test('users', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.admin);
  await phone.openMenuEntry('Users');
  await captureScreen(phone, 'users');

  await phone.tapButton(/^Priya Nair/);
  await captureScreen(phone, 'users-actions');

  await phone.tapButton(/^Change name or role/);
  await captureScreen(phone, 'users-edit');

  await phone.tapButton('Close');
  await phone.tapButton(/^Alex Reed/);
  await phone.tapButton(/^Deactivate/);
  await captureScreen(phone, 'users-deactivation');

  await phone.tapButton('Close');
  await phone.tapButton('Invite user');
  await phone.getField('E-mail').fill(buildUniqueAddress());
  await captureScreen(phone, 'users-invitation');

  await phone.getField('Name (optional)').fill(LONG_PERSON_NAME);
  await phone.tapButton('Send invitation');
  await expect(phone.getText('Invitation sent')).toBeVisible();
  await captureScreen(phone, 'users-long-name');
});
