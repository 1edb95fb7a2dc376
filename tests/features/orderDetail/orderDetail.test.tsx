import { act, screen } from '@testing-library/react-native';

import {
  buildCode,
  buildOrder,
  buildPlan,
  buildStep,
  buildUser,
} from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { OIL_STEP, renderOrder } from './renderOrder';

const GROUP = { id: buildStep().id, version: 1, name: 'Shift leads', emails: ['lead@example.com'] };
const PRINTER = { id: buildStep().id, version: 1, name: 'Workshop laser', description: '' };
const PDF = { mediaType: 'application/pdf', bytes: new ArrayBuffer(1) };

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
