import { expect, test } from '../support/fixtures';
import { chooseObjectAction, openObjectDetail } from '../support/objects';
import type { Phone } from '../support/Phone';

async function submitObjectForm(phone: Phone, code: string, type: string) {
  await phone.getField('Code').fill(code);
  await phone.getField('Name').fill(code);
  await phone.chooseOption('Type', type);
  await phone.tapButton('Save object');
  await expect(phone.getControl('heading', code)).toBeVisible();
}

test('a site, its building and its machine show as three levels of the tree', async ({
  phone,
  organisation,
}) => {
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Objects');
  await phone.tapButton('Add site');
  await submitObjectForm(phone, 'S1', 'Site');
  await chooseObjectAction(phone, 'Add child');
  await submitObjectForm(phone, 'B1', 'Building');
  await chooseObjectAction(phone, 'Add child');
  await submitObjectForm(phone, 'M1', 'Machine');
  await expect(phone.getText('S1 › B1')).toBeVisible();

  await phone.restartApp();
  await phone.openMenuEntry('Objects');
  await phone.tapButton('Expand S1');
  await phone.tapButton('Expand B1');

  await expect(phone.getText(/^[SBM]1 · /)).toHaveText([
    'S1 · Site',
    'B1 · Building',
    'M1 · Machine',
  ]);
});

test('the app and the server reject moving a site under its own machine', async ({
  phone,
  organisation,
}) => {
  const { api } = organisation;
  const site = await api.post('/objects', { code: 'S1', name: 'S1', type: 'site' });
  const building = await api.post('/objects', {
    code: 'B1',
    name: 'B1',
    type: 'building',
    parentId: site.id,
  });
  const machine = await api.post('/objects', {
    code: 'M1',
    name: 'M1',
    type: 'machine',
    parentId: building.id,
  });
  await phone.signIn(organisation.planner);
  await openObjectDetail(phone, 'S1');
  await chooseObjectAction(phone, 'Edit');

  await phone.tapButton('Parent: Top level');

  await expect(
    phone.getControl('radio', /^M1.*This is inside S1, so it cannot be its parent/),
  ).toBeDisabled();
  await expect(api.patch(`/objects/${site.id}`, { parentId: machine.id })).rejects.toThrow(
    /422.*An object cannot be moved inside itself/,
  );
});
