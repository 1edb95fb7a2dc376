import { buildObject, buildOrder } from '../../../dev/fakeApi/records';
import { countOrdersBySubtree } from '../../../src/features/explorer/domain/dueWork';
import { indexById } from '../../support/operations';

it('adds the orders of descendants to the count of each ancestor', () => {
  const objects = indexById(
    buildObject({ id: 'site' }),
    buildObject({ id: 'hall', parentId: 'site' }),
    buildObject({ id: 'pump', parentId: 'hall' }),
  );
  const orders = ['pump', 'pump', 'site'].map(objectId => buildOrder({ objectId }));

  expect(Object.fromEntries(countOrdersBySubtree(objects, orders))).toEqual({
    site: 3,
    hall: 2,
    pump: 2,
  });
});
