import { buildObject, buildOrder, buildPlan } from '../../../dev/fakeApi/records';
import { EMPTY_FILTER, UNASSIGNED_KEY } from '../../../src/features/orders/domain/workFilter';
import { buildForecastEntries } from '../../../src/features/orders/domain/workItems';
import { buildWorkList } from '../../../src/features/orders/domain/workList';
import { getDueWindow } from '../../../src/shared/domain/orders';

const MARCH = { firstDay: '2027-03-01', lastDay: '2027-03-31' };
const site = buildObject({ code: 'S1', name: 'North Works' });
const hall = buildObject({ code: 'B1', name: 'Hall A', parentId: site.id });
const pump = buildObject({ code: 'PMP-7', name: 'Kühlpumpe', parentId: hall.id });

function buildList(orders, { filter = {}, forecastDates = [], ...criteria }) {
  const plan = buildPlan();
  const source = {
    unfinishedOrders: orders.filter(order => order.status === 'open'),
    closedOrders: orders.filter(order => order.status === 'done'),
    forecastEntries: buildForecastEntries(
      [{ planId: plan.id, dueDates: forecastDates }],
      new Map([[plan.id, plan]]),
    ),
    objects: new Map([site, hall, pump].map(object => [object.id, object])),
    dueWindow: getDueWindow('2027-03-01'),
  };
  return buildWorkList(source, {
    tab: 'open',
    query: '',
    period: null,
    filter: { ...EMPTY_FILTER, ...filter },
    ...criteria,
  });
}

it.each([
  ['number', { query: '#1042' }, {}],
  ['title', { query: 'GREASE' }, { title: 'Grease bearings' }],
  ['object name without accents', { query: 'kuhl' }, { objectId: pump.id }],
  ['object code', { query: 'pmp-7' }, { objectId: pump.id }],
  ['location subtree', { filter: { locationId: site.id } }, { objectId: pump.id }],
  ['kind', { filter: { kind: 'inspection' } }, { kind: 'inspection' }],
  ['assignee', { filter: { assigneeKey: 'jo' } }, { assigneeId: 'jo' }],
  ['missing assignee', { filter: { assigneeKey: UNASSIGNED_KEY } }, { assigneeId: null }],
  ['print flag', { filter: { isToPrint: true } }, { toPrint: true }],
  ['period', { period: MARCH }, { dueDate: '2027-03-31' }],
])('filters by %s', (_, criteria, matchingValues) => {
  const otherOrder = buildOrder({ assigneeId: 'alex', dueDate: '2027-04-01' });
  const matchingOrder = { ...otherOrder, number: 1042, ...matchingValues };

  const list = buildList([otherOrder, matchingOrder], criteria);

  expect(list.items.map(item => item.number)).toEqual([1042]);
});

it('merges the forecast into the orders by date', () => {
  const orders = [buildOrder({ dueDate: '2027-03-10' })];

  const list = buildList(orders, { forecastDates: ['2027-03-05', '2027-03-12'] });

  expect(list.items.map(item => item.dueDate)).toEqual(['2027-03-05', '2027-03-10', '2027-03-12']);
});

it('excludes the forecast from the tab counts', () => {
  const list = buildList([buildOrder()], { forecastDates: ['2027-03-05'] });

  expect(list.tabCounts).toEqual({ open: 1, due: 1, overdue: 0 });
});

it("keeps other people's counts for the period while one assignee is chosen", () => {
  const orders = [
    buildOrder({ assigneeId: 'jo' }),
    buildOrder({ assigneeId: 'jo', dueDate: '2027-04-01' }),
  ];

  const list = buildList(orders, { period: MARCH, filter: { assigneeKey: 'alex' } });

  expect(list.itemsByAssignee.get('jo')).toHaveLength(1);
});

it('groups a done order under its completion day', () => {
  const order = buildOrder({ status: 'done', completedAt: '2027-03-04T18:00:00Z' });

  const list = buildList([order], { tab: 'done', period: MARCH });

  expect([...list.itemsByDay.keys()]).toEqual(['2027-03-04']);
});
