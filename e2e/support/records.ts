/** Creates records for a test through the administrator's API connection. */
import type { TestOrganisation } from './api';

/** A name of the maximum length, 120 characters. */
export const LONG_NAME =
  'Inspect the intercooler, aftercooler and condensate separator of the standby screw compressor in the north boiler house.';
export const LONG_PERSON_NAME = ''.padEnd(
  LONG_NAME.length,
  'Alexandra Maximiliane von Hohenberg-Lichtenstein ',
);

export function createMachine({ api }: TestOrganisation, values = {}) {
  return api.post('/objects', { code: 'M1', name: 'Screw compressor', type: 'machine', ...values });
}

/** Creates the unassigned order "Inspect compressor" with two steps, and the feedback code "OK". */
export async function createInspectionOrder(organisation: TestOrganisation, values = {}) {
  const machine = await createMachine(organisation);
  await organisation.api.post('/codes', {
    list: 'feedback',
    code: 'OK',
    text: 'Completed as planned',
  });
  return organisation.api.post('/orders', {
    objectId: machine.id,
    title: 'Inspect compressor',
    dueDate: '2027-01-29',
    steps: [{ text: 'Check oil level' }, { text: 'Drain condensate' }],
    ...values,
  });
}

/** Creates the plan "Weekly check", whose first order is due in two days and generates today. */
export async function createWeeklyPlan(organisation: TestOrganisation, values = {}) {
  const machine = await createMachine(organisation);
  return organisation.api.post('/plans', {
    objectId: machine.id,
    title: 'Weekly check',
    kind: 'inspection',
    intervalValue: 1,
    intervalUnit: 'week',
    startDate: '2027-01-31',
    leadDays: 2,
    ...values,
  });
}
