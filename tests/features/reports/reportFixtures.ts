import { createDefinition } from '../../../src/features/reports/domain/definition';

export function buildColumn(key, label, values = {}) {
  return { key, label, type: 'text', choices: [], isSortable: true, aggregate: null, ...values };
}

function buildMeasure(key, label, type) {
  return buildColumn(key, label, { type, aggregate: { label, type } });
}

function buildFilter(key, label, input, values = {}) {
  return { key, label, input, choices: [], codeList: null, ...values };
}

const TITLE_COLUMN = buildColumn('title', 'Title');

export const ORDERS_SOURCE = {
  key: 'orders',
  label: 'Orders',
  columns: [
    buildColumn('number', 'Order', { type: 'order_number' }),
    TITLE_COLUMN,
    buildMeasure('staffMinutes', 'Staff time', 'minutes'),
  ],
  defaultColumns: ['number', 'title'],
  countColumn: buildMeasure('count', 'Orders', 'integer'),
  filters: [
    buildFilter('status', 'Status', 'choices', { choices: [{ value: 'done', label: 'Done' }] }),
    buildFilter('isOverdue', 'Overdue', 'boolean'),
    buildFilter('includeVoided', 'Include voided events', 'switch'),
    buildFilter('locationId', 'Location', 'location'),
    buildFilter('objectIds', 'Object', 'objects'),
    buildFilter('assigneeIds', 'Assignee', 'users'),
    buildFilter('faultCodeIds', 'Fault', 'codes', { codeList: 'fault' }),
    buildFilter('search', 'Text', 'text'),
  ],
  groupings: [
    { key: 'month', label: 'Month', isPeriod: true },
    { key: 'object', label: 'Object', isPeriod: false },
  ],
  dateFields: [{ key: 'dueDate', label: 'Due date' }],
};

export function buildDefinition(values = {}) {
  return { ...createDefinition(ORDERS_SOURCE), ...values };
}

export const CATALOGUE = {
  sources: [
    ORDERS_SOURCE,
    { ...ORDERS_SOURCE, key: 'events', label: 'Events', defaultColumns: ['title'] },
  ],
  relativeRanges: [{ value: 'last_30_days', label: 'Last 30 days' }],
  starters: [
    {
      key: 'busiest_machines',
      description: 'Which machines need most work',
      definition: buildDefinition({ name: 'Busiest machines', groupBy: 'object', chart: 'bar' }),
    },
  ],
  limits: { xlsxRowCount: 200_000, pdfRowCount: 2000, pdfColumnCount: 12 },
};

export const TEMPLATE = buildDefinition({
  id: '00000000-0000-4000-8000-0000000000a1',
  version: 1,
  name: 'Weekly meeting',
  filter: { status: ['done'] },
});

export function buildResult(values = {}) {
  return {
    columns: [TITLE_COLUMN],
    rows: [{ title: 'Change oil' }],
    rowCount: 1,
    totals: { count: 1 },
    chart: {
      title: 'Orders',
      totalLabel: '7',
      isTimeSeries: false,
      points: [{ label: 'CMP-01 · Compressor', shortLabel: 'CMP-01', value: 7, valueLabel: '7' }],
      omittedCount: 0,
      ticks: [0, 10].map(value => ({ value, label: String(value) })),
    },
    ...values,
  };
}
