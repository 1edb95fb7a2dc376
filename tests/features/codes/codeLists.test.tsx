import { screen } from '@testing-library/react-native';

import { buildCode } from '../../../dev/fakeApi/records';
import { buildApiError, dropRequest } from '../../support/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  renderApp,
} from '../../support/renderApp';

async function renderFilledCodeForm(handleCreate, handleUpdate = dropRequest) {
  await renderApp({
    user: { role: 'admin' },
    handlers: { 'post /codes': handleCreate, 'patch /codes/{id}': handleUpdate },
  });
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

it("sends only the edited field, so that a colleague's change stays", async () => {
  const code = buildCode({ list: 'fault', text: 'Overpressure' });
  const handleUpdate = jest.fn(() => code);
  await renderApp({
    user: { role: 'admin' },
    records: { codes: [code] },
    handlers: { 'patch /codes/{id}': handleUpdate },
  });
  await pressControl('menuitem', 'Code Lists');
  await pressButton(/Overpressure/);
  await fillField('Text', 'Leak');

  await pressButton('Save code');

  expect(handleUpdate.mock.lastCall[0].body).toEqual({ text: 'Leak' });
});

describe('saving again after a lost response', () => {
  async function renderAfterLostResponse() {
    const handleCreate = jest
      .fn(() => buildCode(handleCreate.mock.calls[0][0].body))
      .mockImplementationOnce(dropRequest);
    const handleUpdate = jest.fn(({ body }) => buildCode(body));
    await renderFilledCodeForm(handleCreate, handleUpdate);
    await pressButton('Save code');
    return handleUpdate;
  }

  it('sends the edits that were made since', async () => {
    const handleUpdate = await renderAfterLostResponse();
    await fillField('Text', 'Leak');

    await pressButton('Save code');

    expect(handleUpdate.mock.lastCall[0].body).toEqual({ text: 'Leak' });
  });

  it('sends no update without an edit', async () => {
    const handleUpdate = await renderAfterLostResponse();

    await pressButton('Save code');

    expect(screen.getByText('Code saved')).toBeOnTheScreen();
    expect(handleUpdate).not.toHaveBeenCalled();
  });
});

describe('deleting a code that is in use', () => {
  const error = buildApiError(422, 'code_in_use', 'This code is in use.');

  async function renderRefusedDeletion({ active }) {
    const code = buildCode({ list: 'fault', text: 'Overpressure', active });
    await renderApp({
      user: { role: 'admin' },
      records: { codes: [code] },
      handlers: {
        'delete /codes/{id}': () => Promise.reject(error),
        'patch /codes/{id}': ({ body }) => ({ ...code, ...body, version: code.version + 1 }),
      },
    });
    await pressControl('menuitem', 'Code Lists');
    await pressButton(/Overpressure/);
    await pressButton('Delete');
    await pressSheetButton('Delete this code?', 'Delete');
  }

  it('offers to deactivate it', async () => {
    await renderRefusedDeletion({ active: true });

    await pressButton('Deactivate');

    expect(screen.getByText('Inactive')).toBeOnTheScreen();
  });

  it('shows the reason if it is already inactive', async () => {
    await renderRefusedDeletion({ active: false });

    expect(screen.getByText('This code is in use.')).toBeOnTheScreen();
  });
});
