import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/records';

async function openReport(phone, name) {
  await phone.tapButton(new RegExp(`^${name}`));
  await expect(phone.getText(/^Report · /)).toBeVisible();
}

test('reports and charts', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Reports');
  await expect(phone.getText('Faults by object')).toBeVisible();
  await captureScreen(phone, 'reports');

  for (const [reportName, screenName] of [
    ['Orders by month', 'report-bar-chart'],
    ['Faults by object', 'report-category-chart'],
    ['Staff time by week', 'report-line-chart'],
    ['On-time completion by month', 'report-percent-chart'],
    ['Overdue orders', 'report-table-totals'],
  ]) {
    await openReport(phone, reportName);
    await captureScreen(phone, screenName);
    await phone.tapButton('Back');
  }

  await phone.setOffline(true);
  await phone.tapButton(/^Orders by month/);
  await captureScreen(phone, 'report-offline');
});

test('report builder', async ({ phone, demoPlant }) => {
  await phone.signIn(demoPlant.planner);
  await phone.openMenuEntry('Reports');
  await openReport(phone, 'New report');
  await phone.tapButton('Add filter');
  await phone.tapButton('Status');
  await phone.getControl('checkbox', 'Done').click();
  await phone.tapButton('Done');
  await captureScreen(phone, 'report-setup');

  await phone.getButton('Remove column Failed step').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'report-columns');

  await phone.tapButton('Choose');
  await captureScreen(phone, 'report-column-picker');

  await phone.getSheet('Columns').getByRole('button', { name: 'Done' }).click();
  await phone.getControl('tab', 'Table').click();
  await phone.tapButton('Sort by Order');
  await phone.tapButton('Next page');
  await captureScreen(phone, 'report-table');

  await phone.tapButton('All dates');
  await phone.getControl('radio', 'Fixed dates').click();
  await captureScreen(phone, 'report-date-range');

  await phone.tapButton('Done');
  await phone.getControl('tab', 'Chart').click();
  await phone.page.route('**/reports/export*', () => {});
  await phone.tapButton('Export to Excel');
  await captureScreen(phone, 'report-exporting');

  await phone.getControl('tab', 'Set up').click();
  await phone.chooseOption('Group by', 'Week');
  await phone.chooseOption('Chart shows', 'Staff time');
  await phone.getButton('Remove column Staff time').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'report-grouping');
});

test('report templates', async ({ phone, organisation }) => {
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Reports');
  await openReport(phone, 'Overdue orders');
  await phone.tapButton('Save template');
  await phone.getField('Name').fill(LONG_NAME);
  await phone.tapButton('Save');
  await expect(phone.getText('Template saved')).toBeVisible();
  await captureScreen(phone, 'report-empty-long-name');

  await phone.tapButton('Back');
  await phone.tapButton(`More actions for ${LONG_NAME}`);
  await captureScreen(phone, 'reports-template-menu');
});
