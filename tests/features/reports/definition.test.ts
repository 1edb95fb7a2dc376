import {
  ALL_DATES,
  changeEndDate,
  changePeriod,
  changeStartDate,
} from '../../../src/features/reports/domain/dateRange';
import {
  changeChartColumn,
  changeColumns,
  changeFilter,
  changeGrouping,
  toggleSort,
} from '../../../src/features/reports/domain/definition';
import { buildDefinition, ORDERS_SOURCE } from './reportFixtures';

const SORTED_BY_TITLE = buildDefinition({ sort: { column: 'title', direction: 'asc' } });
const STAFF_TIME_BY_MONTH = buildDefinition({
  columns: ['title', 'staffMinutes'],
  groupBy: 'month',
  sort: { column: 'month', direction: 'asc' },
  chart: 'line',
  chartColumn: 'staffMinutes',
});
const OBJECT_GROUPING = ORDERS_SOURCE.groupings[1];
const MARCH = { ...ALL_DATES, startDate: '2027-03-01', endDate: '2027-03-31' };

it('resets sort and chartColumn when the grouping changes', () => {
  const definition = changeGrouping(STAFF_TIME_BY_MONTH, OBJECT_GROUPING);

  expect(definition).toMatchObject({ groupBy: 'object', sort: null, chartColumn: null });
});

it('charts categories as bars', () => {
  expect(changeGrouping(STAFF_TIME_BY_MONTH, OBJECT_GROUPING).chart).toBe('bar');
});

it('resets sort and chartColumn when a grouped report loses a column', () => {
  const definition = changeColumns(ORDERS_SOURCE, STAFF_TIME_BY_MONTH, []);

  expect(definition).toMatchObject({ sort: null, chartColumn: null });
});

it('keeps the columns that a grouping hides', () => {
  expect(changeColumns(ORDERS_SOURCE, STAFF_TIME_BY_MONTH, []).columns).toEqual(['title']);
});

it('resets sort when its column is removed', () => {
  expect(changeColumns(ORDERS_SOURCE, SORTED_BY_TITLE, ['number']).sort).toBeNull();
});

it('keeps sort when another column is removed', () => {
  expect(changeColumns(ORDERS_SOURCE, SORTED_BY_TITLE, ['title']).sort.column).toBe('title');
});

it('adds the charted column to the columns', () => {
  const { columns } = changeChartColumn(buildDefinition(), 'staffMinutes');

  expect(columns).toEqual(['number', 'title', 'staffMinutes']);
});

it('reverses an ascending sort', () => {
  expect(toggleSort(SORTED_BY_TITLE, 'title').sort.direction).toBe('desc');
});

it.each([[null], [''], [[]]])('removes a filter whose value is %j', value => {
  const definition = buildDefinition({ filter: { status: ['done'] } });

  expect(changeFilter(definition, 'status', value).filter).toEqual({});
});

it('starts fixed dates as the last 30 days', () => {
  const range = changePeriod({ ...ALL_DATES, relative: 'this_year' }, 'fixed', '2027-03-30');

  expect(range).toMatchObject({ relative: null, startDate: '2027-03-01', endDate: '2027-03-30' });
});

it('drops fixed dates for a relative range', () => {
  const range = changePeriod(MARCH, 'this_year', '2027-03-30');

  expect(range).toMatchObject({ relative: 'this_year', startDate: null, endDate: null });
});

it('moves endDate to a later startDate', () => {
  expect(changeStartDate(MARCH, '2027-04-05').endDate).toBe('2027-04-05');
});

it('moves startDate to an earlier endDate', () => {
  expect(changeEndDate(MARCH, '2027-02-05').startDate).toBe('2027-02-05');
});
