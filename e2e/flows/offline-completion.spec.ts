import { expect, test } from '../support/fixtures';
import { createInspectionOrder } from '../support/records';

test('an order completed offline survives a restart and reaches the server once', async ({
  phone,
  organisation,
}) => {
  const order = await createInspectionOrder(organisation);
  const sentTypes = [];
  phone.page.on('requestfinished', request => {
    if (request.url().endsWith('/sync')) {
      sentTypes.push(...request.postDataJSON().operations.map(operation => operation.type));
    }
  });
  await phone.signIn(organisation.technician);
  await phone.setOffline(true);
  await phone.tapButton(/Inspect compressor/);
  await phone.tapButton('Start');
  await expect(phone.getButton('Complete')).toBeVisible();
  await phone.getControl('checkbox', 'Check oil level').click();
  await phone.getControl('checkbox', 'Drain condensate').click();
  await phone.chooseOption('Feedback code', 'Completed as planned');
  await phone.tapButton('Complete');
  await expect(phone.getButton('0 Open')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getButton('0 Open')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getButton('Sync: up to date')).toBeVisible();
  expect(sentTypes).toEqual([
    'order.start',
    'order.step',
    'order.step',
    'order.codes',
    'order.complete',
  ]);
  expect(await organisation.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'done',
    stepResults: [{ done: true }, { done: true }],
  });
});
