import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrder, buildPlan, USER_ID } from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const EMPTY_PAGE = { count: 0, next: null, results: [] };

async function renderWorkOrders(orders, { role = 'planner', plans = [], handlers = {} } = {}) {
  const app = await renderApp({
    user: { role },
    records: { orders, plans },
    handlers: {
      'get /orders': () => EMPTY_PAGE,
      'get /plans/forecast': () => ({ results: [] }),
      ...handlers,
    },
  });
  await pressControl('menuitem', 'Work Orders');
  return app;
}

function getListedNumbers() {
  return screen.queryAllByText(/^#\d+$/).map(element => element.props.children);
}

function buildOrdersDueOn(...dueDates) {
  return dueDates.map((dueDate, index) => buildOrder({ number: index + 1, dueDate }));
}

function buildDoneOrder(number, completedAt) {
  return buildOrder({ number, status: 'done', completedAt, receivedAt: completedAt });
}

describe('list', () => {
  it.each([
    ['Open 3', ['#2', '#3', '#1']],
    ['Due 1', ['#3']],
    ['Overdue 1', ['#2']],
  ])('lists the orders of the tab "%s" by due date', async (tabName, expectedNumbers) => {
    await renderWorkOrders(buildOrdersDueOn('2027-03-09', '2027-02-28', '2027-03-08'));

    await pressControl('tab', tabName);

    expect(getListedNumbers()).toEqual(expectedNumbers);
  });

  it('requests generation when it opens', async () => {
    const { handlers } = await renderApp();
    handlers['post /generate'] = jest.fn(() => ({ createdCount: 0 }));

    await pressControl('menuitem', 'Work Orders');

    expect(handlers['post /generate']).toHaveBeenCalledTimes(1);
  });

  it('restores the list when a search without results is cleared', async () => {
    await renderWorkOrders([buildOrder()]);
    await fillField('Number, title or object', 'boiler');

    await pressButton('Clear filters');

    expect(getListedNumbers()).toEqual(['#1']);
  });

  it('applies the kind chosen in the filter sheet', async () => {
    await renderWorkOrders([buildOrder(), buildOrder({ number: 2, kind: 'inspection' })]);
    await pressButton('Filter');

    await pressControl('radio', 'Inspection');
    await pressButton('Show 1 order');

    expect(getListedNumbers()).toEqual(['#2']);
  });

  it('offers a technician no planning actions', async () => {
    await renderWorkOrders([buildOrder()], { role: 'technician' });

    expect(screen.queryByRole('button', { name: /^(New work order|Select)$/ })).toBeNull();
  });

  it('prints only the orders that are marked "To print"', async () => {
    const printableOrder = buildOrder({ number: 2, toPrint: true });
    const handlePrint = jest.fn(() => ({
      mediaType: 'application/pdf',
      bytes: new ArrayBuffer(1),
    }));
    await renderWorkOrders([buildOrder(), printableOrder], {
      handlers: { 'post /orders/print': handlePrint },
    });
    await pressControl('checkbox', 'To print 1');

    await pressButton('Print all');

    expect(handlePrint.mock.lastCall[0].body).toEqual({ orderIds: [printableOrder.id] });
  });
});

describe('Done tab', () => {
  it("appends the server's pages after the replica's orders", async () => {
    const pagesByOffset = {
      0: { count: 101, next: 'next', results: [buildDoneOrder(2, '2026-10-01T10:00:00Z')] },
      100: { count: 101, next: null, results: [buildDoneOrder(1, '2026-01-01T10:00:00Z')] },
    };
    await renderWorkOrders([buildDoneOrder(3, '2027-02-20T10:00:00Z')], {
      handlers: { 'get /orders': ({ query }) => pagesByOffset[query.offset] },
    });
    await pressControl('tab', 'Done');

    await pressButton('Show older orders');

    expect(getListedNumbers()).toEqual(['#3', '#2', '#1']);
  });

  it('does not present the loaded orders as a total while pages remain', async () => {
    const page = { count: 101, next: 'next', results: [buildDoneOrder(1, '2026-10-01T10:00:00Z')] };
    await renderWorkOrders([], { handlers: { 'get /orders': () => page } });

    await pressControl('tab', 'Done');

    expect(screen.getByText('1 loaded so far')).toBeOnTheScreen();
  });

  it('searches older orders on the server', async () => {
    const page = { ...EMPTY_PAGE, results: [buildDoneOrder(77, '2025-01-01T10:00:00Z')] };
    await renderWorkOrders([], {
      handlers: { 'get /orders': ({ query }) => (query.search === '77' ? page : EMPTY_PAGE) },
    });
    await pressControl('tab', 'Done');

    await fillField('Number, title or object', '77');
    await flushUpdates(300);

    expect(getListedNumbers()).toEqual(['#77']);
  });

  it('says offline that older orders need a connection', async () => {
    const { adapters } = await renderWorkOrders([]);
    act(() => adapters.connectivity.setConnected(false));

    await pressControl('tab', 'Done');

    expect(screen.getByText('Older orders need a connection')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  async function renderForecast() {
    const plan = buildPlan({ defaultAssigneeId: USER_ID });
    const forecast = { results: [{ planId: plan.id, dueDates: ['2027-03-15'] }] };
    await renderWorkOrders([buildOrder({ assigneeId: USER_ID })], {
      plans: [plan],
      handlers: { 'get /plans/forecast': () => forecast },
    });
    await pressButton('Show calendar');
  }

  it.each([
    ['tab', 'Month', ['#1', '#2', '#3']],
    ['tab', 'Week', ['#1', '#2']],
    ['checkbox', 'Sun 7 Mar · 1 order', ['#2']],
    ['button', 'Next month', ['#4']],
  ])('filters the list with the %s "%s"', async (role, name, expectedNumbers) => {
    await renderWorkOrders(
      buildOrdersDueOn('2027-03-01', '2027-03-07', '2027-03-08', '2027-04-01'),
    );
    await pressButton('Show calendar');

    await pressControl(role, name);

    expect(getListedNumbers()).toEqual(expectedNumbers);
  });

  it('labels an order that does not exist yet as a forecast', async () => {
    await renderForecast();

    expect(screen.getByRole('button', { name: /Monthly inspection/ })).toHaveTextContent(
      /Forecast.*Mon 15 Mar/,
    );
  });

  it("counts a person's orders and forecast separately", async () => {
    await renderForecast();

    expect(screen.getByRole('checkbox', { name: 'Alex Reed · 1 + 1 forecast' })).toBeOnTheScreen();
  });

  it('shows the orders offline and says that the forecast needs a connection', async () => {
    const { adapters } = await renderWorkOrders([buildOrder()]);
    act(() => adapters.connectivity.setConnected(false));

    await pressButton('Show calendar');

    expect(getListedNumbers()).toEqual(['#1']);
    expect(screen.getByText('The forecast needs a connection.')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  const orders = buildOrdersDueOn('2027-03-01', '2027-03-02', '2027-03-03');

  function answerBulkUpdate({ body: { orderIds, ...changes } }) {
    const changedOrders = orders.filter(order => orderIds.includes(order.id));
    return { results: changedOrders.map(order => ({ ...order, ...changes, version: 2 })) };
  }

  async function selectFirstTwoOrders(handleUpdate = answerBulkUpdate) {
    const handlers = { 'post /orders/bulk-update': handleUpdate };
    const app = await renderWorkOrders(orders, { handlers });
    fireEvent(screen.getByRole('button', { name: /#1/ }), 'longPress');
    await pressControl('checkbox', /#2/);
    return app;
  }

  it('assigns the selected orders', async () => {
    await selectFirstTwoOrders();

    await pressButton('Assign');
    await pressControl('radio', /Alex Reed/);

    expect(screen.getAllByRole('img', { name: 'Alex Reed' })).toHaveLength(2);
  });

  it('reschedules the selected orders', async () => {
    await selectFirstTwoOrders();

    await pressButton('Reschedule');
    fireEvent(screen.getByLabelText('Date picker'), 'confirm', new Date(2027, 2, 19));
    await flushUpdates();

    expect(screen.getAllByText('Due Fri 19 Mar')).toHaveLength(2);
  });

  it('keeps the selection when the server refuses the change', async () => {
    await selectFirstTwoOrders(() => Promise.reject(buildApiError(422, 'order_done')));

    await pressButton('Assign');
    await pressControl('radio', /Alex Reed/);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('selects all listed orders', async () => {
    await selectFirstTwoOrders();

    await pressButton('Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  it('ends the selection on Back instead of leaving the screen', async () => {
    await selectFirstTwoOrders();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });

  it('disables assigning offline', async () => {
    const { adapters } = await selectFirstTwoOrders();

    act(() => adapters.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
  });
});
