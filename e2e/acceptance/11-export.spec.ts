import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';
import { readWorkbookRows } from '../support/workbook';

// On 29 January, the last 30 days are 31 December to 29 January.
const ORDERS = [
  { title: 'Before the range', dueDate: '2026-12-30' },
  { title: 'First day', dueDate: '2026-12-31' },
  { title: 'Within the range', dueDate: '2027-01-15' },
  { title: 'Last day', dueDate: '2027-01-29' },
  { title: 'After the range', dueDate: '2027-01-30' },
];

test('an orders report for the last 30 days exports its chosen columns and rows', async ({
  phone,
  organisation,
}) => {
  const machine = await createMachine(organisation);
  for (const order of ORDERS) {
    await organisation.api.post('/orders', { ...order, objectId: machine.id });
  }
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Reports');
  await phone.tapButton('New report');
  await phone.getControl('radio', 'Orders').click();
  await phone.tapButton('Date range: All dates');
  await phone.getControl('radio', 'Last 30 days').click();
  await phone.tapButton('Done');
  await phone.tapButton('Choose');
  await phone.tapButton('Clear');
  for (const label of ['Title', 'Due date', 'Object code', 'Status']) {
    await phone.getControl('checkbox', label).click();
  }
  await phone.getSheet('Columns').getByRole('button', { name: 'Done' }).click();
  await phone.getControl('tab', 'Table').click();
  await phone.tapButton('Sort by Due date');

  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tapButton('Export to Excel');

  const download = await downloadEvent;
  const [header, ...rows] = readWorkbookRows(await download.path());
  expect(download.suggestedFilename()).toBe('Orders 2027-01-29.xlsx');
  expect(header).toEqual(['Title', 'Due date', 'Object code', 'Status']);
  expect(rows).toHaveLength(3);
  expect(rows).toEqual([
    ['First day', '2026-12-31 00:00:00', 'M1', 'Open'],
    ['Within the range', '2027-01-15 00:00:00', 'M1', 'Open'],
    ['Last day', '2027-01-29 00:00:00', 'M1', 'Open'],
  ]);
});
