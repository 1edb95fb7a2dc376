/** Runs the app's session, queue and sync loop in Node, without a screen. */
import { randomUUID } from 'node:crypto';

import { createMemoryStorage, createMemoryTokenStorage } from '../../dev/standIns/memory/storage';
import { openSession } from '../../src/shared/session/openSession';
import type { Credentials, Session } from '../../src/shared/session/Session';

export function openNodeSession(credentials: Credentials, adapters = {}, deviceId = randomUUID()) {
  return openSession({
    adapters: {
      storage: createMemoryStorage(),
      tokenStorage: createMemoryTokenStorage(),
      // Only photo uploads use files.
      files: undefined,
      ...adapters,
    },
    credentials,
    deviceId,
    onSessionEnded: () => console.error('The server refused the refresh token.'),
  });
}

/** Counts the operations whose result has not yet reached the replica. */
export function countUnsettledEntries({ store }: Session) {
  return store.getState().queue.filter(({ status }) => ['waiting', 'acknowledged'].includes(status))
    .length;
}

export function buildEventDraft(objectId: string, description: string, values = {}) {
  const occurredAt = new Date().toISOString();
  return {
    type: 'event.create',
    recordId: randomUUID(),
    payload: { objectId, type: 'repair', occurredAt, description, ...values },
  } as const;
}
