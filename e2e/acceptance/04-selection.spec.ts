import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';

test('filtering by type and sorting by name lists the two tools alphabetically', async ({
  phone,
  organisation,
}) => {
  for (const code of ['M1', 'M2', 'M3', 'M4', 'M5']) {
    await createMachine(organisation, { code });
  }
  await organisation.api.post('/objects', { code: 'T1', name: 'Wrench', type: 'tool' });
  await organisation.api.post('/objects', { code: 'T2', name: 'Drill', type: 'tool' });
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Objects');
  await phone.getControl('tab', 'List').click();

  await phone.tapButton('Selection');
  await phone.getControl('checkbox', 'Tool').click();
  await phone.tapButton('Show 2 objects');
  await phone.tapButton('Sort');
  await phone.getControl('radio', 'Name').click();

  await expect(phone.getButton(/ · (Machine|Tool)/)).toHaveCount(2);
  const drillBox = await phone.getButton(/^Drill/).boundingBox();
  const wrenchBox = await phone.getButton(/^Wrench/).boundingBox();
  expect(drillBox.y).toBeLessThan(wrenchBox.y);
});
