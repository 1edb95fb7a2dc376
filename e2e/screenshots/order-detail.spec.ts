import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createInspectionOrder, LONG_NAME } from '../support/records';

test('order in progress', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.tapButton(/Monthly compressor inspection/);
  await captureScreen(phone, 'order');

  await phone.tapButton('Complete');
  await phone.getText('People and times').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'order-incomplete');

  await phone.setOffline(true);
  await phone.tapButton('More actions');
  await captureScreen(phone, 'order-menu-offline');

  await phone.tapButton('Cancel order');
  await captureScreen(phone, 'order-cancellation');
});

test('order with a reading and a failed step', async ({ phone, organisation }) => {
  const steps = [
    { text: 'Outlet pressure', measurement: { unit: 'bar', lowerLimit: '5', upperLimit: '10' } },
    { text: LONG_NAME },
  ];
  const order = await createInspectionOrder(organisation, { title: LONG_NAME, steps });
  await phone.signIn(organisation.planner);
  await phone.tapButton(/Inspect the intercooler/);
  await captureScreen(phone, 'order-open-long-name');

  await phone.tapButton(`Note and result: ${LONG_NAME}`);
  await phone.getControl('radio', 'Not OK').click();
  await phone.getField('Note').fill('Drain valve blocked');
  await captureScreen(phone, 'order-step-note');

  await phone.tapButton('Save');
  await captureScreen(phone, 'order-fault-offer');

  await phone.tapButton('Close');
  await organisation.api.post(`/orders/${order.id}/cancel`, { note: 'Compressor replaced' });
  await expect(phone.getText('Cancelled: Compressor replaced')).toBeVisible({ timeout: 45_000 });
  await captureScreen(phone, 'order-cancelled');
});

test('order outputs', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Work Orders');
  await phone
    .getButton(/^#.*To print/)
    .first()
    .click();
  await phone.tapButton('Print now');
  await captureScreen(phone, 'order-print');

  await phone.tapButton('Continue');
  await expect(phone.getSheet('Printed?')).toBeVisible();
  await captureScreen(phone, 'order-printed');

  await phone.tapButton('Yes');
  await expect(phone.getButton('Print now')).toBeHidden();
  await phone.tapButton('Back');
  await phone.getControl('tab', 'Done').click();
  await phone
    .getButton(/^#.*Done/)
    .first()
    .click();
  await captureScreen(phone, 'order-done');

  await phone.tapButton('More actions');
  await phone.tapButton('E-mail PDF');
  await expect(phone.getSheet('Send to')).toBeVisible();
  await captureScreen(phone, 'order-email');
});
