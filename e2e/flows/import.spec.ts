import { expect, test } from '../support/fixtures';
import { chooseCsvFile } from '../support/imports';

const REGISTER_LINES = [
  'Asset ID;Known as;Type;Location code;Location name',
  '007;Kühlpumpe;Machine;H1;Halle Süd',
  '008;Conveyor;Machine;;',
  '009;Forklift;Vehicle;;',
];

test('a register becomes a tree without its invalid row', async ({ phone, organisation }) => {
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Import');
  await chooseCsvFile(phone, 'register.csv', REGISTER_LINES);
  await phone.chooseOption('Name', 'Known as');
  await phone.getControl('switch', 'A blank parent repeats the row above').click();
  await phone.tapButton('Preview');
  await phone.getControl('switch', 'Create 1 missing parent').click();
  await phone.getControl('switch', 'Skip 1 invalid row').click();

  await phone.tapButton('Import 2 rows');

  await expect(phone.getText('Import finished')).toBeVisible();
  await expect(phone.getText('Row 4 · Type (C)')).toBeVisible();
  const objects = await organisation.api.list('/objects');
  objects.sort((first, second) => first.code.localeCompare(second.code));
  expect(objects).toMatchObject([
    { code: '007', name: 'Kühlpumpe', parentId: objects[2].id },
    { code: '008', name: 'Conveyor', parentId: objects[2].id },
    { code: 'H1', name: 'Halle Süd', parentId: null },
  ]);
  await phone.tapButton('View objects');
  await expect(phone.getText('Halle Süd')).toBeVisible();
});
