import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseCsvFile, chooseFile } from '../support/imports';
import { createMachine, LONG_NAME } from '../support/records';
import { buildWorkbook, XLSX_MEDIA_TYPE } from '../support/workbook';

const REGISTER_LINES = [
  'Asset ID;Description;Category;Part of;Make',
  'HALL-A;Hall A;Building;NW;',
  'CMP-01;Screw compressor;Machine;HALL-A;Norvane',
  `CMP-02;${LONG_NAME};Assembly;CMP-01;Norvane`,
  ';Torque wrench;Tool;HALL-A;Brandt',
  ...[1, 2, 3, 4].map(number => `FL-0${number};Forklift ${number};Vehicle;HALL-A;`),
];
const PLAN_LINES = [
  'Asset;Task;Frequency;First due',
  'M1;Oil change;3 months;03/04/2027',
  `M1;${LONG_NAME};weekly;04/01/2027`,
];

/** Delays the requests that match `pattern` until the returned function is called. */
async function delayRequests({ page }, pattern: string) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(pattern, route => released.then(() => route.continue()));
  return releaseRequests;
}

test('import of objects', async ({ phone, organisation }) => {
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Import');
  await captureScreen(phone, 'import-file');

  await chooseCsvFile(phone, 'Equipment register.csv', REGISTER_LINES);
  await expect(phone.getText('8 rows')).toBeVisible();
  await captureScreen(phone, 'import-mapping');

  await phone.tapButton(/^Name:/);
  await captureScreen(phone, 'import-columns');

  await phone.getControl('radio', /^Description/).click();
  await phone.tapButton('Preview');
  await phone.getControl('switch', 'Create 1 missing parent').click();
  await expect(phone.getText('Skip 4 invalid rows')).toBeVisible();
  await captureScreen(phone, 'import-preview');

  await phone.tapButton('Show more errors');
  await captureScreen(phone, 'import-errors');

  await phone.getSheet('4 errors').getByRole('button', { name: 'Close' }).click();
  await phone.getControl('switch', 'Skip 4 invalid rows').click();
  await phone.getText(/^AUTO-/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-tree');

  const releaseCommit = await delayRequests(phone, '**/commit');
  await phone.tapButton('Import 4 rows');
  await captureScreen(phone, 'import-committing');

  releaseCommit();
  await expect(phone.getText('Import finished')).toBeVisible();
  await captureScreen(phone, 'import-result');
});

test('import of plans', async ({ phone, organisation }) => {
  await createMachine(organisation);
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Import');
  await phone.getControl('tab', 'Plans').click();
  await chooseCsvFile(phone, 'Empty.csv', []);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'import-refused');

  await chooseCsvFile(phone, 'Plans.csv', PLAN_LINES);
  await phone.tapButton('Preview');
  await expect(phone.getSheet('Which date is 03/04/2027?')).toBeVisible();
  await captureScreen(phone, 'import-date-question');

  await phone.tapButton(/Day first/);
  await expect(phone.getText('1 order will be due at once.')).toBeVisible();
  await captureScreen(phone, 'import-plans-preview');
});

test('import without a connection', async ({ phone, organisation }) => {
  await phone.signIn(organisation.planner);
  await phone.setOffline(true);
  await phone.openMenuEntry('Import');
  await expect(phone.getButton('Choose file')).toBeDisabled();
  await captureScreen(phone, 'import-offline');
});

test('import of a workbook', async ({ phone, organisation }) => {
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Import');
  await chooseFile(phone, 'All sites.xlsx', XLSX_MEDIA_TYPE, Buffer.alloc(21 * 1024 * 1024));
  await expect(phone.getText(/^This file is larger than 20 MB/)).toBeVisible();
  await captureScreen(phone, 'import-too-large');

  const rows = REGISTER_LINES.map(line => line.split(';'));
  const workbook = buildWorkbook({ 'North Works': rows, 'South Depot': rows.slice(0, 3) });
  await chooseFile(phone, 'Equipment register.xlsx', XLSX_MEDIA_TYPE, workbook);
  await phone.tapButton(/^Sheet:/);
  await captureScreen(phone, 'import-sheets');
});
