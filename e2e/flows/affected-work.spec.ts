import { waitForSync } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { openObjectDetail } from '../support/objects';
import { createInspectionOrder } from '../support/records';

test('a failed calibration leads to the orders that used the instrument', async ({
  phone,
  organisation,
}) => {
  const { api } = organisation;
  const gauge = await api.post('/objects', {
    code: 'PG-16',
    name: 'Pressure gauge',
    type: 'measuring_instrument',
  });
  await api.post('/plans', {
    objectId: gauge.id,
    title: 'Calibrate gauge',
    kind: 'inspection',
    intervalValue: 1,
    intervalUnit: 'year',
    startDate: '2027-01-28',
    isCalibration: true,
    certificateDate: '2026-02-02',
    steps: [{ text: 'Reads zero when vented' }],
  });
  const order = await createInspectionOrder(organisation);
  await api.post('/resources', {
    parentType: 'work_order',
    parentId: order.id,
    kind: 'measurement',
    measurementName: 'Outlet pressure',
    measuredValue: '7.5',
    unit: 'bar',
    toolObjectId: gauge.id,
  });
  await phone.signIn(organisation.technician);

  await phone.tapButton(/Calibrate gauge/);
  await phone.tapButton('Start');
  await phone.tapButton('Note and result: Reads zero when vented');
  await phone.getControl('radio', 'Not OK').click();
  await phone.getField('Note').fill('Pointer rests at 0.3 bar');
  await phone.tapButton('Save');
  await phone.getSheet('Record a fault?').getByRole('button', { name: 'Not now' }).click();
  await phone.chooseOption('Feedback code', 'Completed as planned');
  await phone.tapButton('Complete');
  await waitForSync(phone);

  await openObjectDetail(phone, 'PG-16');
  await expect(phone.getText('Failed calibration')).toBeVisible();
  await phone.tapButton(/^Affected work/);
  await expect(phone.getText('1 order or event')).toBeVisible();

  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Export to Excel');
  expect((await download).suggestedFilename()).toBe('Affected work PG-16.xlsx');

  await phone.tapButton(/^Inspect compressor.*Outlet pressure · 7.5 bar/);
  await expect(phone.getControl('heading', `Order #${order.number}`)).toBeVisible();
});
