import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { buildPortEnvironment, testPorts } from './dev/ports';
import { API_URL, CLOCK_START, MAILBOX_URL, PREVIEW_URL } from './e2e/support/environment';

const PYTHON = 'server/.venv/bin/python -m';

function findChromium() {
  const lookup = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(lookup, { encoding: 'utf8' }).trim();
}

/** The tests recreate their own database beside the development one. */
function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///wrenchline');
  url.pathname += '_e2e';
  return url.href;
}

const serverOptions = {
  env: { ...buildPortEnvironment(testPorts), DATABASE_URL: getDatabaseUrl(), CLOCK_START },
  timeout: 300_000,
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: `${PYTHON} dev.server.prepare --reset && ${PYTHON} dev.server.api`,
      url: `${API_URL}/health`,
    },
    { ...serverOptions, command: `${PYTHON} dev.server.worker` },
    { ...serverOptions, command: `${PYTHON} dev.server.mailbox`, url: MAILBOX_URL },
    {
      ...serverOptions,
      command: `npx vite build dev/preview --logLevel error && npx vite preview dev/preview --port ${testPorts.preview}`,
      url: PREVIEW_URL,
    },
  ],
});
