import { buildObject } from '../../../dev/fakeApi/records';
import { EMPTY_OBJECT_FILTER, filterNodes } from '../../../src/features/explorer/domain/filtering';
import { buildNodes } from '../../../src/features/explorer/domain/tree';

function findMatchingIds(valuesById, criteria, nextDueById = {}) {
  const objects = Object.entries(valuesById).map(([id, values]) => buildObject({ id, ...values }));
  const filter = { ...EMPTY_OBJECT_FILTER, ...criteria };
  const nextDueDates = new Map(Object.entries(nextDueById));
  return filterNodes(buildNodes(objects), filter, nextDueDates, '2027-03-01')
    .map(node => node.id)
    .sort();
}

it('matches any of the chosen types', () => {
  const objects = { site: { type: 'site' }, tool: { type: 'tool' }, plant: { type: 'plant' } };

  expect(findMatchingIds(objects, { types: ['tool', 'plant'] })).toEqual(['plant', 'tool']);
});

it('requires every criterion', () => {
  const objects = {
    activeTool: { type: 'tool' },
    retiredTool: { type: 'tool', status: 'retired' },
    retiredMachine: { type: 'machine', status: 'retired' },
  };

  expect(findMatchingIds(objects, { types: ['tool'], statuses: ['retired'] })).toEqual([
    'retiredTool',
  ]);
});

it('matches the whole subtree of the location', () => {
  const objects = {
    site: {},
    hall: { parentId: 'site' },
    line: { parentId: 'hall' },
    pump: { parentId: 'line' },
    yard: { parentId: 'site' },
  };

  expect(findMatchingIds(objects, { locationId: 'hall' })).toEqual(['hall', 'line', 'pump']);
});

it.each(['KUHLER', 'oc-7', 'sn-4418'])('finds an object by the text "%s"', text => {
  const objects = { cooler: { name: 'Ölkühler', code: 'OC-7', serialNo: 'SN-4418' }, other: {} };

  expect(findMatchingIds(objects, { text })).toEqual(['cooler']);
});

it.each([
  ['overdue', '2027-02-28', '2027-03-01'],
  ['7_days', '2027-03-08', '2027-03-09'],
  ['30_days', '2027-03-31', '2027-04-01'],
])('ends the due window "%s" on %s', (dueWindow, inside, outside) => {
  const objects = { inside: {}, outside: {}, withoutDueDate: {} };

  expect(findMatchingIds(objects, { dueWindow }, { inside, outside })).toEqual(['inside']);
});

it('includes overdue objects in a future due window', () => {
  expect(findMatchingIds({ pump: {} }, { dueWindow: '7_days' }, { pump: '2026-12-01' })).toEqual([
    'pump',
  ]);
});

it.each(['valid', 'overdue', 'failed', 'never'])('matches the calibration state "%s"', state => {
  const objects = {
    valid: { calibrationResult: 'passed', calibratedUntil: '2027-03-01' },
    overdue: { calibrationResult: 'passed', calibratedUntil: '2027-02-28' },
    failed: { calibrationResult: 'failed' },
    never: { calibrationResult: 'never' },
    notRequired: {},
  };

  expect(findMatchingIds(objects, { calibrationStates: [state] })).toEqual([state]);
});
