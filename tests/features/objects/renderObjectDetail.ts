import { pressButton, pressControl, renderApp } from '../../support/renderApp';

export const PDF = { mediaType: 'application/pdf', bytes: new ArrayBuffer(4) };

/** Builds the server's history entry of the one record in `values.order`, `event` or `change`. */
export function buildServerEntry(values) {
  const type = ['order', 'event', 'change'].find(name => name in values);
  const blankEntry = { order: null, event: null, change: null, resources: [], attachmentCount: 0 };
  return { ...blankEntry, id: values[type].id, type, at: '2026-01-01T00:00:00Z', ...values };
}

/** Opens the root object `object` from the explorer. The server has no older history by default. */
export async function renderObjectDetail(
  object,
  { role = 'planner', records = {}, handlers = {} } = {},
) {
  const app = await renderApp({
    user: { role },
    records: { ...records, objects: [object, ...(records.objects ?? [])] },
    handlers: {
      'get /objects/{id}/history': () => ({ results: [], nextCursor: null }),
      'get /objects/{id}/measurements': () => ({ results: [] }),
      ...handlers,
    },
  });
  await pressControl('menuitem', 'Objects');
  await pressButton(new RegExp(object.code));
  return app;
}

export async function chooseAction(label: string | RegExp) {
  await pressButton('More actions');
  await pressButton(label);
}

/** A handler that answers with the next version of `object`, changed by the body and `values`. */
export function answerWithObject(object, values = {}) {
  return jest.fn(({ body }) => ({ ...object, version: object.version + 1, ...body, ...values }));
}
