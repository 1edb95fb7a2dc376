import { recordRepair } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';

test('a repair recorded offline appears on a second device after reconnecting', async ({
  phone,
  secondPhone,
  organisation,
}) => {
  await createMachine(organisation);
  await phone.signIn(organisation.technician);
  await phone.setOffline(true);
  await recordRepair(phone, 'Replaced the belt');
  // Signing in last puts the first 30 s poll after the timeout below, so only a live update passes.
  await secondPhone.signIn(organisation.planner);
  await secondPhone.openMenuEntry('Objects');
  await secondPhone.getText('Screw compressor').click();
  await expect(secondPhone.getButton('Record event').first()).toBeVisible();

  await phone.setOffline(false);

  await secondPhone.tapButton(/Replaced the belt/);
  await expect(secondPhone.getControl('heading', 'Repair')).toBeVisible();
  await expect(secondPhone.getButton('Alex Reed 30 min')).toBeVisible();
});
