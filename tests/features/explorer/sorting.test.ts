import { buildObject } from '../../../dev/fakeApi/records';
import {
  buildSortGroups,
  flattenSortGroups,
  parseSort,
} from '../../../src/features/explorer/domain/sorting';

function sortObjects(objects, sort, nextDueDates = undefined) {
  const { field, direction } = parseSort(sort);
  const nodes = objects.map(object => ({ object }));
  const groups = buildSortGroups(nodes, field, nextDueDates);
  return flattenSortGroups(groups, direction).map(node => node.object);
}

it.each([
  ['code', ['m1', 'M2', 'M10']],
  ['-code', ['M10', 'M2', 'm1']],
])('sorts by %s in natural order', (sort, expectedCodes) => {
  const objects = ['M2', 'M10', 'm1'].map(code => buildObject({ code }));

  expect(sortObjects(objects, sort).map(object => object.code)).toEqual(expectedCodes);
});

it('sorts names regardless of case and accents', () => {
  const objects = ['Pump', 'Öler', 'boiler'].map(name => buildObject({ name }));

  expect(sortObjects(objects, 'name').map(object => object.name)).toEqual([
    'boiler',
    'Öler',
    'Pump',
  ]);
});

it('keeps the order of ties in a descending sort', () => {
  const objects = [
    buildObject({ id: 'a', type: 'machine' }),
    buildObject({ id: 'b', type: 'machine' }),
    buildObject({ id: 'c', type: 'tool' }),
  ];

  expect(sortObjects(objects, '-type').map(object => object.id)).toEqual(['c', 'a', 'b']);
});

it.each([
  ['nextDue', ['early', 'late', 'missing']],
  ['-nextDue', ['late', 'early', 'missing']],
  ['lastEvent', ['early', 'late', 'missing']],
  ['-lastEvent', ['late', 'early', 'missing']],
])('puts a missing value last when sorting by %s', (sort, expectedIds) => {
  const objects = [
    buildObject({ id: 'late', lastEventAt: '2027-02-01T08:00:00Z' }),
    buildObject({ id: 'missing' }),
    buildObject({ id: 'early', lastEventAt: '2027-01-01T08:00:00Z' }),
  ];
  const nextDueDates = new Map(Object.entries({ early: '2027-03-01', late: '2027-04-01' }));

  expect(sortObjects(objects, sort, nextDueDates).map(object => object.id)).toEqual(expectedIds);
});
