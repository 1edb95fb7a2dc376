import { act } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { buildResult, CATALOGUE, TEMPLATE } from './reportFixtures';

/** Opens Reports as a planner, with one template and one starter. */
export async function renderReports({ handlers = {}, records = {} } = {}) {
  const app = await renderApp({
    user: { role: 'planner' },
    records: { templates: [TEMPLATE], ...records },
    handlers: {
      'get /reports/catalogue': () => CATALOGUE,
      'post /reports/run': jest.fn(() => buildResult()),
      'post /reports/export': () => ({ mediaType: 'application/pdf', bytes: new ArrayBuffer(1) }),
      'post /templates': jest.fn(({ body }) => ({ ...body, version: 1 })),
      'patch /templates/{id}': jest.fn(({ body }) => ({ ...TEMPLATE, ...body, version: 2 })),
      'delete /templates/{id}': () => undefined,
      ...handlers,
    },
  });
  await pressControl('menuitem', 'Reports');

  async function disconnectNetwork() {
    await act(async () => app.adapters.connectivity.setConnected(false));
  }

  const getLastRequest = (endpoint = 'post /reports/run') =>
    app.handlers[endpoint].mock.lastCall[0];
  return { ...app, disconnectNetwork, getLastRequest };
}

export async function renderBuilder(buttonName: string | RegExp, options = {}) {
  const app = await renderReports(options);
  await pressButton(buttonName);
  return app;
}
