import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildChangePage,
  buildObject,
  buildOrder,
  buildUser,
  USER_ID,
} from '../../../dev/fakeApi/records';
import { dropRequest } from '../../support/fakeServer';
import { flushUpdates, pressControl, renderApp } from '../../support/renderApp';

const POLL_INTERVAL_MS = 30_000;

beforeEach(() => {
  AppState.currentState = 'active';
});

it('counts overdue, due and open orders', async () => {
  const dueDates = ['2027-02-28', '2027-03-01', '2027-03-08', '2027-03-09'];
  const orders = [
    ...dueDates.map(dueDate => buildOrder({ dueDate })),
    buildOrder({ status: 'done' }),
  ];

  await renderApp({ records: { orders } });

  for (const name of ['1 Overdue', '2 Due', '4 Open']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it("counts an order as overdue from midnight in the organisation's time zone", async () => {
  jest.setSystemTime(new Date('2027-03-01T22:59:45Z'));
  await renderApp({ records: { orders: [buildOrder({ dueDate: '2027-03-01' })] } });
  expect(screen.getByRole('button', { name: '0 Overdue' })).toBeOnTheScreen();

  await flushUpdates(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: '1 Overdue' })).toBeOnTheScreen();
});

it('opens a stored session without a connection', async () => {
  const { handlers, restartApp } = await renderApp({
    records: { orders: [buildOrder({ title: 'Grease bearings' })] },
  });
  handlers['get /sync/changes'] = dropRequest;

  await restartApp();

  expect(screen.getByText('Grease bearings')).toBeOnTheScreen();
});

it('lists only the set-up steps that remain', async () => {
  await renderApp({ user: { role: 'admin' }, records: { objects: [buildObject()] } });

  expect(screen.getByText('Create a plan')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first site')).toBeNull();
});

it('shows a technician only the menu entries of that role', async () => {
  await renderApp();

  const names = screen.getAllByRole('menuitem').map(item => item.props.accessibilityLabel);
  expect(names).toEqual(['My Work', 'Objects', 'Work Orders', 'Plans', 'Record Event']);
});

it('shows the progress of an unfinished first sync', async () => {
  const firstPage = buildChangePage(
    { objects: [buildObject()] },
    { reset: true, hasMore: true, totalCount: 20000 },
  );

  await renderApp({
    handlers: { 'get /sync/changes': ({ query }) => (query.cursor ? dropRequest() : firstPage) },
  });

  expect(screen.getByText('1 of 20,000 records')).toBeOnTheScreen();
});

it('replaces an open screen when the role no longer allows it', async () => {
  const { handlers } = await renderApp({ user: { role: 'admin' } });
  await pressControl('menuitem', 'Code Lists');
  handlers['get /sync/changes'] = () =>
    buildChangePage({ users: [buildUser({ id: USER_ID, role: 'planner' })] }, { reset: true });

  await flushUpdates(POLL_INTERVAL_MS);

  expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
});
