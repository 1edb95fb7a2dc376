import { buildObject, buildOrder, buildPlan } from '../../../dev/fakeApi/records';
import { computeNextDueDates } from '../../../src/shared/domain/plans';
import { indexById } from '../../support/operations';

function getNextDueDate({ object = {}, plan, orderDueDates = [] }) {
  return computeNextDueDates(
    indexById(buildObject({ id: 'pump', ...object })),
    indexById(buildPlan({ objectId: 'pump', ...plan })),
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
