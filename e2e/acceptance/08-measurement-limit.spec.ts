import { fillOutOfLimitMeasurement, waitForSync } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { createInspectionOrder } from '../support/records';

test('a value of 12 with limits 5 to 10 is flagged and offers a fault event', async ({
  phone,
  organisation,
}) => {
  const order = await createInspectionOrder(organisation);
  await phone.signIn(organisation.technician);
  await phone.tapButton(/Inspect compressor/);

  await fillOutOfLimitMeasurement(phone);
  await expect(phone.getText('12 bar is 2 above the upper limit.')).toBeVisible();
  await phone.tapButton('Save and record fault');
  await phone.tapButton('Save event');

  await expect(phone.getButton(/^Outlet pressure 12 bar/)).toContainText('Out of limit');
  await phone.tapButton('Back');
  await expect(phone.getButton(/Inspect compressor/)).toContainText('Out of limit');
  await waitForSync(phone);
  expect(await organisation.api.list('/resources')).toMatchObject([{ outOfLimit: true }]);
  expect(await organisation.api.list('/events')).toMatchObject([
    {
      type: 'fault',
      objectId: order.objectId,
      workOrderId: order.id,
      description: 'Outlet pressure (limits 5–10): 12 bar is 2 above the upper limit.',
    },
  ]);
});
