import { expect, test as base } from '@playwright/test';

import { createOrganisation, type TestOrganisation } from './api';
import { Phone } from './Phone';

interface Fixtures {
  /** Shows Sign-in. */
  phone: Phone;
  secondPhone: Phone;
  /** Holds only its users. */
  organisation: TestOrganisation;
  /** Holds a copy of the demo plant. */
  demoPlant: TestOrganisation;
}

async function runPhone(page, use) {
  const phone = new Phone(page);
  await phone.startApp();
  await use(phone);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(phone.uncaughtErrors).toEqual([]);
}

/* eslint no-empty-pattern: off -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<Fixtures>({
  phone: ({ page }, use) => runPhone(page, use),
  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await runPhone(await context.newPage(), use);
    await context.close();
  },
  organisation: async ({}, use) => use(await createOrganisation({ demo: false })),
  demoPlant: async ({}, use) => use(await createOrganisation({ demo: true })),
});

export { expect };
