import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';

test('a monthly plan from 31 January is next due on 28 February after generation', async ({
  phone,
  organisation,
}) => {
  await createMachine(organisation);
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Plans');
  await phone.tapButton('Add plan');
  await phone.chooseOption('Object', 'Screw compressor');
  await phone.getField('Title').fill('Safety valve test');
  await phone.chooseDate('Start date', '2027-01-31');
  await phone.getField('Lead days').fill('2');
  for (const dueDate of ['31 Jan', '28 Feb', '31 Mar', '30 Apr']) {
    await expect(phone.getText(dueDate)).toBeVisible();
  }

  await phone.tapButton('Save plan');
  await expect(phone.getText('Next due 31 Jan')).toBeVisible();

  await phone.tapButton('Back');
  await expect(phone.getText('Due Sun 31 Jan')).toBeVisible();
  await phone.openMenuEntry('Plans');
  await expect(phone.getText('Next due 28 Feb')).toBeVisible();
});
