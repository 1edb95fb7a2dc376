import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/records';

test('recipient groups', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.admin);
  await phone.openMenuEntry('Recipients & Printers');
  await captureScreen(phone, 'recipients');

  await phone.tapButton(/^Maintenance office/);
  await phone.tapButton('Delete');
  await phone.getSheet('Delete group?').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getText(/^First remove/)).toBeVisible();
  await captureScreen(phone, 'recipients-in-use');

  await phone.tapButton('Close');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.tapButton('Add group');
  await phone.getField('Name').fill('Night shift');
  await phone.getField('E-mail addresses').fill('Reed, Alex <alex@example.com>; jo@example');
  await phone.tapButton('Save group');
  await captureScreen(phone, 'recipients-invalid-address');
});

test('printers', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await phone.openMenuEntry('Recipients & Printers');
  await phone.getControl('tab', 'Printers').click();
  await captureScreen(phone, 'printers-empty');

  await phone.tapButton('Add printer');
  await captureScreen(phone, 'printers-form');

  await phone.getField('Name').fill(LONG_NAME);
  await phone.getField('Description').fill('First floor, room 1.04');
  await phone.tapButton('Save printer');
  await expect(phone.getText('Printer saved')).toBeVisible();
  await captureScreen(phone, 'printers-long-name');
});
