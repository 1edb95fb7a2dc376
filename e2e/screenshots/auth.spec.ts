import { createAdminWithoutOrganisation } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ phone }) => {
  await captureScreen(phone, 'sign-in');

  await phone.submitSignIn({ email: 'alex@example.com', password: 'wrong-password' });
  await expect(phone.getText('E-mail or password incorrect')).toBeVisible();
  await captureScreen(phone, 'sign-in-refused');

  await phone.tapButton('Change');
  await captureScreen(phone, 'sign-in-server-address');
});

test('organisation setup', async ({ phone }) => {
  await phone.submitSignIn(await createAdminWithoutOrganisation());
  await phone.getField('Organisation name').fill('North Works');
  await captureScreen(phone, 'organisation-setup');

  await phone.tapButton(/^Time zone:/);
  await captureScreen(phone, 'organisation-setup-time-zone');
});
