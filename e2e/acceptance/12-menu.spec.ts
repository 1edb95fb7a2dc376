import { expect, test } from '../support/fixtures';

const DEFAULT_ENTRIES = [
  'My Work',
  'Objects',
  'Work Orders',
  'Plans',
  'Record Event',
  'Reports',
  'Import',
  'Code Lists',
  'Recipients & Printers',
  'Users',
];

async function dragEntry(phone, name, targetName) {
  const { mouse } = phone.page;
  const target = await phone.getButton(`Move ${targetName}`).boundingBox();
  await phone.getButton(`Move ${name}`).hover();
  await mouse.down();
  await mouse.move(target.x + target.width / 2, target.y, { steps: 30 });
  await mouse.up();
}

function expectHomeMenu(phone, names) {
  return expect(phone.page.getByRole('menuitem')).toHaveText(names.map(name => new RegExp(name)));
}

test.beforeEach(async ({ organisation }) => {
  // "My Work" is first by default, so the stored menu starts with it third.
  await organisation.api.patch('/me', { menuConfig: [{ id: 'objects' }, { id: 'orders' }] });
});

test('a hidden and a dragged entry stay so after a restart', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await phone.tapButton('Customise');

  await phone.getControl('switch', 'Reports').click();
  await dragEntry(phone, 'My Work', 'Objects');
  await expect
    .poll(async () => (await organisation.api.get('/me')).menuConfig[0].id)
    .toBe('myWork');
  await expect(phone.getSheet('Move My Work')).toBeHidden();
  await phone.restartApp();

  await expectHomeMenu(
    phone,
    DEFAULT_ENTRIES.filter(name => name !== 'Reports'),
  );
});

test('Reset restores the default menu', async ({ phone, organisation }) => {
  await phone.signIn(organisation.admin);
  await phone.tapButton('Customise');
  await phone.getControl('switch', 'Reports').click();

  await phone.tapButton('Reset');
  await expect(phone.getText('Default menu restored')).toBeVisible();
  await phone.tapButton('Back');

  await expectHomeMenu(phone, DEFAULT_ENTRIES);
});
