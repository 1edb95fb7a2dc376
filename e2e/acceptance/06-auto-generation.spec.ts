import { expect, test } from '../support/fixtures';
import { createWeeklyPlan } from '../support/records';

test('opening the app generates one order, and reopening it adds none', async ({
  phone,
  organisation,
}) => {
  await createWeeklyPlan(organisation, { startDate: '2027-01-31', leadDays: 2 });
  expect(await organisation.api.list('/orders')).toEqual([]);

  await phone.signIn(organisation.technician);
  await expect(phone.getButton('1 Open')).toBeVisible();

  await Promise.all([phone.page.waitForResponse('**/generate'), phone.restartApp()]);
  await expect(phone.getButton('1 Open')).toBeVisible();
  expect(await organisation.api.list('/orders')).toMatchObject([
    { title: 'Weekly check', dueDate: '2027-01-31' },
  ]);
});
