import { randomUUID } from 'node:crypto';

import { expect as baseExpect, test as base } from '@playwright/test';

import { createApiClient } from '../../../src/shared/api/client';
import { createTransport } from '../../../src/shared/api/transport';
import type { Credentials, Session } from '../../../src/shared/session/Session';
import { openNodeSession } from '../sessions';
import { createStack, type Stack, startServices } from './Stack';

/** Far above the durations on an idle machine, and above the app's longest backoff. */
const RECOVERY_TIMEOUT_MS = 150_000;
export const TEST_TIMEOUT_MS = 400_000;

interface TestFixtures {
  /** The administrator's phone on the first API process. */
  session: Session;
  /** Another phone, on the second API process. */
  secondSession: Session;
  /** A new object, which separates a test's records from those of the others. */
  machineId: string;
}

interface WorkerFixtures {
  stack: Stack;
  credentials: Credentials;
}

async function provideSession(credentials: Credentials, use: (session: Session) => Promise<void>) {
  const session = await openNodeSession(credentials);
  await expect(() => session.api.get('/me')).toPass();
  await use(session);
  await session.close();
}

export const expect = baseExpect.configure({ timeout: RECOVERY_TIMEOUT_MS });

/* eslint no-empty-pattern: off -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  stack: [
    async ({}, use) => {
      const stack = await createStack();
      try {
        await stack.initialiseDatabase();
        await startServices(...Object.values(stack.services));
        await use(stack);
      } finally {
        await stack.dispose();
      }
    },
    { scope: 'worker', timeout: TEST_TIMEOUT_MS },
  ],
  credentials: [
    async ({ stack }, use) => {
      const [serverUrl] = stack.apiUrls;
      const anonymousApi = createApiClient(createTransport({ serverUrl, adapter: undefined }));
      const tokens = await anonymousApi.post('/auth/login', {
        body: stack.admin,
        timeout: RECOVERY_TIMEOUT_MS,
      });
      const { api } = await openNodeSession({ ...tokens, serverUrl });
      await api.post('/organisation', { body: { name: 'North Works', timeZone: 'UTC' } });
      await use({ ...tokens, serverUrl });
    },
    { scope: 'worker', timeout: TEST_TIMEOUT_MS },
  ],
  session: ({ credentials }, use) => provideSession(credentials, use),
  secondSession: ({ credentials, stack }, use) =>
    provideSession({ ...credentials, serverUrl: stack.apiUrls[1] }, use),
  machineId: async ({ session }, use) => {
    const body = { code: randomUUID().slice(0, 8), name: 'Lathe', type: 'machine' } as const;
    await use((await session.api.post('/objects', { body })).id);
  },
});
