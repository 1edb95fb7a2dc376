import {
  getForecastPeriod,
  getSelectedPeriod,
  getVisiblePeriod,
  listWeeks,
  shiftCalendar,
  toggleDay,
} from '../../../src/features/orders/domain/calendar';

function buildCalendar(values = {}) {
  return { unit: 'month', anchorDay: '2027-03-10', isDaySelected: false, ...values };
}

it('ends February of a leap year on the 29th', () => {
  const period = getVisiblePeriod(buildCalendar({ anchorDay: '2028-02-10' }));

  expect(period).toEqual({ firstDay: '2028-02-01', lastDay: '2028-02-29' });
});

it('runs a week from Monday to Sunday across the new year', () => {
  const period = getVisiblePeriod(buildCalendar({ unit: 'week', anchorDay: '2027-01-03' }));

  expect(period).toEqual({ firstDay: '2026-12-28', lastDay: '2027-01-03' });
});

it('lists every week that overlaps the month', () => {
  const weeks = listWeeks({ firstDay: '2027-05-01', lastDay: '2027-05-31' });

  expect([weeks.length, weeks[0][0], weeks[5][6]]).toEqual([6, '2027-04-26', '2027-06-06']);
});

it('does not skip February when shifting from 31 January', () => {
  const calendar = shiftCalendar(buildCalendar({ anchorDay: '2027-01-31' }), 1);

  expect(calendar.anchorDay).toBe('2027-02-28');
});

it('selects the whole month again when the selected day is toggled', () => {
  const calendar = toggleDay(buildCalendar({ isDaySelected: true }), '2027-03-10');

  expect(getSelectedPeriod(calendar)).toEqual({ firstDay: '2027-03-01', lastDay: '2027-03-31' });
});

it.each([
  ['2027-02-01', '2027-02-28', null],
  ['2027-03-01', '2027-03-31', { firstDay: '2027-03-10', lastDay: '2027-03-31' }],
  ['2028-03-27', '2028-04-02', { firstDay: '2028-03-27', lastDay: '2028-03-31' }],
  ['2028-04-01', '2028-04-30', null],
])('clamps the forecast of %s to %s to the next twelve months', (firstDay, lastDay, expected) => {
  expect(getForecastPeriod({ firstDay, lastDay }, '2027-03-10')).toEqual(expected);
});
