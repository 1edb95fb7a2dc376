import { screen } from '@testing-library/react-native';

import { buildUser, USER_ID } from '../../../dev/fakeApi/records';
import { dropRequest } from '../../support/fakeServer';
import { flushUpdates, pressButton, pressControl, renderApp } from '../../support/renderApp';

const RESPONSE_DELAY_MS = 1000;

async function renderMenuSettings(menuConfig = []) {
  const handlePatch = jest.fn(async ({ body }) => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return buildUser({ ...body, id: USER_ID, version: 1 + handlePatch.mock.calls.length });
  });
  await renderApp({ user: { menuConfig }, handlers: { 'patch /me': handlePatch } });
  await pressButton('Customise');
  return handlePatch;
}

function listLabels(role) {
  return screen.getAllByRole(role).map(element => element.props.accessibilityLabel);
}

it('lists only the entries that the role may open', async () => {
  await renderMenuSettings();

  expect(listLabels('switch')).toEqual([
    'My Work',
    'Objects',
    'Work Orders',
    'Plans',
    'Record Event',
  ]);
});

it('lists an entry that the stored menu lacks at the end', async () => {
  await renderMenuSettings(
    ['plans', 'orders', 'objects', 'recordEvent'].map(id => ({ id, hidden: false })),
  );

  expect(listLabels('switch').at(-1)).toBe('My Work');
});

it('stays reachable with every entry hidden', async () => {
  await renderMenuSettings(
    ['myWork', 'objects', 'orders', 'plans', 'recordEvent'].map(id => ({ id, hidden: true })),
  );

  expect(screen.getAllByText('Hidden')).toHaveLength(5);
});

it('moves an entry without a drag', async () => {
  await renderMenuSettings();
  await pressButton('Move Plans');

  await pressButton(/Move to the top/);

  expect(listLabels('switch').slice(0, 2)).toEqual(['Plans', 'My Work']);
});

it('saves a second change that is made before the first is answered', async () => {
  await renderMenuSettings();
  await pressControl('switch', 'Objects');
  await pressControl('switch', 'Plans');
  await pressButton('Back');

  await flushUpdates(2 * RESPONSE_DELAY_MS);

  expect(listLabels('menuitem')).toEqual(['My Work', 'Work Orders', 'Record Event']);
});

it('keeps a stored entry that the role does not list', async () => {
  const handlePatch = await renderMenuSettings([{ id: 'reports', hidden: true }]);

  await pressControl('switch', 'Plans');

  expect(handlePatch.mock.lastCall[0].body.menuConfig).toContainEqual({
    id: 'reports',
    hidden: true,
  });
});

it('undoes a change whose save fails, and gives the reason', async () => {
  const handlePatch = await renderMenuSettings();
  handlePatch.mockImplementation(dropRequest);

  await pressControl('switch', 'Plans');

  expect(screen.getByRole('switch', { name: 'Plans' })).toBeChecked();
  expect(screen.getByText(/^Menu not saved. The server cannot be reached/)).toBeOnTheScreen();
});

it('stores an empty configuration on Reset', async () => {
  const handlePatch = await renderMenuSettings([{ id: 'plans', hidden: true }]);

  await pressButton('Reset');

  expect(handlePatch.mock.lastCall[0].body).toEqual({ menuConfig: [] });
});
