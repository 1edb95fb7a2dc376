/** Draws field work from what a device's replica shows, which may be out of date. */
import { randomUUID } from 'node:crypto';

import type { OperationDraft } from '../../../src/shared/domain/operations';
import type { Tables } from '../../../src/shared/store/tables';
import { buildEventDraft } from '../sessions';
import type { SeededRandom } from './SeededRandom';

/** All devices work on the first unfinished orders, so that their edits conflict. */
const CONTENDED_ORDER_COUNT = 2;

interface DraftContext {
  random: SeededRandom;
  tables: Tables;
  /** A device edits only the steps, parts and events that carry its name. */
  deviceName: string;
  /** Starts with `deviceName` and is unique, so that a duplicate under another id is found. */
  text: string;
}

function drawOrder({ random, tables }: DraftContext) {
  const orders = [...tables.orders.values()]
    .filter(order => ['open', 'in_progress'].includes(order.status) && order.stepResults.length > 0)
    .sort((first, second) => first.number - second.number);
  return random.drawItem(orders.slice(0, CONTENDED_ORDER_COUNT));
}

function drawOwnPart({ random, tables, deviceName }: DraftContext) {
  const parts = [...tables.resources.values()].filter(part => part.partName.startsWith(deviceName));
  return random.drawItem(parts);
}

/** The server rejects the quantity 0. */
function drawQuantity({ random }: DraftContext) {
  return String(random.drawInteger(20));
}

function buildEditDrafts(type: string, record?: { id: string; version: number }, payload = {}) {
  return record ? [{ type, recordId: record.id, baseVersion: record.version, payload }] : [];
}

function buildPartDraft(context: DraftContext, parentType: string, parentId: string) {
  const part = { partName: context.text, quantity: drawQuantity(context), unit: 'pcs' };
  const payload = { parentType, parentId, kind: 'part', ...part };
  return { type: 'resource.create', recordId: randomUUID(), payload };
}

/** The server rejects an event on an unknown object, and with it the dependent operations. */
function drawEventDrafts(context: DraftContext) {
  const { random, tables, text } = context;
  const [objectId] = random.drawBoolean(10) ? [randomUUID()] : tables.objects.keys();
  const followUp = random.drawBoolean(20)
    ? { id: randomUUID(), title: text, dueDate: '2027-02-05' }
    : null;
  const event = buildEventDraft(objectId, text, { followUp });
  return [
    event,
    buildPartDraft(context, 'event', event.recordId),
    ...(followUp ? [{ type: 'order.start', recordId: followUp.id }] : []),
  ];
}

function drawVoidDrafts({ random, tables, deviceName, text }: DraftContext) {
  const events = [...tables.events.values()].filter(event =>
    event.description.startsWith(deviceName),
  );
  return buildEditDrafts('event.void', random.drawItem(events), { reason: text });
}

function drawOrderDrafts(context: DraftContext) {
  const { random, tables, deviceName, text } = context;
  const order = drawOrder(context);
  if (!order || order.status === 'open') {
    return buildEditDrafts('order.start', order);
  }
  if (random.drawBoolean(2)) {
    return buildEditDrafts('order.cancel', order, { note: text });
  }
  if (order.stepResults.every(step => step.done)) {
    const [feedbackCodeId] = tables.codes.keys();
    return [
      ...buildEditDrafts('order.codes', order, { feedbackCodeId }),
      ...buildEditDrafts('order.complete', order),
    ];
  }
  const stepId = order.stepResults.find(step => step.text === deviceName).id;
  return buildEditDrafts('order.step', order, { stepId, outcome: 'ok', note: text });
}

function drawOrderPartDrafts(context: DraftContext) {
  const order = drawOrder(context);
  return order
    ? [{ ...buildPartDraft(context, 'work_order', order.id), baseVersion: order.version }]
    : [];
}

function drawPartEditDrafts(context: DraftContext) {
  const part = drawOwnPart(context);
  return context.random.drawBoolean(25)
    ? buildEditDrafts('resource.delete', part)
    : buildEditDrafts('resource.update', part, { quantity: drawQuantity(context) });
}

const WEIGHTED_ACTIONS = [
  ...Array(5).fill(drawOrderDrafts),
  ...Array(2).fill(drawEventDrafts),
  ...Array(2).fill(drawPartEditDrafts),
  drawOrderPartDrafts,
  drawVoidDrafts,
];

/** Returns the operations of one user action, or none if the replica has no record for it. */
export function drawDrafts(context: DraftContext): OperationDraft[] {
  return context.random.drawItem(WEIGHTED_ACTIONS)(context);
}
