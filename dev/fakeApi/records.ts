/** Builders of schema-typed records, for the fake API, the tests and the benchmarks. */
import { v4 as createUuid } from 'uuid';

import type {
  Attachment,
  ChangedRecords,
  ChangePage,
  Code,
  Event,
  MaintenanceObject,
  MaintenancePlan,
  Organisation,
  Resource,
  RowOf,
  StepResult,
  User,
} from '../../src/shared/api/types';
import { NEW_ORDER } from '../../src/shared/domain/projectOrders';
import { buildQueuedResource } from '../../src/shared/domain/projectResources';
import { TABLE_NAMES } from '../../src/shared/store/tables';

const CREATED_AT = '2027-01-04T08:00:00Z';

export const ORGANISATION: Organisation = {
  id: '00000000-0000-4000-8000-000000000001',
  version: 1,
  name: 'North Works',
  timeZone: 'Europe/Berlin',
  createdAt: CREATED_AT,
};

export const USER_ID = '00000000-0000-4000-8000-000000000002';

export function buildUser(values: Partial<User> = {}): User {
  return {
    id: createUuid(),
    version: 1,
    orgId: ORGANISATION.id,
    email: 'alex@example.com',
    displayName: 'Alex Reed',
    role: 'technician',
    active: true,
    invitationPending: false,
    menuConfig: [],
    ...values,
  };
}

export function buildObject(values: Partial<MaintenanceObject> = {}): MaintenanceObject {
  return {
    id: createUuid(),
    version: 1,
    orgId: ORGANISATION.id,
    parentId: null,
    code: 'CMP-01',
    name: 'Screw compressor',
    type: 'machine',
    status: 'active',
    manufacturer: '',
    serialNo: '',
    notes: '',
    navX: null,
    navY: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    lastEventAt: null,
    calibrationResult: 'not_required',
    calibratedUntil: null,
    ...values,
  };
}

export function buildCode(values: Partial<Code> = {}): Code {
  return {
    id: createUuid(),
    version: 1,
    orgId: ORGANISATION.id,
    list: 'feedback',
    code: 'OK',
    text: 'Completed as planned',
    active: true,
    ...values,
  };
}

export function buildPlan(values: Partial<MaintenancePlan> = {}): MaintenancePlan {
  return {
    id: createUuid(),
    version: 1,
    objectId: createUuid(),
    title: 'Monthly inspection',
    kind: 'inspection',
    intervalValue: 1,
    intervalUnit: 'month',
    scheduleBasis: 'due_date',
    startDate: '2027-03-01',
    leadDays: 0,
    nextDue: '2027-03-01',
    lastGenerated: null,
    steps: [],
    defaultAssigneeId: null,
    output: 'none',
    recipientGroupId: null,
    printerId: null,
    active: true,
    isCalibration: false,
    certificateDate: null,
    ...values,
  };
}

export function buildStep(values: Partial<StepResult> = {}): StepResult {
  return {
    id: createUuid(),
    text: 'Check oil level',
    measurement: null,
    previousReading: null,
    done: false,
    outcome: null,
    note: '',
    markedBy: null,
    markedAt: null,
    ...values,
  };
}

export function buildOrder(values: Partial<RowOf<'orders'>> = {}): RowOf<'orders'> {
  return {
    ...NEW_ORDER,
    id: createUuid(),
    version: 1,
    number: 1,
    objectId: createUuid(),
    title: 'Replace intake filter',
    dueDate: '2027-03-01',
    createdAt: CREATED_AT,
    ...values,
  };
}

export function buildEvent(values: Partial<Event> = {}): Event {
  return {
    id: createUuid(),
    version: 1,
    objectId: createUuid(),
    workOrderId: null,
    followUpOrderId: null,
    type: 'fault',
    occurredAt: CREATED_AT,
    description: 'Outlet pressure too high',
    causeCodeId: null,
    faultCodeId: null,
    feedbackCodeId: null,
    createdBy: USER_ID,
    receivedAt: CREATED_AT,
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
    ...values,
  };
}

/** The fields of the resource's `kind` are empty unless `values` sets them. */
export function buildResource(values: Partial<Resource> = {}): Resource {
  const payload = {
    parentType: 'work_order',
    parentId: createUuid(),
    kind: 'time',
    ...values,
  } as const;
  const resource = buildQueuedResource(
    { recordId: createUuid(), recordedAt: CREATED_AT, payload },
    USER_ID,
  );
  return { ...resource, version: 1, ...values };
}

export function buildAttachment(values: Partial<Attachment> = {}): Attachment {
  return {
    id: createUuid(),
    version: 1,
    parentType: 'object',
    parentId: createUuid(),
    kind: 'photo',
    fileName: 'gauge.jpg',
    byteSize: 400_000,
    width: 2048,
    height: 1536,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    ...values,
  };
}

export function buildChangePage(
  records: Partial<ChangedRecords> = {},
  values: Partial<ChangePage> = {},
): ChangePage {
  const emptyRecords = Object.fromEntries(TABLE_NAMES.map(name => [name, []]));
  return {
    cursor: 'latest',
    hasMore: false,
    reset: false,
    totalCount: null,
    organisation: ORGANISATION,
    records: { ...emptyRecords, ...records } as ChangedRecords,
    tombstones: [],
    ...values,
  };
}
