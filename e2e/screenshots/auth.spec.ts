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

test('password reset and invitation', async ({ phone }) => {
  await phone.getField('E-mail').fill('alex@example.com');
  await phone.tapButton('Forgot password?');
  await captureScreen(phone, 'password-reset');

  await phone.tapButton('Send code');
  await expect(phone.getField('Reset code')).toBeVisible();
  await captureScreen(phone, 'password-reset-code');

  await phone.tapButton('Back');
  await phone.tapButton('I have an invite code');
  await phone.getField('Invite code').fill('ABCD 2345');
  await phone.getField('New password').fill('seven green valves');
  await phone.tapButton('Join and sign in');
  await expect(phone.getText('This code is incorrect or has expired.')).toBeVisible();
  await captureScreen(phone, 'invite-code-refused');
});
