import { act, screen } from '@testing-library/react-native';

import {
  buildCode,
  buildOrder,
  buildPlan,
  buildStep,
  buildUser,
  USER_ID,
} from '../../../dev/fakeApi/records';
import * as listRowModule from '../../../src/shared/components/layout/ListRow';
import { buildApiError } from '../../support/fakeServer';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

const OIL_STEP = buildStep({ text: 'Check oil level' });
const PRESSURE_STEP = buildStep({
  text: 'Outlet pressure',
  measurement: { unit: 'bar', lowerLimit: '5.000000', upperLimit: '10.000000' },
  previousReading: { value: '7.500000', recordedAt: '2027-02-01T12:00:00Z' },
});
const GROUP = { id: buildStep().id, version: 1, name: 'Shift leads', emails: ['lead@example.com'] };
const PRINTER = { id: buildStep().id, version: 1, name: 'Workshop laser', description: '' };
const PDF = { mediaType: 'application/pdf', bytes: new ArrayBuffer(1) };

async function renderOrder(values = {}, { records = {}, ...options } = {}) {
  const order = buildOrder({
    number: 7,
    title: 'Inspect compressor',
    assigneeId: USER_ID,
    ...values,
  });
  const app = await renderApp({ ...options, records: { ...records, orders: [order] } });
  await pressButton(/Inspect compressor/);
  return app;
}

