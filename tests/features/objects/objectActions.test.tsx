import { act, screen } from '@testing-library/react-native';

import { buildObject, buildOrder } from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import { answerWithObject, chooseAction, PDF, renderObjectDetail } from './renderObjectDetail';

const MACHINE = buildObject();
const MOTOR = buildObject({ parentId: MACHINE.id, code: 'MOT-1', name: 'Drive motor' });

describe('the menu', () => {
  it('offers a technician no planning action', async () => {
    await renderObjectDetail(MACHINE, { role: 'technician' });

    await pressButton('More actions');

    const name = /^(Add plan|New order|Add child|Edit|Duplicate|Retire|Delete)$/;
    expect(screen.queryAllByRole('button', { name })).toEqual([]);
  });

  it('disables the logbook offline', async () => {
    const { adapters } = await renderObjectDetail(MACHINE);
    act(() => adapters.connectivity.setConnected(false));

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: /Logbook/ })).toBeDisabled();
  });
});

describe('Delete', () => {
  it('removes the object after a confirmation', async () => {
    await renderObjectDetail(MACHINE, { handlers: { 'delete /objects/{id}': () => {} } });
    await chooseAction('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No objects yet – add your first site')).toBeOnTheScreen();
  });

  it('says that children block it', async () => {
    await renderObjectDetail(MACHINE, { records: { objects: [MOTOR] } });

    await chooseAction('Delete');

    expect(
      screen.getByText('This object contains other objects, so it can only be retired.'),
    ).toBeOnTheScreen();
  });

  it('offers Retire when the server finds history', async () => {
    const refuseDeletion = jest.fn().mockRejectedValue(buildApiError(422, 'object_has_history'));
    await renderObjectDetail(MACHINE, { handlers: { 'delete /objects/{id}': refuseDeletion } });
    await chooseAction('Delete');
    await pressButton('Delete');

    await pressButton('Retire instead');

    expect(screen.getByRole('heading', { name: 'Retire object' })).toBeOnTheScreen();
  });
});

describe('Retire', () => {
  const records = {
    objects: [MOTOR],
    orders: [buildOrder({ objectId: MACHINE.id }), buildOrder({ objectId: MOTOR.id })],
  };

  it('counts the orders of children that retire too', async () => {
    await renderObjectDetail(MACHINE, { records });
    await chooseAction('Retire');

    await pressControl('radio', 'Retire too');

    expect(screen.getByText('2 unfinished orders')).toBeOnTheScreen();
  });

  it('sends the choices for children and orders', async () => {
    const retireObject = answerWithObject(MACHINE, { status: 'retired' });
    await renderObjectDetail(MACHINE, {
      records,
      handlers: { 'post /objects/{id}/retire': retireObject },
    });
    await chooseAction('Retire');
    await pressControl('radio', 'Move up');
    await pressControl('radio', 'Cancel orders');

    await pressButton('Retire');

    expect(retireObject.mock.lastCall[0].body).toEqual({ children: 'move_up', orders: 'cancel' });
  });
});

it('opens a duplicate under its new code', async () => {
  await renderObjectDetail(MACHINE, {
    handlers: { 'post /objects/{id}/duplicate': answerWithObject(MACHINE) },
  });
  await chooseAction('Duplicate');
  await fillField('New code', 'CMP-02');

  await pressButton('Create copy');

  expect(screen.getByText('CMP-02')).toBeOnTheScreen();
});

describe('QR labels', () => {
  it('requests the subtree without retired objects, on the chosen sheet', async () => {
    const renderLabels = jest.fn(() => PDF);
    const objects = [
      MOTOR,
      buildObject({ parentId: MACHINE.id, code: 'MOT-0', status: 'retired' }),
    ];
    await renderObjectDetail(MACHINE, {
      records: { objects },
      handlers: { 'post /objects/labels': renderLabels },
    });
    await chooseAction('QR labels');
    await pressControl('switch', 'Include everything inside');
    await pressControl('radio', 'Letter');

    await pressButton('Share labels');

    expect(renderLabels.mock.lastCall[0].body).toEqual({
      objectIds: [MACHINE.id, MOTOR.id],
      sheet: 'letter',
    });
  });

  it('refuses more than 500', async () => {
    const objects = Array.from({ length: 500 }, (_, index) =>
      buildObject({ parentId: MACHINE.id, code: `V-${index}` }),
    );
    await renderObjectDetail(MACHINE, { records: { objects } });
    await chooseAction('QR labels');

    await pressControl('switch', 'Include everything inside');

    expect(
      screen.getByText('You can print up to 500 labels at once. Choose fewer objects.'),
    ).toBeOnTheScreen();
  });
});

describe('the logbook', () => {
  async function openLogbook(renderLogbook) {
    const app = await renderObjectDetail(MACHINE, {
      role: 'technician',
      records: { objects: [MOTOR] },
      handlers: { 'get /objects/{id}/logbook': renderLogbook },
    });
    await chooseAction('Logbook');
    return app;
  }

  it('goes to the share sheet', async () => {
    const { adapters } = await openLogbook(() => PDF);

    await pressButton('Share logbook');

    expect(adapters.sharing.shareFile.mock.lastCall[0].name).toBe('Logbook CMP-01.pdf');
  });

  it("covers the object's whole history by default", async () => {
    const renderLogbook = jest.fn(() => PDF);
    await openLogbook(renderLogbook);

    await pressButton('Share logbook');

    expect(renderLogbook.mock.lastCall[0].query).toEqual({ subtree: false });
  });

  it('takes a date range and the subtree', async () => {
    const renderLogbook = jest.fn(() => PDF);
    await openLogbook(renderLogbook);
    await pressControl('radio', 'Date range');
    await pressControl('switch', 'Include everything inside');

    await pressButton('Share logbook');

    expect(renderLogbook.mock.lastCall[0].query).toEqual({
      from: '2027-01-01',
      to: '2027-03-01',
      subtree: true,
    });
  });

  it("shows the server's advice when it is too large", async () => {
    await openLogbook(
      jest.fn().mockRejectedValue(buildApiError(422, 'logbook_too_large', 'Narrow the range.')),
    );

    await pressButton('Share logbook');

    expect(screen.getByText('Narrow the range.')).toBeOnTheScreen();
  });
});
