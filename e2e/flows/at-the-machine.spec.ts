import { capturePhoto, scanLabel } from '../support/camera';
import { waitForSync } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { createInspectionOrder } from '../support/records';

const PRESSURE_STEP = {
  text: 'Outlet pressure',
  measurement: { unit: 'bar', lowerLimit: '5', upperLimit: '10' },
};

test('an offline scan, reading, fault with photo and completion reach a second device once', async ({
  phone,
  secondPhone,
  organisation,
}) => {
  test.slow();
  const order = await createInspectionOrder(organisation, { steps: [PRESSURE_STEP] });
  const labelText = `wrenchline:object:${order.objectId}`;
  await phone.signIn(organisation.technician);
  await phone.setOffline(true);
  await phone.tapButton('Scan');
  await scanLabel(phone, labelText);
  await phone.tapButton(/Inspect compressor/);
  await phone.tapButton('Start');
  await phone.getField('Reading: Outlet pressure').fill('12');
  await phone.tapButton('Save reading: Outlet pressure');
  await phone.getSheet('Record a fault?').getByRole('button', { name: 'Record fault' }).click();
  await capturePhoto(phone);
  await phone.tapButton('Save event');
  await expect(phone.getButton('Save event')).toBeHidden();
  await phone.chooseOption('Feedback code', 'Completed as planned');
  await phone.tapButton('Complete');
  await expect(phone.getButton('Scan again')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getButton('Sync: offline')).toBeVisible();
  await phone.setOffline(false);
  await waitForSync(phone);

  await secondPhone.signIn(organisation.planner);
  await secondPhone.openMenuEntry('Work Orders');
  await secondPhone.getControl('tab', 'Done').click();
  await secondPhone.tapButton(/Out of limit.*Inspect compressor/);
  await secondPhone.tapButton(/above the upper limit/);
  await secondPhone.tapButton('Photo 1 of 1');
  await expect(secondPhone.page.getByAltText('Photo 1 of 1')).toHaveJSProperty(
    'naturalWidth',
    2048,
  );
  const events = await organisation.api.list('/events');
  expect(events).toMatchObject([{ type: 'fault', workOrderId: order.id }]);
  expect(await organisation.api.list('/attachments')).toMatchObject([{ parentId: events[0].id }]);
  expect(await organisation.api.list('/resources')).toMatchObject([
    { kind: 'measurement', parentId: order.id },
  ]);
});

test('an upload that a restart interrupts is stored once', async ({ phone, organisation }) => {
  const order = await createInspectionOrder(organisation);
  await phone.signIn(organisation.technician);
  await phone.tapButton(/Inspect compressor/);
  let requestCount = 0;
  await phone.page.route('**/attachments', async route => {
    requestCount += 1;
    if (requestCount > 1) {
      await route.continue();
    }
  });
  await capturePhoto(phone, 'Take photo');
  await expect.poll(() => requestCount).toBe(1);

  await phone.restartApp();

  await waitForSync(phone);
  expect(await organisation.api.list('/attachments')).toMatchObject([
    { parentId: order.id, width: 2048, height: 1536 },
  ]);
});
