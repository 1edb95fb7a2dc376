import { connectApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import { buildUniqueAddress, listMessages } from '../support/mailbox';
import { createInspectionOrder } from '../support/records';

const NEW_PASSWORD = 'seven green valves';

/** Returns the code in lower case and with a space, as a user may type it. */
async function readMailedCode(address) {
  await expect.poll(() => listMessages(address), { timeout: 45_000 }).toHaveLength(1);
  const [{ text }] = await listMessages(address);
  return /code: (.+)/
    .exec(text)[1]
    .toLowerCase()
    .replace(/^(\w{4})\W?/, '$1 ');
}

test('an invited user joins with the mailed code', async ({ phone, secondPhone, organisation }) => {
  const email = buildUniqueAddress();
  await phone.signIn(organisation.admin);
  await phone.openMenuEntry('Users');
  await phone.tapButton('Invite user');
  await phone.getField('E-mail').fill(email);
  await phone.tapButton('Send invitation');

  await secondPhone.tapButton('I have an invite code');
  await secondPhone.getField('Invite code').fill(await readMailedCode(email));
  await secondPhone.getField('E-mail').fill(email);
  await secondPhone.getField('Your name (optional)').fill('Robin Vale');
  await secondPhone.getField('New password').fill(NEW_PASSWORD);
  await secondPhone.tapButton('Join and sign in');

  await expect(secondPhone.getText('Good morning, Robin')).toBeVisible();
  await expect(phone.getButton(/^Robin Vale · Technician · Active/)).toBeVisible();
});

test('a user sets a new password with the mailed reset code', async ({ phone, organisation }) => {
  const { email } = organisation.technician;
  await phone.getField('E-mail').fill(email);
  await phone.tapButton('Forgot password?');
  await phone.tapButton('Send code');

  await phone.getField('Reset code').fill(await readMailedCode(email));
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.tapButton('Save and sign in');

  await expect(phone.getText('Up next')).toBeVisible();
  expect((await connectApi({ email, password: NEW_PASSWORD })).user.role).toBe('technician');
});

test('a password change signs out only the other phone', async ({
  phone,
  secondPhone,
  organisation,
}) => {
  await secondPhone.signIn(organisation.technician);
  await phone.signIn(organisation.technician);
  await phone.tapButton('Settings');
  await phone.tapButton(/^Change password/);
  await phone.getField('Current password').fill(organisation.technician.password);
  await phone.getField('New password').fill(NEW_PASSWORD);

  await phone.tapButton('Save password');

  await expect(secondPhone.getText(/^Your session has ended/)).toBeVisible();
  await phone.restartApp();
  await createInspectionOrder(organisation);
  await expect(phone.getButton('1 Open')).toBeVisible();
});

test("deactivation reassigns the user's unfinished order", async ({ phone, organisation }) => {
  const { user } = await connectApi(organisation.technician);
  const admin = organisation.api.user;
  await createInspectionOrder(organisation, { assigneeId: user.id });
  await phone.signIn(organisation.admin);
  await phone.openMenuEntry('Users');
  await phone.tapButton(new RegExp(`^${user.displayName}`));
  await phone.tapButton(/^Deactivate/);
  await phone.chooseOption('Reassign to', admin.displayName);

  await phone.tapButton('Deactivate');

  await expect(phone.getButton(/Technician · Deactivated/)).toBeVisible();
  expect(await organisation.api.list('/orders')).toMatchObject([{ assigneeId: admin.id }]);
});
