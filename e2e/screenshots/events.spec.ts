import { captureScreen } from '../support/captureScreen';
import { addStaffTime, fillOutOfLimitMeasurement } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { createInspectionOrder, createMachine, LONG_NAME } from '../support/records';

test('resource entry', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.technician);
  await phone.tapButton(/^#\d+/);
  await phone.tapButton('Add staff time');
  await phone.tapButton('30 min');
  await captureScreen(phone, 'resource-time');

  await phone.getControl('tab', 'Part').click();
  await phone.tapButton('Save');
  await captureScreen(phone, 'resource-part');

  await phone.getControl('tab', 'Tool').click();
  await phone.chooseOption('Tool', 'Test pressure gauge');
  await captureScreen(phone, 'resource-tool');

  await phone.tapButton('Save');
  await expect(phone.getText('Saved')).toBeVisible();
  await expect(phone.getText('Saved')).toBeHidden();
  await fillOutOfLimitMeasurement(phone);
  await captureScreen(phone, 'resource-measurement');

  await phone.setOffline(true);
  await phone.tapButton('Save only');
  await phone
    .getButton(/^Outlet pressure 12 bar/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'resource-list');
});

test('event entry and detail', async ({ phone, organisation }) => {
  const order = await createInspectionOrder(organisation);
  await organisation.api.patch(`/objects/${order.objectId}`, { name: LONG_NAME });
  await organisation.api.post('/codes', { list: 'fault', code: 'F12', text: 'Overpressure' });
  await phone.signIn(organisation.technician);
  await phone.setOffline(true);
  await phone.tapButton(/Inspect compressor/);
  await fillOutOfLimitMeasurement(phone);
  await phone.tapButton('Save and record fault');
  await expect(phone.getText('Saved')).toBeVisible();
  await expect(phone.getText('Saved')).toBeHidden();
  await captureScreen(phone, 'event-entry');

  await phone.chooseOption('Fault code', 'Overpressure');
  await phone.getControl('switch', 'Create follow-up work order').click();
  await phone.getField('Order title').fill('Replace the pressure switch');
  await addStaffTime(phone, 30);
  await captureScreen(phone, 'event-entry-follow-up');

  await phone.tapButton('Save event');
  await phone.tapButton(/^Outlet pressure \(limits/);
  await captureScreen(phone, 'event-detail');

  await phone.tapButton('Void event');
  await phone.getField('Reason').fill('Recorded on the wrong machine');
  await captureScreen(phone, 'event-void');

  await phone.tapButton('Void');
  await phone.getText(/^Voided by/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'event-voided');
});

test('event drafts', async ({ phone, organisation }) => {
  await createMachine(organisation);
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('Record Event');
  await phone.chooseOption('Object', 'Screw compressor');
  await phone.getField('Description').fill('Oil leak at the separator');
  await addStaffTime(phone, 15);
  await phone.restartApp();
  await phone.openMenuEntry('Record Event');
  await captureScreen(phone, 'event-draft-restored');

  await phone.tapButton('Start new');
  await phone.tapButton('Save event');
  await captureScreen(phone, 'event-entry-invalid');
});