describe('checklist', () => {
  it('starts an open order when a step is marked', async () => {
    const { readQueuedOperations } = await renderOrder({ stepResults: [OIL_STEP] });

    await pressControl('checkbox', 'Check oil level');

    expect(await readQueuedOperations()).toMatchObject([
      { type: 'order.start', baseVersion: 1 },
      { type: 'order.step', payload: { stepId: OIL_STEP.id, outcome: 'ok' } },
    ]);
  });

  it('renders only the row of the marked step again', async () => {
    const stepResults = [
      OIL_STEP,
      buildStep({ text: 'Check belts' }),
      buildStep({ text: 'Check filter' }),
    ];
    await renderOrder({ status: 'in_progress', stepResults });
    await pressControl('checkbox', 'Check oil level');
    const renderRow = jest.spyOn(listRowModule, 'ListRow');

    await pressControl('checkbox', 'Check belts');

    const titles = renderRow.mock.calls
      .map(([props]) => props.title)
      .filter(title => title.startsWith('Check'));
    renderRow.mockRestore();
    expect(new Set(titles)).toEqual(new Set(['Check belts']));
  });

  it('leaves a step unmarked when storage is full', async () => {
    const { adapters } = await renderOrder({ stepResults: [OIL_STEP] });
    adapters.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

    await pressControl('checkbox', 'Check oil level');

    expect(screen.getByRole('checkbox', { name: 'Check oil level' })).not.toBeChecked();
    expect(screen.getByText(/^Not saved: the storage/)).toBeOnTheScreen();
  });

  it('requires a note for Not OK', async () => {
    await renderOrder({ stepResults: [OIL_STEP] });
    await pressButton('Note and result: Check oil level');
    await pressControl('radio', 'Not OK');

    await pressButton('Save');

    expect(screen.getByText('Describe what is not OK.')).toBeOnTheScreen();
  });

  it('offers a fault event for a step that is not OK', async () => {
    await renderOrder({ stepResults: [OIL_STEP] });
    await pressButton('Note and result: Check oil level');
    await pressControl('radio', 'Not OK');
    await fillField('Note', 'Sight glass empty');

    await pressButton('Save');

    expect(screen.getByText('Check oil level – Sight glass empty')).toBeOnTheScreen();
  });

  it('shows the previous reading of a measurement step', async () => {
    await renderOrder({ stepResults: [PRESSURE_STEP] });

    expect(screen.getByText('limits 5–10 · last 7.5 bar on 1 Feb')).toBeOnTheScreen();
  });

  it('stores a typed reading as a measurement and marks its step', async () => {
    const { readQueuedOperations } = await renderOrder({
      status: 'in_progress',
      stepResults: [PRESSURE_STEP],
    });
    await fillField('Reading: Outlet pressure', '8,5');

    await pressButton('Save reading: Outlet pressure');

    expect(await readQueuedOperations()).toMatchObject([
      {
        type: 'resource.create',
        payload: { stepId: PRESSURE_STEP.id, measuredValue: '8.5', unit: 'bar' },
      },
      { type: 'order.step', payload: { outcome: 'ok' } },
    ]);
  });

  it('offers a fault event for a reading out of limit', async () => {
    await renderOrder({ stepResults: [PRESSURE_STEP] });
    await fillField('Reading: Outlet pressure', '12');

    await pressButton('Save reading: Outlet pressure');

    expect(screen.getByText(/12 bar is 2 above the upper limit/)).toBeOnTheScreen();
  });

  it('saves a reading that was typed before its step was marked Not OK', async () => {
    const { readQueuedOperations } = await renderOrder({
      status: 'in_progress',
      stepResults: [PRESSURE_STEP],
    });
    await fillField('Reading: Outlet pressure', '8');
    await pressButton('Note and result: Outlet pressure');
    await pressControl('radio', 'Not OK');
    await fillField('Note', 'Needle sticks');
    await pressButton('Save');
    await pressButton('Not now');

    await pressButton('Save reading: Outlet pressure');

    expect(await readQueuedOperations()).toMatchObject([
      { type: 'order.step', payload: { outcome: 'not_ok' } },
      { type: 'resource.create', payload: { measuredValue: '8' } },
    ]);
  });

  it('hides the input of a saved reading', async () => {
    await renderOrder({ stepResults: [PRESSURE_STEP] });
    await fillField('Reading: Outlet pressure', '8,50');

    await pressButton('Save reading: Outlet pressure');

    expect(screen.queryByLabelText('Reading: Outlet pressure')).toBeNull();
  });

  it('corrects the reading of a step instead of adding a second one', async () => {
    const { readQueuedOperations } = await renderOrder({ stepResults: [PRESSURE_STEP] });
    await fillField('Reading: Outlet pressure', '8');
    await pressButton('Save reading: Outlet pressure');
    await pressControl('checkbox', 'Outlet pressure');
    await fillField('Reading: Outlet pressure', '9');

    await pressButton('Save reading: Outlet pressure');

    const operations = await readQueuedOperations();
    expect(operations.filter(({ type }) => type.startsWith('resource.'))).toMatchObject([
      { type: 'resource.create' },
      { type: 'resource.update', payload: { measuredValue: '9' } },
    ]);
  });

  it('asks before leaving a typed reading unsaved', async () => {
    await renderOrder({ stepResults: [PRESSURE_STEP] });
    await fillField('Reading: Outlet pressure', '8');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('names what is missing when Complete is tapped too early', async () => {
    const { readQueuedOperations } = await renderOrder({
      status: 'in_progress',
      stepResults: [OIL_STEP],
    });

    await pressButton('Complete');

    expect(
      screen.getByText('Mark the remaining step: Check oil level. Choose a feedback code.'),
    ).toBeOnTheScreen();
    expect(await readQueuedOperations()).toEqual([]);
  });

  it('queues the completion with its feedback code', async () => {
    const code = buildCode();
    const { readQueuedOperations } = await renderOrder({
      status: 'in_progress',
      feedbackCodeId: code.id,
    });

    await pressButton('Complete');

    expect(await readQueuedOperations()).toMatchObject([
      { type: 'order.complete', payload: { feedbackCodeId: code.id } },
    ]);
  });

  it('offers no way to change a done order', async () => {
    const order = buildOrder({
      title: 'Inspect compressor',
      status: 'done',
      stepResults: [OIL_STEP],
    });
    await renderApp({ records: { orders: [order] } });
    await pressControl('menuitem', 'Work Orders');
    await pressControl('tab', 'Done');

    await pressButton(/Inspect compressor/);

    expect(screen.getByRole('checkbox', { name: 'Check oil level' })).toBeDisabled();
    expect(
      screen.queryAllByRole('button', { name: /^(Add |Complete|Feedback code)/ }),
    ).toHaveLength(0);
  });

  it('tells a technician whom to ask when there are no codes', async () => {
    await renderOrder(
      {},
      { records: { users: [buildUser({ role: 'admin', displayName: 'Morgan Diaz' })] } },
    );

    await pressButton('Feedback code: Choose');

    expect(screen.getByText('Ask Morgan Diaz to add codes under Code Lists.')).toBeOnTheScreen();
  });

  it('says when the plan is next due before cancelling', async () => {
    const plan = buildPlan({ nextDue: '2032-03-01' });
    await renderOrder({ planId: plan.id }, { records: { plans: [plan] } });
    await pressButton('More actions');

    await pressButton('Cancel order');

    expect(screen.getByText(/Next due 1 Mar 2032/)).toBeOnTheScreen();
  });
});

describe('print and e-mail', () => {
  it('disables both without a connection', async () => {
    const { adapters } = await renderOrder();
    act(() => adapters.connectivity.setConnected(false));

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: 'E-mail PDF' })).toBeDisabled();
    expect(screen.getAllByText('Needs connection')).toHaveLength(2);
  });

  it("shares the PDF under the preset's name", async () => {
    const { adapters } = await renderOrder(
      { printerId: PRINTER.id },
      { records: { printers: [PRINTER] }, handlers: { 'post /orders/print': () => PDF } },
    );
    await pressButton('Print order');

    await pressButton('Continue');

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Work order 7.pdf' }),
      'Print on Workshop laser',
    );
  });

  it.each([
    ['Yes', 1],
    ['Not yet', 0],
  ])(
    'answers "Printed?" with %s by %i requests to clear the badge',
    async (answer, expectedCount) => {
      const handlers = { 'post /orders/print': () => PDF, 'post /orders/mark-printed': jest.fn() };
      await renderOrder({ toPrint: true }, { handlers });
      await pressButton('Print now');

      await pressButton(answer);

      expect(handlers['post /orders/mark-printed']).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('sends an order a second time only after confirmation', async () => {
    const handleSend = jest
      .fn(() => buildOrder())
      .mockRejectedValueOnce(buildApiError(422, 'resend_needs_confirmation'));
    await renderOrder(
      {},
      { records: { recipients: [GROUP] }, handlers: { 'post /orders/{id}/send': handleSend } },
    );
    await pressButton('More actions');
    await pressButton('E-mail PDF');
    await pressButton('Shift leads');

    await pressButton('Send again');

    expect(handleSend.mock.calls.map(([{ body }]) => body.confirmResend)).toEqual([
      undefined,
      true,
    ]);
  });
});
