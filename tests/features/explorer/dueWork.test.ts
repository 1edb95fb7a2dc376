import { buildObject, buildOrder, buildPlan } from '../../../dev/fakeApi/records';
import {
  computeNextDueDates,
  countOrdersBySubtree,
} from '../../../src/features/explorer/domain/dueWork';

function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

function getNextDueDate({ object = {}, plan, orderDueDates = [] }) {
  return computeNextDueDates(
    indexById([buildObject({ id: 'pump', ...object })]),
    indexById([buildPlan({ objectId: 'pump', ...plan })]),
    orderDueDates.map(dueDate => buildOrder({ objectId: 'pump', dueDate })),
  ).get('pump');
}

it("takes an order's due date if it precedes the plan's", () => {
  expect(getNextDueDate({ plan: { nextDue: '2027-04-01' }, orderDueDates: ['2027-03-05'] })).toBe(
    '2027-03-05',
  );
});

it("takes the plan's due date if it precedes every order's", () => {
  expect(getNextDueDate({ plan: { nextDue: '2027-04-01' }, orderDueDates: ['2027-05-01'] })).toBe(
    '2027-04-01',
  );
});

it('ignores an inactive plan', () => {
  expect(getNextDueDate({ plan: { active: false } })).toBeUndefined();
});

it('ignores the plan of a retired object', () => {
  expect(getNextDueDate({ object: { status: 'retired' }, plan: {} })).toBeUndefined();
});

it('adds the orders of descendants to the count of each ancestor', () => {
  const objects = indexById([
    buildObject({ id: 'site' }),
    buildObject({ id: 'hall', parentId: 'site' }),
    buildObject({ id: 'pump', parentId: 'hall' }),
  ]);
  const orders = ['pump', 'pump', 'site'].map(objectId => buildOrder({ objectId }));

  expect(Object.fromEntries(countOrdersBySubtree(objects, orders))).toEqual({
    site: 3,
    hall: 2,
    pump: 2,
  });
});
