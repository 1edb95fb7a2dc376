import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { buildPlan } from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  renderApp,
} from '../../support/renderApp';

const GROUP = { id: createUuid(), version: 1, name: 'Shift leads', emails: ['lead@example.com'] };

async function renderPresets(handlers = {}, plans = []) {
  await renderApp({ user: { role: 'admin' }, records: { recipients: [GROUP], plans }, handlers });
  await pressControl('menuitem', 'Recipients & Printers');
}

async function renderFilledGroupForm(addresses, handleCreate) {
  await renderPresets({ 'post /recipients': handleCreate });
  await pressButton('Add group');
  await fillField('Name', 'Office');
  await fillField('E-mail addresses', addresses);
}

async function renderDeletionQuestion(handleDelete) {
  await renderPresets({ 'delete /recipients/{id}': handleDelete });
  await pressButton(/Shift leads/);
  await pressButton('Delete');
}

it('lists a saved group with its pasted addresses', async () => {
  await renderFilledGroupForm('Alex <alex@example.com>; jo@example.com', ({ body }) => ({
    ...body,
    version: 2,
  }));

  await pressButton('Save group');

  expect(screen.getByText('alex@example.com, jo@example.com')).toBeOnTheScreen();
});

it('names an address that only the server refuses', async () => {
  const message = '“jo..k@example.com” is not a valid e-mail address.';
  await renderFilledGroupForm('jo..k@example.com', () =>
    Promise.reject(buildApiError(422, 'invalid', message, { 'emails.0': [message] })),
  );

  await pressButton('Save group');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('does not send the addresses when only the name changed', async () => {
  const handlePatch = jest.fn(() => GROUP);
  await renderPresets({ 'patch /recipients/{id}': handlePatch });
  await pressButton(/Shift leads/);
  await fillField('Name', 'Night shift');

  await pressButton('Save group');

  expect(handlePatch.mock.lastCall[0].body).toEqual({ name: 'Night shift' });
});

it('counts the plans that use a group', async () => {
  await renderPresets({}, [buildPlan({ recipientGroupId: GROUP.id }), buildPlan()]);

  expect(screen.getByText('Used by 1 plan')).toBeOnTheScreen();
});

it('removes a deleted group from the list', async () => {
  await renderDeletionQuestion(() => {});

  await pressSheetButton('Delete group?', 'Delete');

  expect(screen.getByText('No recipient groups yet')).toBeOnTheScreen();
});

it('keeps showing the plans that prevent a deletion', async () => {
  const message = 'First remove “Shift leads” from this plan: Weekly check (M1).';
  await renderDeletionQuestion(() => Promise.reject(buildApiError(422, 'preset_in_use', message)));

  await pressSheetButton('Delete group?', 'Delete');

  expect(screen.getByLabelText('Edit group')).toContainElement(screen.getByText(message));
});

it('lists a saved printer', async () => {
  await renderPresets({ 'post /printers': ({ body }) => ({ ...body, version: 2 }) });
  await pressControl('tab', 'Printers');
  await pressButton('Add printer');
  await fillField('Name', 'Workshop laser');

  await pressButton('Save printer');

  expect(screen.getByRole('button', { name: /Workshop laser/ })).toBeOnTheScreen();
});
