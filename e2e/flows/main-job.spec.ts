import { connectApi, createAdminWithoutOrganisation } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a new administrator gets from an empty app to a completed order', async ({ phone }) => {
  const admin = await createAdminWithoutOrganisation();

  await test.step('set up the organisation', async () => {
    await phone.submitSignIn(admin);
    await phone.getField('Organisation name').fill('North Works');
    await phone.tapButton('Create organisation');
  });

  await test.step('add a machine', async () => {
    await phone.tapButton('Add site');
    await phone.getField('Code').fill('CMP-01');
    await phone.getField('Name').fill('Screw compressor');
    await phone.chooseOption('Type', 'Machine');
    await phone.tapButton('Save object');
  });

  await test.step('add a monthly plan', async () => {
    await phone.tapButton('Add plan');
    await phone.getField('Title').fill('Monthly inspection');
    await phone.tapButton('Add step');
    await phone.getField('What to do').fill('Check oil level');
    await phone.tapButton('Save and add another');
    await expect(phone.getField('What to do')).toHaveValue('');
    await phone.getField('What to do').fill('Drain condensate');
    await phone.tapButton('Save step');
    await phone.tapButton('Save plan');
    await phone.tapButton('Back');
    await phone.tapButton('Back');
  });

  await test.step('add the starter codes', async () => {
    await phone.tapButton(/^Add feedback codes/);
    await phone.tapButton('Add starter codes');
    await expect(phone.getText('Completed as planned')).toBeVisible();
    await phone.tapButton('Back');
  });

  await test.step('complete the generated order', async () => {
    await phone.tapButton('1 Open');
    await phone.tapButton(/Monthly inspection/);
    await phone.tapButton('Start');
    await phone.getControl('checkbox', 'Check oil level').click();
    await phone.getControl('checkbox', 'Drain condensate').click();
    await phone.chooseOption('Feedback code', 'Completed as planned');
    await phone.tapButton('Complete');
  });

  await expect(phone.getControl('tab', 'Open 0')).toBeVisible();
  const api = await connectApi(admin);
  await expect
    .poll(() => api.list('/orders'))
    .toMatchObject([{ number: 1, dueDate: '2027-01-29', status: 'done' }]);
  expect(await api.list('/plans')).toMatchObject([{ nextDue: '2027-02-28' }]);
});
