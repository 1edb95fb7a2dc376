import { expect, test } from '../support/fixtures';
import { startTileDrag } from '../support/navigator';
import type { Phone } from '../support/Phone';
import { createMachine } from '../support/records';

async function openBuildingCanvas(phone: Phone) {
  await phone.openMenuEntry('Objects');
  await phone.getControl('tab', 'Navigator').click();
  await phone.tapButton(/S1 · 1 inside/);
  await phone.tapButton(/B1 · 1 inside/);
}

test('a dragged tile keeps its position after a restart', async ({ phone, organisation }) => {
  const { api } = organisation;
  const site = await api.post('/objects', { code: 'S1', name: 'Works', type: 'site' });
  const building = await api.post('/objects', {
    code: 'B1',
    name: 'Hall',
    type: 'building',
    parentId: site.id,
  });
  const machine = await createMachine(organisation, { parentId: building.id });
  await phone.signIn(organisation.planner);
  await openBuildingCanvas(phone);
  const tile = phone.getButton(/M1/);
  const initialBox = await tile.boundingBox();

  const dropTile = await startTileDrag(tile, { x: 120, y: 200 });
  await dropTile();
  await expect
    .poll(() => api.get(`/objects/${machine.id}`))
    .toMatchObject({ navX: 136, navY: 216 });
  await phone.restartApp();
  await openBuildingCanvas(phone);

  await expect
    .poll(() => tile.boundingBox())
    .toMatchObject({ x: initialBox.x + 120, y: initialBox.y + 200 });
});
