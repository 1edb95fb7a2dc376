import { getDateInTimeZone } from '../../../src/shared/domain/dates';
import { formatDueDate } from '../../../src/shared/i18n/formatDates';

it.each([
  ['2027-01-10T10:59:00Z', '2027-01-10'],
  ['2027-01-10T11:00:00Z', '2027-01-11'],
])('gives the date in Auckland at %s as %s', (instant, expected) => {
  expect(getDateInTimeZone(Date.parse(instant), 'Pacific/Auckland')).toBe(expected);
});

it('gives the local date for a time zone that the platform lacks', () => {
  const timestamp = new Date(2027, 0, 10, 23, 30).getTime();

  expect(getDateInTimeZone(timestamp, 'Europe/Unknown')).toBe('2027-01-10');
});

it.each([
  ['2027-02-26', '3 days overdue'],
  ['2027-03-01', 'Due today'],
  ['2027-03-02', 'Due tomorrow'],
  ['2027-11-01', 'Due Mon 1 Nov'],
  ['2032-03-01', 'Due Mon 1 Mar 2032'],
])('describes the due date %s on 1 March 2027 as %p', (dueDate, expected) => {
  expect(formatDueDate(dueDate, '2027-03-01')).toBe(expected);
});
