import { markStep } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createInspectionOrder } from '../support/records';

async function openOrder(phone: Phone, login) {
  await phone.signIn(login);
  await phone.tapButton(/Inspect compressor/);
}

test('two devices that mark different steps keep both marks', async ({
  phone,
  secondPhone,
  organisation,
}) => {
  const order = await createInspectionOrder(organisation);
  await openOrder(phone, organisation.technician);
  await openOrder(secondPhone, organisation.secondTechnician);
  await phone.setOffline(true);
  await markStep(phone, 'Check oil level');
  await markStep(secondPhone, 'Drain condensate');
  await expect(secondPhone.getText('Waiting to sync')).toBeHidden();

  await phone.setOffline(false);

  await expect(phone.getText(/^Saved, but also changed on another device/)).toBeVisible();
  await expect(phone.getControl('checkbox', 'Drain condensate')).toBeChecked();
  expect(await organisation.api.get(`/orders/${order.id}`)).toMatchObject({
    stepResults: [{ done: true }, { done: true }],
  });
});

test('a completion that arrives after a cancellation wins and is explained', async ({
  phone,
  secondPhone,
  organisation,
}) => {
  const order = await createInspectionOrder(organisation);
  const fetchOrder = () => organisation.api.get(`/orders/${order.id}`);
  await openOrder(phone, organisation.technician);
  await phone.setOffline(true);
  await markStep(phone, 'Check oil level');
  await markStep(phone, 'Drain condensate');
  await phone.chooseOption('Feedback code', 'Completed as planned');
  await phone.tapButton('Complete');
  await openOrder(secondPhone, organisation.planner);
  await secondPhone.tapButton('More actions');
  await secondPhone.tapButton('Cancel order');
  await secondPhone.getField('Reason').fill('Machine is being replaced');
  await secondPhone.getSheet('Cancel order').getByRole('button', { name: 'Cancel order' }).click();
  await expect.poll(fetchOrder).toMatchObject({ status: 'cancelled' });

  await phone.setOffline(false);

  await phone.tapButton('Sync: needs your attention');
  await expect(phone.getText(/^Sam Okafor had cancelled this order/)).toBeVisible();
  expect(await fetchOrder()).toMatchObject({
    status: 'done',
    stepResults: [{ done: true }, { done: true }],
  });
});
