/** Arranges the work that a fault interrupts, and reads its results. */
import type { Page } from '@playwright/test';

import type { Session } from '../../../src/shared/session/Session';
import { enqueueOperations } from '../../../src/shared/sync/queueActions';
import { buildUniqueAddress } from '../../support/mailbox';
import { buildEventDraft, countUnsettledEntries } from '../sessions';
import { expect } from './fixtures';
import type { Stack } from './Stack';

/** Returns the sorted ids of the events. */
export async function enqueueEvents(session: Session, objectId: string, eventCount: number) {
  const drafts = Array.from({ length: eventCount }, () => buildEventDraft(objectId, 'New belt'));
  await enqueueOperations(session, drafts);
  return drafts.map(draft => draft.recordId).sort();
}

export function waitForFirstAcknowledgement({ store }: Session) {
  return expect
    .poll(() => store.getState().queue[0]?.status, { intervals: [50] })
    .not.toBe('waiting');
}

/** Only observes: the app's own retries have to settle the queue. */
export function waitForSettledQueue(session: Session) {
  return expect.poll(() => countUnsettledEntries(session)).toBe(0);
}

export function listStoredEventIds({ database }: Stack, objectId: string) {
  return database.queryColumn(`SELECT id FROM events_event WHERE object_id = '${objectId}'`).sort();
}

export function listOrderValues({ database }: Stack, objectId: string, column: string) {
  return database.queryColumn(
    `SELECT ${column} FROM orders_workorder WHERE object_id = '${objectId}' ORDER BY number`,
  );
}

export function waitForEmailStatuses(stack: Stack, objectId: string, expected: string[]) {
  return expect.poll(() => listOrderValues(stack, objectId, 'email_status')).toEqual(expected);
}

/** Creates plans that are due, and returns the address that receives their orders. */
export async function createEmailPlans({ api }: Session, objectId: string, planCount: number) {
  const address = buildUniqueAddress();
  const group = await api.post('/recipients', { body: { name: address, emails: [address] } });
  const body = {
    objectId,
    title: 'Yearly check',
    kind: 'inspection',
    intervalValue: 1,
    intervalUnit: 'year',
    startDate: new Date().toISOString().slice(0, 10),
    output: 'email',
    recipientGroupId: group.id,
  } as const;
  await Promise.all(Array.from({ length: planCount }, () => api.post('/plans', { body })));
  return address;
}

/**
 * Opens the live socket in a browser, since Node 20 has no WebSocket client.
 * Returns a function that lists the types of the received messages, and `closed`.
 */
export async function openLiveSocket(page: Page, session: Session) {
  await page.goto(`${session.serverUrl}/health`);
  const eventTypes = await page.evaluateHandle(access => {
    const types: string[] = [];
    const socket = new WebSocket(`ws://${location.host}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ access }));
    socket.onmessage = message => types.push(JSON.parse(message.data).type);
    socket.onclose = () => types.push('closed');
    return types;
  }, session.getTokens().access);
  const listEventTypes = () => eventTypes.jsonValue();
  await expect.poll(listEventTypes).toContain('ready');
  return listEventTypes;
}
