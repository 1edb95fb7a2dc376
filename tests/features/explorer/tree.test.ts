import { buildObject, buildUser } from '../../../dev/fakeApi/records';
import { EMPTY_OBJECT_FILTER } from '../../../src/features/explorer/domain/filtering';
import { flattenTree } from '../../../src/features/explorer/domain/tree';
import { selectFilteredTree } from '../../../src/features/explorer/viewmodels/explorerSelectors';
import { recordsChanged } from '../../../src/shared/store/replica';
import { createStore } from '../../../src/shared/store/store';

const OBJECTS = [
  buildObject({ id: 'south', name: 'South' }),
  buildObject({ id: 'north', name: 'North' }),
  buildObject({ id: 'yard', name: 'Yard', parentId: 'north' }),
  buildObject({ id: 'hall', name: 'Hall', parentId: 'north' }),
  buildObject({ id: 'pump', name: 'Pump', parentId: 'hall' }),
];

/** Returns each visible node as "depth:id". */
function listNodes({ objects = OBJECTS, sort = 'name', collapsedIds = [] } = {}) {
  const store = createStore(buildUser(), {});
  store.dispatch(recordsChanged({ records: { objects } }));
  const tree = selectFilteredTree(store.getState(), sort, EMPTY_OBJECT_FILTER);
  return flattenTree(tree, id => !collapsedIds.includes(id)).map(
    ({ depth, id }) => `${depth}:${id}`,
  );
}

it('lists nodes in depth-first order', () => {
  expect(listNodes()).toEqual(['0:north', '1:hall', '2:pump', '1:yard', '0:south']);
});

it('sorts the siblings of every level', () => {
  expect(listNodes({ sort: '-name' })).toEqual([
    '0:south',
    '0:north',
    '1:yard',
    '1:hall',
    '2:pump',
  ]);
});

it('sorts siblings with the same name by code', () => {
  const objects = ['P10', 'P2'].map(code => buildObject({ id: code, code, name: 'Pump' }));

  expect(listNodes({ objects })).toEqual(['0:P2', '0:P10']);
});

it('omits all descendants of a collapsed node', () => {
  expect(listNodes({ collapsedIds: ['north'] })).toEqual(['0:north', '0:south']);
});

it('omits objects whose parents form a cycle', () => {
  const objects = [
    buildObject({ id: 'site' }),
    buildObject({ id: 'a', parentId: 'b' }),
    buildObject({ id: 'b', parentId: 'a' }),
  ];

  expect(listNodes({ objects })).toEqual(['0:site']);
});
