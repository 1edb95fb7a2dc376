import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createMachine, LONG_NAME } from '../support/records';

function scrollToHeading(phone, name) {
  return phone.getControl('heading', name).evaluate(heading => heading.scrollIntoView());
}

test('plans', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Plans');
  await captureScreen(phone, 'plans');

  await phone.getControl('searchbox', 'Title or object').fill('monthly CMP-01');
  await phone.tapButton(/Monthly compressor inspection/);
  await captureScreen(phone, 'plan-editor');

  await scrollToHeading(phone, 'Checklist');
  await captureScreen(phone, 'plan-editor-checklist');

  await phone
    .getButton(/Measurement/)
    .first()
    .click();
  await captureScreen(phone, 'plan-editor-step');
});

test('plan for a technician', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.openMenuEntry('Plans');
  await phone.getControl('searchbox', 'Title or object').fill('monthly CMP-01');
  await phone.tapButton(/Monthly compressor inspection/);
  await captureScreen(phone, 'plan-detail');
});

test('first plan', async ({ phone, organisation }) => {
  await createMachine(organisation, { name: LONG_NAME, type: 'measuring_instrument' });
  await phone.signIn(organisation.admin);
  await phone.openMenuEntry('Plans');
  await captureScreen(phone, 'plans-empty');

  await phone.tapButton('Add plan');
  await phone.chooseOption('Object', LONG_NAME);
  await phone.getField('Title').fill(LONG_NAME);
  await phone.getControl('switch', 'Calibration plan').click();
  await phone.chooseDate('Certificate date', '2026-11-02');
  await phone.getControl('radio', 'Both').click();
  await phone.tapButton('Save plan');
  await expect(phone.getText('Choose who receives the e-mail.')).toBeVisible();
  await scrollToHeading(phone, 'Calibration');
  await captureScreen(phone, 'plan-editor-output-error');

  await phone.tapButton(/^Recipient group/);
  await captureScreen(phone, 'plan-editor-no-groups');

  await phone.getSheet('Recipient group').getByRole('button', { name: 'Close' }).click();
  await phone.getControl('radio', 'None').click();
  await phone.tapButton('Save plan');
  await expect(phone.getText('Next due 29 Jan')).toBeVisible();
  await captureScreen(phone, 'plans-long-name');
});
