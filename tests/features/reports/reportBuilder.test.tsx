import { screen } from '@testing-library/react-native';

import { buildCode, buildObject, USER_ID } from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import { renderBuilder } from './renderReports';
import { buildResult, TEMPLATE } from './reportFixtures';

const STARTER_NAME = /Busiest machines/;

describe('set-up', () => {
  const retiredObject = buildObject({ name: 'Old press', status: 'retired' });
  const inactiveCode = buildCode({ list: 'fault', text: 'Leak', active: false });

  async function renderFilterSheet(filterLabel) {
    const records = { objects: [retiredObject], codes: [inactiveCode] };
    const app = await renderBuilder('New report', { records });
    await pressButton('Add filter');
    await pressButton(filterLabel);
    return app;
  }

  it.each([
    ['Status', 'checkbox', 'Done', { status: ['done'] }],
    ['Overdue', 'radio', 'No', { isOverdue: false }],
    ['Include voided events', 'radio', 'Yes', { includeVoided: true }],
    ['Location', 'radio', /Old press/, { locationId: retiredObject.id }],
    ['Object', 'checkbox', /Old press/, { objectIds: [retiredObject.id] }],
    ['Assignee', 'checkbox', /Alex Reed/, { assigneeIds: [USER_ID] }],
    ['Fault', 'checkbox', /Leak/, { faultCodeIds: [inactiveCode.id] }],
  ])('sends the filter "%s"', async (filterLabel, role, optionName, expectedFilter) => {
    const { getLastRequest } = await renderFilterSheet(filterLabel);

    await pressControl(role, optionName);

    expect(getLastRequest().body.filter).toEqual(expectedFilter);
  });

  it('sends a text filter', async () => {
    const { getLastRequest } = await renderFilterSheet('Text');
    await fillField('Contains', ' oil ');

    await pressButton('Apply filter');

    expect(getLastRequest().body.filter).toEqual({ search: 'oil' });
  });

  it('reorders columns without a drag', async () => {
    const { getLastRequest } = await renderBuilder('New report');
    await pressButton(/Move.*Title/);

    await pressButton(/Move up/);

    expect(getLastRequest().body.columns).toEqual(['title', 'number']);
  });

  it('restores the set-up after returning to a source', async () => {
    const { getLastRequest } = await renderBuilder('New report');
    await pressButton('Remove column Title');
    await pressControl('radio', 'Events');

    await pressControl('radio', 'Orders');

    expect(getLastRequest().body).toMatchObject({ source: 'orders', columns: ['number'] });
  });

  it('requires a column', async () => {
    await renderBuilder('New report');
    await pressButton('Remove column Title');

    await pressButton('Remove column Order');

    expect(screen.getByRole('alert', { name: 'Choose at least one column.' })).toBeOnTheScreen();
  });
});

describe('preview', () => {
  async function renderSecondPage() {
    const handlers = { 'post /reports/run': jest.fn(() => buildResult({ rowCount: 1200 })) };
    const app = await renderBuilder('New report', { handlers });
    await pressControl('tab', 'Table');
    await pressButton('Next page');
    return app;
  }

  it('opens a grouped starter on its chart', async () => {
    await renderBuilder(STARTER_NAME);

    expect(screen.getByRole('img', { name: 'Orders. CMP-01 · Compressor: 7.' })).toBeOnTheScreen();
  });

  it('retitles a starter whose grouping changed', async () => {
    await renderBuilder(STARTER_NAME);
    await pressButton('By object');

    await pressControl('radio', 'Month');

    expect(screen.getByRole('heading', { name: 'Orders by month' })).toBeOnTheScreen();
  });

  it('requests the next page', async () => {
    const { getLastRequest } = await renderSecondPage();

    expect(getLastRequest().query).toEqual({ limit: 50, offset: 50 });
    expect(screen.getByText('51–100 of 1,200')).toBeOnTheScreen();
  });

  it('sorts from the first page', async () => {
    const { getLastRequest } = await renderSecondPage();

    await pressButton('Sort by Title');

    expect(getLastRequest()).toMatchObject({
      query: { offset: 0 },
      body: { sort: { column: 'title', direction: 'asc' } },
    });
  });

  it('explains a report without rows', async () => {
    const handlers = { 'post /reports/run': () => buildResult({ rows: [], rowCount: 0 }) };

    await renderBuilder(STARTER_NAME, { handlers });

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
  });

  it('removes only the deleted records from the filters of a refused template', async () => {
    const object = buildObject();
    const deletedId = buildObject().id;
    const filter = { locationId: deletedId, objectIds: [deletedId, object.id] };
    const { getLastRequest } = await renderBuilder(/Orders · All dates/, {
      records: { objects: [object], templates: [{ ...TEMPLATE, filter }] },
      handlers: { 'post /reports/run': jest.fn().mockRejectedValue(buildApiError(422, 'invalid')) },
    });

    await pressButton('Remove deleted entries');

    expect(getLastRequest().body.filter).toEqual({ objectIds: [object.id] });
  });
});

describe('export', () => {
  it.each([
    ['Export to Excel', 'Busiest machines 2027-03-01.xlsx'],
    ['PDF', 'Busiest machines 2027-03-01.pdf'],
  ])('"%s" shares the file "%s"', async (buttonName, expectedName) => {
    const { adapters } = await renderBuilder(STARTER_NAME);

    await pressButton(buttonName);

    expect(adapters.sharing.shareFile.mock.lastCall[0].name).toBe(expectedName);
  });

  it('keeps the date in the file name of a report with a 120-character name', async () => {
    const records = { templates: [{ ...TEMPLATE, name: 'A'.repeat(120) }] };
    const { adapters } = await renderBuilder(/Orders · All dates/, { records });

    await pressButton('PDF');

    expect(adapters.sharing.shareFile.mock.lastCall[0].name).toMatch(/^A{49} 2027-03-01\.pdf$/);
  });

  it('shows progress until the server answers', async () => {
    const handlers = { 'post /reports/export': () => new Promise(() => {}) };
    await renderBuilder(STARTER_NAME, { handlers });

    await pressButton('PDF');

    expect(screen.getByText(/^Preparing the file/)).toBeOnTheScreen();
  });

  it("shows the server's advice for a report beyond a limit", async () => {
    const error = buildApiError(422, 'too_many_rows', 'Choose a shorter date range.');
    const handlers = { 'post /reports/export': () => Promise.reject(error) };
    await renderBuilder(STARTER_NAME, { handlers });

    await pressButton('PDF');

    expect(screen.getByText('Choose a shorter date range.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { disconnectNetwork } = await renderBuilder(STARTER_NAME);

    await disconnectNetwork();

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export to Excel' })).toBeDisabled();
  });
});
