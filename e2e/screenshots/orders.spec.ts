import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createMachine, LONG_NAME } from '../support/records';

test('my work', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.openMenuEntry('My Work');
  await captureScreen(phone, 'my-work');
});

test('my work without orders', async ({ phone, organisation }) => {
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('My Work');
  await captureScreen(phone, 'my-work-empty');
});

test('work orders', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Work Orders');
  await captureScreen(phone, 'work-orders');

  await phone.tapButton('Select');
  await phone.getControl('checkbox', /^#\d+/).first().click();
  await captureScreen(phone, 'work-orders-selection');

  await phone.tapButton('Cancel selection');
  await phone.getControl('checkbox', /^To print \d+$/).click();
  await captureScreen(phone, 'work-orders-to-print');

  await phone.tapButton(/^Filter/);
  await phone.tapButton('Clear');
  await phone.getControl('radio', 'Inspection').click();
  await captureScreen(phone, 'work-orders-filter');
});

test('done orders', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.openMenuEntry('Work Orders');
  await phone.getControl('tab', 'Done').click();
  await captureScreen(phone, 'work-orders-done');

  await phone.setOffline(true);
  await phone.getControl('searchbox', 'Number, title or object').fill('turbine');
  await captureScreen(phone, 'work-orders-no-results-offline');
});

test('calendar', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Work Orders');
  await phone.tapButton('Show calendar');
  await phone.tapButton('Next month');
  await expect(phone.getText(/^\d+ orders? · \d+ forecast$/)).toBeVisible();
  await captureScreen(phone, 'calendar-month');

  await phone.getControl('checkbox', /^Mon 1 Feb/).click();
  await phone.getControl('tab', 'Week').click();
  await phone
    .getControl('checkbox', /^\w+ \d+ Feb.*forecast$/)
    .first()
    .click();
  await captureScreen(phone, 'calendar-week');

  await phone.setOffline(true);
  await phone.tapButton('Today');
  await captureScreen(phone, 'calendar-offline');
});

test('one-off order', async ({ phone, organisation }) => {
  await createMachine(organisation, { name: LONG_NAME });
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Work Orders');
  await captureScreen(phone, 'work-orders-empty');

  await phone.tapButton('New work order');
  await phone.chooseOption('Object', LONG_NAME);
  await phone.getField('Title').fill(LONG_NAME);
  await captureScreen(phone, 'order-form');

  await phone.tapButton('Create order');
  await expect(phone.getControl('tab', 'Open 1')).toBeVisible();
  await captureScreen(phone, 'work-orders-long-name');
});
