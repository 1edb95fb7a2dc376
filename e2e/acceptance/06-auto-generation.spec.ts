import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';

test('opening the app generates one order, and reopening it adds none', async ({
  phone,
  organisation,
}) => {
  const machine = await createMachine(organisation);
  await organisation.api.post('/plans', {
    objectId: machine.id,
    title: 'Weekly check',
    kind: 'inspection',
    intervalValue: 1,
    intervalUnit: 'week',
    startDate: '2027-01-31',
    leadDays: 2,
  });
  expect(await organisation.api.list('/orders')).toEqual([]);

  await phone.signIn(organisation.technician);
  await expect(phone.getButton('1 Open')).toBeVisible();

  await Promise.all([phone.page.waitForResponse('**/generate'), phone.restartApp()]);
  await expect(phone.getButton('1 Open')).toBeVisible();
  expect(await organisation.api.list('/orders')).toMatchObject([
    { title: 'Weekly check', dueDate: '2027-01-31' },
  ]);
});
