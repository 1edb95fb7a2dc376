import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseObjectAction, openObjectDetail } from '../support/objects';
import { createMachine, LONG_NAME } from '../support/records';

test('object tabs', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await openObjectDetail(phone, 'CMP-01');
  await expect(phone.getControl('progressbar', 'Loading')).toBeHidden();
  await captureScreen(phone, 'object');

  for (const tab of ['Plans', 'Children', 'Trends', 'Files']) {
    await phone.getControl('tab', new RegExp(`^${tab}`)).click();
    await expect(phone.getControl('progressbar', 'Loading')).toBeHidden();
    await captureScreen(phone, `object-${tab.toLowerCase()}`);
  }
});

test('object actions', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await openObjectDetail(phone, 'CMP-01');
  await phone.tapButton('More actions');
  await captureScreen(phone, 'object-menu');

  await phone.tapButton('QR labels');
  await captureScreen(phone, 'object-labels');
  await phone.tapButton('Share labels');
  await expect(phone.getSheet('QR labels')).toBeHidden({ timeout: 60_000 });

  await chooseObjectAction(phone, 'Logbook');
  await phone.getControl('radio', 'Date range').click();
  await captureScreen(phone, 'object-logbook');
  await phone.tapButton('Share logbook');
  await expect(phone.getSheet('Logbook')).toBeHidden({ timeout: 60_000 });

  await chooseObjectAction(phone, 'Delete');
  await captureScreen(phone, 'object-deletion-blocked');

  await phone.tapButton('Retire instead');
  await captureScreen(phone, 'object-retirement');
  await phone.tapButton('Retire');
  await expect(phone.getSheet('Retire object')).toBeHidden();

  await chooseObjectAction(phone, 'Duplicate');
  await captureScreen(phone, 'object-duplication');
});

test('object with a long name, and its form', async ({ phone, organisation }) => {
  await createMachine(organisation, { name: LONG_NAME });
  await phone.signIn(organisation.planner);
  await openObjectDetail(phone, 'M1');
  await expect(phone.getText('No history yet')).toBeVisible();
  await captureScreen(phone, 'object-empty-long-name');

  await chooseObjectAction(phone, 'Add child');
  await captureScreen(phone, 'object-form');

  await phone.getField('From left').fill('16');
  await phone.tapButton('Save object');
  await phone.getText('Fill in both, or neither.').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'object-form-errors');
});

test('failed calibration', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.setOffline(true);
  await openObjectDetail(phone, 'PG-16');
  await captureScreen(phone, 'object-failed-calibration-offline');

  await phone.tapButton(/^Affected work/);
  await captureScreen(phone, 'affected-work-offline');

  await phone.setOffline(false);
  await expect(phone.getButton('Export to Excel')).toBeVisible();
  await captureScreen(phone, 'affected-work');
});
