import { buildPlan } from '../../../dev/fakeApi/records';
import { buildStoredPlanInput, planSchema } from '../../../src/features/plans/domain/planForm';

function parsePlan(values) {
  return planSchema.safeParse({ ...buildStoredPlanInput(buildPlan()), ...values });
}

it.each([
  ['intervalValue', '0'],
  ['intervalValue', '1000'],
  ['intervalValue', '1.5'],
  ['leadDays', '91'],
  ['leadDays', ''],
  ['title', '  '],
  ['objectId', null],
])('rejects the %s %j', (name, value) => {
  const { error } = parsePlan({ [name]: value });

  expect(error.issues.map(issue => issue.path)).toEqual([[name]]);
});

it('accepts the largest interval and lead time', () => {
  const { data } = parsePlan({ intervalValue: '999', leadDays: '90' });

  expect(data).toMatchObject({ intervalValue: 999, leadDays: 90 });
});

it.each([
  ['none', { recipientGroupId: null, printerId: null }],
  ['print', { recipientGroupId: null, printerId: 'printer' }],
  ['email', { recipientGroupId: 'group', printerId: null }],
  ['both', { recipientGroupId: 'group', printerId: 'printer' }],
])('keeps only the presets that the output "%s" uses', (output, expected) => {
  const { data } = parsePlan({ output, recipientGroupId: 'group', printerId: 'printer' });

  expect(data).toMatchObject(expected);
});

it('drops the certificate date of a plan that is no calibration', () => {
  const { data } = parsePlan({ isCalibration: false, certificateDate: '2026-06-01' });

  expect(data.certificateDate).toBeNull();
});
