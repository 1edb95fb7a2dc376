import { captureScreen } from '../support/captureScreen';
import { markStep, recordRepair } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { createInspectionOrder, createMachine } from '../support/records';

test('sync', async ({ phone, organisation }) => {
  const order = await createInspectionOrder(organisation);
  const pump = await createMachine(organisation, { code: 'P1', name: 'Coolant pump' });
  await phone.signIn(organisation.technician);
  await phone.tapButton(/^Sync:/);
  await captureScreen(phone, 'sync-empty');

  await phone.tapButton('Back');
  await phone.setOffline(true);
  await phone.tapButton(/Inspect compressor/);
  await markStep(phone, 'Check oil level');
  await phone.tapButton('Back');
  await recordRepair(phone, 'Tightened the flange', 'Coolant pump');
  await phone.tapButton(/^Sync:/);
  await captureScreen(phone, 'sync-waiting');

  await organisation.api.delete(`/objects/${pump.id}`);
  await organisation.api.post(`/orders/${order.id}/start`);
  await phone.page.route('**/api/sync', route => route.abort());
  await phone.setOffline(false);
  await expect(phone.getText('Sync is failing')).toBeVisible();
  await captureScreen(phone, 'sync-failing');

  await phone.page.unroute('**/api/sync');
  await phone.tapButton('Sync now');
  await expect(phone.getControl('heading', 'Changed on another device')).toBeVisible();
  await captureScreen(phone, 'sync-not-saved');

  await phone.tapButton('Edit and send again');
  await captureScreen(phone, 'event-correction');
});
