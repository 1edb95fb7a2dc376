import { act, screen } from '@testing-library/react-native';

import { buildObject, buildOrder, buildResource, USER_ID } from '../../../../dev/fakeApi/records';
import { fillField, pressButton, pressControl, renderApp } from '../../../support/renderApp';

const MACHINE = buildObject();
const GAUGE = buildObject({
  code: 'PG-16',
  name: 'Pressure gauge',
  type: 'measuring_instrument',
  calibrationResult: 'passed',
  calibratedUntil: '2027-02-28',
});
const ORDER = buildOrder({ objectId: MACHINE.id, title: 'Inspect compressor', version: 7 });
const STAFF_TIME = { kind: 'time', personId: USER_ID, minutes: 45, version: 4 };

async function renderResources(...resourceValues) {
  const resources = resourceValues.map(values => buildResource({ parentId: ORDER.id, ...values }));
  const app = await renderApp({
    records: { objects: [MACHINE, GAUGE], orders: [ORDER], resources },
  });
  await pressButton(/Inspect compressor/);
  return app;
}

async function fillMeasurement(value) {
  await pressButton('Add measurement');
  await fillField('Quantity measured', 'Outlet pressure');
  await fillField('Value', value);
  await fillField('Unit', 'bar');
  await fillField('Lower limit', '5');
  await fillField('Upper limit', '10');
}

describe('staff time', () => {
  it("is queued for the current user with the order's version", async () => {
    const { readQueuedOperations } = await renderResources();
    await pressButton('Add staff time');
    await pressButton('30 min');

    await pressButton('Save');

    expect(await readQueuedOperations()).toMatchObject([
      {
        type: 'resource.create',
        baseVersion: 7,
        payload: { parentType: 'work_order', parentId: ORDER.id, personId: USER_ID, minutes: 30 },
      },
    ]);
  });

  it('is summed on its tile', async () => {
    await renderResources(STAFF_TIME, STAFF_TIME);

    expect(screen.getByRole('button', { name: 'Add staff time' })).toHaveTextContent(/1 h 30/);
  });

  it('is reported as not saved when storage fails', async () => {
    const { adapters } = await renderResources();
    await pressButton('Add staff time');
    await pressButton('30 min');
    adapters.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/^Not saved: the storage/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

it('fills in a recently used part', async () => {
  await renderResources({
    kind: 'part',
    parentId: MACHINE.id,
    partName: 'V-belt',
    partNo: 'SPZ 1250',
    quantity: '2',
  });
  await pressButton('Add spare part');

  await pressButton('V-belt · SPZ 1250');

  expect(screen.getByLabelText('Part number')).toHaveDisplayValue('SPZ 1250');
});

describe('measurement', () => {
  it('offers no fault at the limit', async () => {
    await renderResources();

    await fillMeasurement('10');

    expect(screen.queryByRole('button', { name: 'Save and record fault' })).toBeNull();
  });

  it('opens a filled-in fault above the limit', async () => {
    await renderResources();
    await fillMeasurement('12');

    await pressButton('Save and record fault');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Outlet pressure (limits 5–10): 12 bar is 2 above the upper limit.',
    );
  });

  it('is flagged and marked as waiting after "Save only"', async () => {
    await renderResources();
    await fillMeasurement('12');

    await pressButton('Save only');

    expect(screen.getByRole('button', { name: /Outlet pressure/ })).toHaveTextContent(
      /Out of limit.*Waiting to sync/,
    );
  });

  it('warns offline about an instrument that is not in calibration', async () => {
    const { adapters } = await renderResources();
    act(() => adapters.connectivity.setConnected(false));
    await pressButton('Add measurement');
    await pressButton(/^Instrument:/);

    await pressControl('radio', /Pressure gauge/);

    expect(screen.getByText(/^The calibration of Pressure gauge is overdue/)).toBeOnTheScreen();
  });
});

describe('stored entry', () => {
  it('shows the calibration state at the time of use', async () => {
    await renderResources({ kind: 'tool', toolObjectId: GAUGE.id, toolCalibrationState: 'valid' });

    expect(screen.getByText('Calibrated')).toBeOnTheScreen();
  });

  it('is marked if it arrived after the completion', async () => {
    await renderResources({ ...STAFF_TIME, isLateEntry: true });

    expect(screen.getByText('Late entry')).toBeOnTheScreen();
  });

  it('is corrected by sending only the changed fields', async () => {
    const { readQueuedOperations } = await renderResources(STAFF_TIME);
    await pressButton(/Alex Reed/);
    await fillField('Minutes', '50');

    await pressButton('Save');

    expect(await readQueuedOperations()).toEqual([
      expect.objectContaining({
        type: 'resource.update',
        baseVersion: 4,
        payload: { minutes: 50 },
      }),
    ]);
  });

  it('is removed after a confirmation', async () => {
    const { readQueuedOperations } = await renderResources(STAFF_TIME);
    await pressButton(/Alex Reed/);
    await pressButton('Remove entry');

    await pressButton('Remove');

    expect(await readQueuedOperations()).toMatchObject([{ type: 'resource.delete' }]);
  });
});
