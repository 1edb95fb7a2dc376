import { formatCell, formatTotal } from '../../../src/features/reports/domain/formatReport';
import { buildColumn } from './reportFixtures';

it.each([
  ['text', '00042', '00042'],
  ['text', null, '–'],
  ['choice', 'in_progress', 'In progress'],
  ['choice', 'Not set', 'Not set'],
  ['boolean', false, 'No'],
  ['order_number', 1042, '#1042'],
  ['integer', 0, '0'],
  ['integer', 12500, '12,500'],
  ['decimal', '79.990000', '79.99'],
  ['percent', 0.571, '57.1%'],
  ['minutes', 1170, '19 h 30'],
  ['date', '2027-01-01', '1 Jan 2027'],
  ['datetime', '2026-12-05T17:20:00Z', '5 Dec 2026, 09:20'],
  ['month', '2027-01-01', 'Jan 2027'],
])('formats the %s value %j as "%s"', (type, value, expectedText) => {
  const choices = [{ value: 'in_progress', label: 'In progress' }];

  expect(formatCell(buildColumn('value', 'Value', { type, choices }), { value })).toBe(
    expectedText,
  );
});

it("formats a total with the aggregate's type", () => {
  const aggregate = { label: 'On time', type: 'percent' };
  const column = buildColumn('onTime', 'On time', { type: 'boolean', aggregate });

  expect(formatTotal(column, { onTime: 0.75 })).toBe('75%');
});
