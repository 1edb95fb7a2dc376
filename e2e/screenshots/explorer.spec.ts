import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { startTileDrag } from '../support/navigator';
import { createMachine } from '../support/records';

test('explorer views', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Objects');
  for (const name of ['North Works', 'Hall A', 'Compressed air']) {
    await phone.tapButton(`Expand ${name}`);
  }
  await captureScreen(phone, 'explorer-tree');

  await phone.getControl('searchbox', 'Name, code or serial number').fill('gauge');
  await captureScreen(phone, 'explorer-tree-filtered');

  await phone.getControl('searchbox', 'Name, code or serial number').fill('turbine');
  await captureScreen(phone, 'explorer-no-results');

  await phone.tapButton('Clear filters');
  await phone.getControl('tab', 'Icons').click();
  await captureScreen(phone, 'explorer-icons');

  await phone.tapButton('Sort');
  await captureScreen(phone, 'explorer-sort');

  await phone.tapButton('Close');
  await phone.getControl('tab', 'List').click();
  await phone.tapButton('Selection');
  await phone.getControl('radio', 'Calibration due').click();
  await captureScreen(phone, 'explorer-selection');

  await phone.tapButton('Rename or delete');
  await captureScreen(phone, 'explorer-selection-rename');

  await phone.getSheet('Rename').getByRole('button', { name: 'Close' }).click();
  await phone.tapButton(/^Show \d+ objects?$/);
  await captureScreen(phone, 'explorer-list');
});

test('explorer navigator', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Objects');
  await phone.getControl('tab', 'Navigator').click();
  await phone.tapButton(/NW · /);
  await phone.tapButton(/NW-A · /);
  await captureScreen(phone, 'explorer-navigator');

  const dropTile = await startTileDrag(phone.getButton(/PAL-01/), { x: 0, y: 0 });
  await dropTile();
  await phone.tapButton('Move down');
  await captureScreen(phone, 'explorer-navigator-move');

  await phone.setOffline(true);
  await phone.tapButton('Save');
  await expect(phone.getText(/^Palletiser was put back/)).toBeVisible();
  await captureScreen(phone, 'explorer-navigator-offline');
});

test('explorer without objects and with long names', async ({ phone, organisation }) => {
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Objects');
  await captureScreen(phone, 'explorer-empty');

  let parentId = null;
  for (let depth = 0; depth < 7; depth++) {
    const name = `Level ${depth} `.padEnd(120, 'high-pressure feed water pump ');
    const code = `PUMP-${depth}`.padEnd(20, '-0');
    parentId = (await createMachine(organisation, { name, code, parentId })).id;
  }
  await phone.getControl('searchbox', 'Name, code or serial number').fill('pump');
  await phone.getButton(/^Level 6/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'explorer-tree-long-names');

  await phone.tapButton('Clear selection');
  await phone.getControl('tab', 'Navigator').click();
  await phone.tapButton(/PUMP-0/);
  await captureScreen(phone, 'explorer-navigator-long-names');
});

test('explorer without objects for a technician', async ({ phone, organisation }) => {
  await phone.signIn(organisation.technician);
  await phone.openMenuEntry('Objects');
  await captureScreen(phone, 'explorer-empty-technician');
});
