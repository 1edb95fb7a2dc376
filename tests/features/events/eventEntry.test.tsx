import { screen } from '@testing-library/react-native';

import { buildCode, buildObject, buildOrder } from '../../../dev/fakeApi/records';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

const MACHINE = buildObject();
const FAULT_CODE = buildCode({ list: 'fault', code: 'F12', text: 'Overpressure' });
const ORDER = buildOrder({
  objectId: MACHINE.id,
  title: 'Inspect compressor',
  dueDate: '2027-03-05',
});

function openEventEntry() {
  return pressControl('menuitem', 'Record Event');
}

async function renderFilledEntry() {
  const app = await renderApp({
    records: { objects: [MACHINE], codes: [FAULT_CODE], orders: [ORDER] },
  });
  await openEventEntry();
  await pressButton(/^Object:/);
  await pressControl('radio', /Screw compressor/);
  await fillField('Description', 'Belt is worn');
  return app;
}

async function addStaffTime() {
  await pressButton('Add staff time');
  await pressButton('30 min');
  await pressButton('Save');
}

describe('saving', () => {
  it('queues the event with its type and code', async () => {
    const { readQueuedOperations } = await renderFilledEntry();
    await pressControl('radio', 'Audit action');
    await pressButton(/^Fault code:/);
    await pressControl('radio', /Overpressure/);

    await pressButton('Save event');

    expect(await readQueuedOperations()).toMatchObject([
      {
        type: 'event.create',
        payload: {
          objectId: MACHINE.id,
          type: 'audit_action',
          description: 'Belt is worn',
          occurredAt: '2027-03-01T09:00:00.000Z',
          faultCodeId: FAULT_CODE.id,
          followUp: null,
        },
      },
    ]);
  });

  it('stores the event, its follow-up and its resources in one write', async () => {
    const { adapters } = await renderFilledEntry();
    await pressControl('switch', 'Create follow-up work order');
    await addStaffTime();
    const setMany = jest.spyOn(adapters.storage, 'setMany');

    await pressButton('Save event');

    const [event, resource] = Object.values(setMany.mock.calls[0][0]).map(
      text => JSON.parse(text).operation,
    );
    expect(event.payload.followUp).toMatchObject({ title: 'Belt is worn', dueDate: '2027-03-01' });
    expect(resource.payload).toMatchObject({
      parentType: 'event',
      parentId: event.recordId,
      minutes: 30,
    });
  });

  it('shows the queued follow-up order without a number', async () => {
    await renderFilledEntry();
    await pressControl('switch', 'Create follow-up work order');

    await pressButton('Save event');

    expect(screen.getByRole('button', { name: /Belt is worn/ })).toHaveTextContent(
      /Number pending/,
    );
  });

  it('names the missing object and description', async () => {
    await renderApp();
    await openEventEntry();

    await pressButton('Save event');

    expect(screen.getByRole('alert', { name: 'Choose one.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Fill this in.' })).toBeOnTheScreen();
  });

  it('keeps the form open when storage fails', async () => {
    const { adapters } = await renderFilledEntry();
    adapters.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

    await pressButton('Save event');

    expect(screen.getByText(/^Not saved: the storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Belt is worn');
  });

  it('offers a fault after an acceptance with a reading out of limit', async () => {
    await renderFilledEntry();
    await pressControl('radio', 'Acceptance');
    await pressButton('Add measurement');
    await fillField('Quantity measured', 'Noise');
    await fillField('Value', '90');
    await fillField('Upper limit', '85');
    await pressButton('Save');
    await pressButton('Save event');

    await pressButton('Record fault');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Noise (at most 85): 90 is 5 above the upper limit.',
    );
  });
});

describe('draft', () => {
  it('survives a restart with its resources', async () => {
    const { restartApp } = await renderFilledEntry();
    await addStaffTime();
    await restartApp();

    await openEventEntry();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Belt is worn');
    expect(screen.getByRole('button', { name: /Alex Reed/ })).toHaveTextContent(/30 min/);
  });

  it('is resumed from Home', async () => {
    const { restartApp } = await renderFilledEntry();
    await restartApp();

    await pressButton('Resume');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Belt is worn');
  });

  it('is not offered on Home if its event was saved before a restart', async () => {
    const { adapters, restartApp } = await renderFilledEntry();
    const keys = await adapters.storage.getAllKeys();
    const storedDrafts = await adapters.storage.getMany(
      keys.filter(key => key.endsWith('/eventDrafts')),
    );
    await pressButton('Save event');
    await adapters.storage.setMany(storedDrafts);

    await restartApp();

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  it('counts as unsent work at sign-out', async () => {
    const { restartApp } = await renderFilledEntry();
    await restartApp();
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText('You have unsent work')).toBeOnTheScreen();
  });

  it('survives another event being recorded from an order', async () => {
    const { restartApp } = await renderFilledEntry();
    await restartApp();
    await pressButton(/Inspect compressor/);
    await pressButton('More actions');
    await pressButton('Record event');
    await fillField('Description', 'Oil leak');
    await pressButton('Save event');
    await pressButton('Back');

    await openEventEntry();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Belt is worn');
  });

  it('can be resumed after starting a new entry', async () => {
    const { restartApp } = await renderFilledEntry();
    await restartApp();
    await openEventEntry();
    await pressButton('Start new');
    await fillField('Description', 'Oil leak');

    await pressButton(/Belt is worn/);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Belt is worn');
    expect(screen.getByRole('button', { name: /Oil leak/ })).toBeOnTheScreen();
  });

  it('is deleted with its photos when it is discarded from the list', async () => {
    const { adapters, restartApp } = await renderFilledEntry();
    await pressButton('Take photo');
    await restartApp();
    await openEventEntry();
    await pressButton('Start new');
    await pressButton('Discard draft: Fault on Screw compressor');

    await pressButton('Discard');

    expect(screen.queryByText('Unfinished drafts')).toBeNull();
    expect(adapters.files.directories.uploads.size).toBe(0);
  });

  it('counts its photos on the camera button', async () => {
    await renderFilledEntry();

    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Take photo, 1 added' })).toBeOnTheScreen();
  });

  it('is removed by saving the event', async () => {
    await renderFilledEntry();
    await pressButton('Save event');

    await openEventEntry();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  it('is removed by discarding the changes', async () => {
    await renderFilledEntry();
    await pressButton('Close');
    await pressButton('Discard');

    await openEventEntry();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  it('is removed when its changes are undone', async () => {
    await renderApp();
    await openEventEntry();
    await fillField('Description', 'B');
    await fillField('Description', '');
    await pressButton('Close');

    await openEventEntry();

    expect(screen.queryByText(/^Draft restored/)).toBeNull();
  });
});
