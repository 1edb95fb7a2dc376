import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('code lists', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await phone.openMenuEntry('Code Lists');
  await captureScreen(phone, 'codes-empty');

  await phone.tapButton('Add starter codes');
  await expect(phone.getText('Starter codes added')).toBeVisible();
  await captureScreen(phone, 'codes');

  await phone.getControl('searchbox', 'Code or text').fill('xyz');
  await captureScreen(phone, 'codes-no-results');

  await phone.tapButton('Add code');
  await phone.getField('Code').fill('F99');
  await phone.tapButton('Save code');
  await captureScreen(phone, 'codes-form-invalid');

  await phone.tapButton('Close');
  await captureScreen(phone, 'codes-form-discard');

  await phone.tapButton('Discard');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});
