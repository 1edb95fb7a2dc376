/** The small plant that the fake API serves. */
import type { ChangedRecords } from '../../src/shared/api/types';
import { addCalendarDays } from '../../src/shared/domain/dates';
import {
  buildChangePage,
  buildCode,
  buildObject,
  buildOrder,
  buildPlan,
  buildStep,
  buildUser,
  ORGANISATION,
  USER_ID,
} from './records';

export const SIGNED_IN_USER = buildUser({ id: USER_ID, role: 'admin' });

const TECHNICIAN = buildUser({ email: 'kim@example.com', displayName: 'Kim Novak' });

const SITE = buildObject({ code: 'NW', name: 'North Works', type: 'site' });
const HALL = buildObject({ code: 'HALL-A', name: 'Hall A', type: 'building', parentId: SITE.id });
const COMPRESSOR = buildObject({ code: 'CMP-01', name: 'Screw compressor', parentId: HALL.id });
const CONVEYOR = buildObject({ code: 'CNV-01', name: 'Belt conveyor', parentId: HALL.id });

const CODES = [
  buildCode({ list: 'fault', code: 'F01', text: 'Leak' }),
  buildCode({ list: 'cause', code: 'C01', text: 'Wear' }),
  buildCode({ list: 'feedback', code: 'OK', text: 'Completed as planned' }),
];

const RECIPIENT_GROUP = {
  id: '00000000-0000-4000-8000-000000000003',
  version: 1,
  orgId: ORGANISATION.id,
  name: 'Shift leads',
  emails: ['early.shift@example.com', 'late.shift@example.com'],
};

const INSPECTION_STEPS = [
  buildStep({ text: 'Check oil level' }),
  buildStep({
    text: 'Measure outlet pressure',
    measurement: { unit: 'bar', lowerLimit: '5.000000', upperLimit: '10.000000' },
  }),
];

/** One order is overdue on `today`, one is due, and one is due later. */
export function buildPlant(today: string): ChangedRecords {
  const plan = buildPlan({
    objectId: COMPRESSOR.id,
    title: 'Weekly compressor check',
    intervalUnit: 'week',
    startDate: today,
    nextDue: addCalendarDays(today, 7),
    steps: INSPECTION_STEPS.map(({ id, text, measurement }) => ({ id, text, measurement })),
    defaultAssigneeId: USER_ID,
  });
  const orders = [
    buildOrder({
      number: 1,
      objectId: CONVEYOR.id,
      title: 'Tension the belt',
      dueDate: addCalendarDays(today, -2),
      assigneeId: USER_ID,
    }),
    buildOrder({
      number: 2,
      objectId: plan.objectId,
      planId: plan.id,
      title: plan.title,
      kind: plan.kind,
      dueDate: today,
      assigneeId: USER_ID,
      stepResults: INSPECTION_STEPS,
    }),
    buildOrder({
      number: 3,
      objectId: COMPRESSOR.id,
      title: 'Replace intake filter',
      dueDate: addCalendarDays(today, 14),
      assigneeId: TECHNICIAN.id,
    }),
  ];
  return buildChangePage({
    users: [SIGNED_IN_USER, TECHNICIAN],
    objects: [SITE, HALL, COMPRESSOR, CONVEYOR],
    codes: CODES,
    recipients: [RECIPIENT_GROUP],
    plans: [plan],
    orders,
  }).records;
}
