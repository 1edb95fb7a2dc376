import { act, screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildEvent,
  buildObject,
  buildOrder,
  buildPlan,
  buildResource,
  USER_ID,
} from '../../../dev/fakeApi/records';
import { dropRequest } from '../../support/fakeServer';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import { buildServerEntry, renderObjectDetail } from './renderObjectDetail';

const MACHINE = buildObject({ serialNo: 'AA-55-20931' });
const objectId = MACHINE.id;
const EVENT = buildEvent({ objectId, description: 'Outlet pressure too high' });
const OLD_EVENT = buildEvent({
  objectId,
  description: 'Replaced intake filter',
  occurredAt: '2025-05-14T08:00:00Z',
  receivedAt: '2025-05-14T08:00:00Z',
});
const READING = buildResource({
  parentType: 'event',
  parentId: EVENT.id,
  kind: 'measurement',
  measurementName: 'Pressure',
  measuredValue: '7.5',
  unit: 'bar',
});

describe('the header', () => {
  it('shows the serial number', async () => {
    await renderObjectDetail(MACHINE);

    expect(screen.getByText('AA-55-20931')).toBeOnTheScreen();
  });

  it('shows the earliest due date of unfinished orders and active plans', async () => {
    const orders = [buildOrder({ objectId, dueDate: '2027-02-05' })];
    const plans = [
      buildPlan({ objectId }),
      buildPlan({ objectId, nextDue: '2027-01-01', active: false }),
    ];

    await renderObjectDetail(MACHINE, { records: { orders, plans } });

    expect(screen.getByText('5 Feb · overdue')).toBeOnTheScreen();
  });

  it('takes no due date from the plans of a retired object', async () => {
    const plans = [buildPlan({ objectId, nextDue: '2027-04-01' })];

    await renderObjectDetail({ ...MACHINE, status: 'retired' }, { records: { plans } });

    expect(screen.queryByText('1 Apr')).toBeNull();
  });

  it('shows the calibration state', async () => {
    await renderObjectDetail({
      ...MACHINE,
      calibrationResult: 'passed',
      calibratedUntil: '2027-09-01',
    });

    expect(screen.getByText('Calibrated until 1 Sep 2027')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('says when there is none', async () => {
    await renderObjectDetail(MACHINE);

    expect(screen.getByRole('heading', { name: 'No history yet' })).toBeOnTheScreen();
  });

  it('shows an entry once that both the replica and the server hold', async () => {
    const page = { results: [buildServerEntry({ event: EVENT })], nextCursor: null };

    await renderObjectDetail(MACHINE, {
      records: { events: [EVENT] },
      handlers: { 'get /objects/{id}/history': () => page },
    });

    expect(screen.getAllByText('Outlet pressure too high')).toHaveLength(1);
  });

  it('appends an older page under its month', async () => {
    const getPage = ({ query }) =>
      query.cursor === 'second'
        ? { results: [buildServerEntry({ event: OLD_EVENT })], nextCursor: null }
        : { results: [buildServerEntry({ event: EVENT })], nextCursor: 'second' };

    await renderObjectDetail(MACHINE, { handlers: { 'get /objects/{id}/history': getPage } });

    expect(await screen.findByRole('heading', { name: 'May 2025' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  it("shows the replica's entries when the server does not answer", async () => {
    await renderObjectDetail(MACHINE, {
      records: { events: [EVENT] },
      handlers: { 'get /objects/{id}/history': dropRequest },
    });

    expect(screen.getByText('Outlet pressure too high')).toBeOnTheScreen();
  });

  it('loads a failed page again on Retry', async () => {
    const getPage = jest
      .fn(() => ({ results: [buildServerEntry({ event: OLD_EVENT })], nextCursor: null }))
      .mockImplementationOnce(dropRequest);
    await renderObjectDetail(MACHINE, { handlers: { 'get /objects/{id}/history': getPage } });

    await pressButton('Retry');

    expect(screen.getByText('Replaced intake filter')).toBeOnTheScreen();
  });

  it('marks a queued event as waiting', async () => {
    await renderObjectDetail(MACHINE);
    await pressButton('Record event');
    await fillField('Description', 'Belt torn');

    await pressButton('Save event');

    expect(screen.getByRole('button', { name: /Belt torn/ })).toHaveTextContent(/Waiting to sync/);
  });

  it('keeps a voided event, with its reason', async () => {
    const events = [{ ...EVENT, voidedAt: '2027-02-01T08:00:00Z', voidReason: 'Wrong machine' }];

    await renderObjectDetail(MACHINE, { records: { events } });

    expect(screen.getByRole('button', { name: /Outlet pressure/ })).toHaveTextContent(
      /Wrong machine.*Voided/,
    );
  });

  it('flags an order with a failed step', async () => {
    await renderObjectDetail(MACHINE, {
      records: { orders: [buildOrder({ objectId, hasFailedStep: true })] },
    });

    expect(screen.getByText('Failed step')).toBeOnTheScreen();
  });

  it('shows both values of a logged change', async () => {
    const change = {
      id: '00000000-0000-4000-8000-0000000000aa',
      version: 1,
      objectId,
      kind: 'move',
      planTitle: '',
      oldValue: 'Hall A',
      newValue: '',
      changedBy: USER_ID,
      changedAt: '2027-02-01T08:00:00Z',
    };

    await renderObjectDetail(MACHINE, { records: { changes: [change] } });

    expect(screen.getByText('Moved to Top level')).toBeOnTheScreen();
    expect(screen.getByText('Before: Hall A')).toBeOnTheScreen();
  });
});

it("lists only the object's own plans", async () => {
  const plans = [buildPlan({ objectId, title: 'Own plan' }), buildPlan({ title: 'Other plan' })];
  await renderObjectDetail(MACHINE, { records: { plans } });

  await pressControl('tab', 'Plans 1');

  expect(screen.getByText(/^(Own|Other) plan$/)).toHaveTextContent('Own plan');
});

it('opens a child', async () => {
  const motor = buildObject({ parentId: objectId, code: 'MOT-1', name: 'Drive motor' });
  await renderObjectDetail(MACHINE, { records: { objects: [motor] } });
  await pressControl('tab', 'Children 1');

  await pressButton(/Drive motor/);

  expect(screen.getByRole('heading', { name: 'Drive motor' })).toBeOnTheScreen();
});

it("lists the object's documents", async () => {
  const manual = buildAttachment({ parentId: objectId, kind: 'document', fileName: 'Manual.pdf' });
  await renderObjectDetail(MACHINE, { records: { attachments: [manual] } });

  await pressControl('tab', 'Files 1');

  expect(screen.getByText('Manual.pdf')).toBeOnTheScreen();
});

describe('Trends', () => {
  const records = { events: [EVENT], resources: [READING] };

  it("draws the server's older readings and the replica's as one line", async () => {
    const oldReading = buildResource({ measuredValue: '6', recordedAt: '2025-05-14T08:00:00Z' });
    const results = [{ measurementName: 'Pressure', unit: 'bar', readings: [oldReading, READING] }];
    await renderObjectDetail(MACHINE, {
      records,
      handlers: { 'get /objects/{id}/measurements': () => ({ results }) },
    });

    await pressControl('tab', 'Trends');

    expect(
      screen.getByRole('img', { name: 'Pressure. 14 May 2025: 6 bar; 4 Jan 2027: 7.5 bar.' }),
    ).toBeOnTheScreen();
  });

  it("draws only the replica's readings offline, and says so", async () => {
    const { adapters } = await renderObjectDetail(MACHINE, { records });
    act(() => adapters.connectivity.setConnected(false));

    await pressControl('tab', 'Trends');

    expect(screen.getByRole('img', { name: 'Pressure. 4 Jan 2027: 7.5 bar.' })).toBeOnTheScreen();
    expect(screen.getByText('Older readings need a connection')).toBeOnTheScreen();
  });

  it('omits the readings of a voided event', async () => {
    const events = [{ ...EVENT, voidedAt: '2027-02-01T08:00:00Z' }];
    await renderObjectDetail(MACHINE, { records: { ...records, events } });

    await pressControl('tab', 'Trends');

    expect(screen.getByRole('heading', { name: 'No readings yet' })).toBeOnTheScreen();
  });
});

describe('Affected work', () => {
  const gauge = buildObject({ code: 'PG-16', name: 'Pressure gauge', calibrationResult: 'failed' });
  const entry = buildServerEntry({
    event: OLD_EVENT,
    resources: [{ ...READING, toolObjectId: gauge.id }],
  });

  function renderGauge(results) {
    const page = {
      results,
      count: results.length,
      nextCursor: null,
      since: '2025-01-15T08:00:00Z',
    };
    return renderObjectDetail(gauge, {
      role: 'technician',
      records: { objects: [MACHINE] },
      handlers: {
        'get /objects/{id}/affected-work': () => page,
        'get /objects/{id}/affected-work/export': () => ({
          mediaType: 'application/zip',
          bytes: new ArrayBuffer(4),
        }),
      },
    });
  }

  it('names the object and the reading of each use', async () => {
    await renderGauge([entry]);

    await pressButton(/Affected work/);

    expect(screen.getByRole('button', { name: /Replaced intake filter/ })).toHaveTextContent(
      /Screw compressor · CMP-01.*Pressure · 7.5 bar/,
    );
  });

  it('says when no work used the instrument', async () => {
    await renderGauge([]);

    await pressButton(/Affected work/);

    expect(screen.getByRole('heading', { name: 'No work is affected' })).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { adapters } = await renderGauge([entry]);
    act(() => adapters.connectivity.setConnected(false));

    await pressButton(/Affected work/);

    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
  });

  it('shares its export', async () => {
    const { adapters } = await renderGauge([entry]);
    await pressButton(/Affected work/);

    await pressButton('Export to Excel');

    expect(adapters.sharing.shareFile.mock.lastCall[0].name).toBe('Affected work PG-16.xlsx');
  });
});
