import { screen } from '@testing-library/react-native';

import { buildCode } from '../../../dev/fakeApi/records';
import { buildApiError, dropRequest } from '../../support/fakeServer';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function renderFilledCodeForm(handleCreate) {
  await renderApp({ user: { role: 'admin' }, handlers: { 'post /codes': handleCreate } });
  await pressControl('menuitem', 'Code Lists');
  await pressButton('Add code');
  await fillField('Code', 'F12');
  await fillField('Text', 'Overpressure');
}

it('lists a saved code', async () => {
  await renderFilledCodeForm(({ body }) => buildCode(body));

  await pressButton('Save code');

  expect(screen.getByRole('button', { name: /Overpressure/ })).toBeOnTheScreen();
});

it("shows the server's message for a field", async () => {
  const fields = { code: ['This list already has this code.'] };
  await renderFilledCodeForm(() => Promise.reject(buildApiError(422, 'invalid', '', fields)));

  await pressButton('Save code');

  expect(screen.getByRole('alert', { name: 'This list already has this code.' })).toBeOnTheScreen();
});

it('keeps the typed text when saving gets no response', async () => {
  await renderFilledCodeForm(dropRequest);

  await pressButton('Save code');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Overpressure');
});

it('asks before closing a form with changes', async () => {
  await renderFilledCodeForm(dropRequest);

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
