import { act, screen } from '@testing-library/react-native';

import {
  buildCode,
  buildObject,
  buildOrder,
  buildStep,
  USER_ID,
} from '../../../dev/fakeApi/records';
import { enqueueOperations } from '../../../src/shared/sync/queueActions';
import { answerOperations, buildApiError, dropRequest } from '../../support/fakeServer';
import { openTestSession } from '../../support/openTestSession';
import { buildEventCreation, buildOperation } from '../../support/operations';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

const MACHINE = buildObject();
const FEEDBACK_CODE = buildCode();
const STEP = buildStep({ text: 'Check oil level' });
const ORDER = buildOrder({ objectId: MACHINE.id, number: 31, stepResults: [STEP] });

const PART_CREATION = buildOperation('resource.create', 'resource-1', {
  parentType: 'work_order',
  parentId: ORDER.id,
  kind: 'part',
  partName: 'V-belt',
  quantity: '2',
  unit: 'pcs',
});
const STEP_CHANGE = buildOperation('order.step', ORDER.id, {
  stepId: STEP.id,
  outcome: 'not_ok',
  note: 'Too low',
});
const EVENT_WITH_TIME = [
  buildEventCreation('event-1', { objectId: MACHINE.id, faultCodeId: 'deleted-code' }),
  buildOperation('resource.create', 'resource-2', {
    parentType: 'event',
    parentId: 'event-1',
    kind: 'time',
    personId: USER_ID,
    minutes: 30,
  }),
];

function rejectOperations(error = {}) {
  return answerOperations({
    status: 'rejected',
    error: {
      code: 'permission_denied',
      message: 'Your role does not allow this.',
      fields: {},
      ...error,
    },
  });
}

/** Starts the app with `drafts` in its queue. Only the first sync reaches `handlePush`. */
async function renderWithQueue(drafts, handlePush) {
  const { session, adapters } = await openTestSession({
    objects: [MACHINE],
    orders: [ORDER],
    codes: [FEEDBACK_CODE],
  });
  await enqueueOperations(session, drafts);
  await session.close();
  const app = await renderApp({
    adapters: { storage: adapters.storage },
    handlers: { 'post /sync': handlePush },
  });
  app.handlers['post /sync'] = dropRequest;
  return app;
}

async function renderSyncScreen(drafts, handlePush) {
  const app = await renderWithQueue(drafts, handlePush);
  await pressButton(/^Sync:/);
  return app;
}

describe('status', () => {
  it('shows the time of the last sync', async () => {
    await renderSyncScreen([], dropRequest);

    expect(screen.getByText('Last synced 01:00')).toBeOnTheScreen();
  });

  it('counts the changes that are waiting offline', async () => {
    const { adapters } = await renderSyncScreen(EVENT_WITH_TIME, dropRequest);

    act(() => adapters.connectivity.setConnected(false));

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText('2 entries are safe on this phone.')).toBeOnTheScreen();
  });

  it('names the cause of a failing sync', async () => {
    await renderSyncScreen([PART_CREATION], () =>
      Promise.reject(buildApiError(503, 'unavailable', 'The server is busy.')),
    );

    expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
  });

  it('describes a waiting entry', async () => {
    await renderSyncScreen([STEP_CHANGE], dropRequest);

    expect(screen.getByText('Step on order #31')).toBeOnTheScreen();
    expect(screen.getByText('01:00 · Check oil level · Not OK · Too low')).toBeOnTheScreen();
  });

  it('sends the waiting entries on "Sync now"', async () => {
    const { handlers } = await renderSyncScreen([STEP_CHANGE], dropRequest);
    handlers['post /sync'] = answerOperations();

    await pressButton('Sync now');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('not saved', () => {
  it('is announced by a toast', async () => {
    await renderWithQueue([PART_CREATION], rejectOperations());

    expect(screen.getByText('An entry was not saved. Review it under Sync.')).toBeOnTheScreen();
  });

  it('is not announced again after a restart', async () => {
    const { restartApp } = await renderWithQueue([PART_CREATION], rejectOperations());

    await restartApp();

    expect(screen.queryByText('An entry was not saved. Review it under Sync.')).toBeNull();
  });

  it('shows the content and the reason', async () => {
    await renderSyncScreen([PART_CREATION], rejectOperations());

    expect(screen.getByText('Spare part on order #31')).toBeOnTheScreen();
    expect(screen.getByText('V-belt')).toBeOnTheScreen();
    expect(screen.getByText('Your role does not allow this.')).toBeOnTheScreen();
  });

  it('names the field that the server refused', async () => {
    await renderSyncScreen(
      EVENT_WITH_TIME,
      rejectOperations({ fields: { faultCodeId: ['It was deleted.'] } }),
    );

    expect(screen.getByText('Fault code: It was deleted.')).toBeOnTheScreen();
  });

  it('sends an edited resource again with the same record id', async () => {
    const { readQueuedOperations } = await renderSyncScreen([PART_CREATION], rejectOperations());
    await pressButton('Edit and send again');
    await fillField('Quantity', '3');

    await pressButton('Send again');

    expect(await readQueuedOperations()).toMatchObject([
      { recordId: 'resource-1', payload: { parentId: ORDER.id, quantity: '3' } },
    ]);
  });

  it('sends an edited step note again', async () => {
    const { readQueuedOperations } = await renderSyncScreen([STEP_CHANGE], rejectOperations());
    await pressButton('Edit and send again');
    await fillField('Note', 'Empty');

    await pressButton('Send again');

    expect(await readQueuedOperations()).toMatchObject([
      { payload: { outcome: 'not_ok', note: 'Empty' } },
    ]);
  });

  it('sends a completion again with another feedback code', async () => {
    const completion = buildOperation('order.complete', ORDER.id, {
      feedbackCodeId: 'deleted-code',
    });
    const { readQueuedOperations } = await renderSyncScreen([completion], rejectOperations());
    await pressButton('Edit and send again');
    await pressButton(/^Feedback code:/);
    await pressControl('radio', /Completed as planned/);

    await pressButton('Send again');

    expect(await readQueuedOperations()).toMatchObject([
      { type: 'order.complete', payload: { feedbackCodeId: FEEDBACK_CODE.id } },
    ]);
  });

  it('sends an edited event again with its dependents and without its deleted code', async () => {
    const { handlers } = await renderSyncScreen(EVENT_WITH_TIME, rejectOperations());
    const handlePush = (handlers['post /sync'] = answerOperations());
    await pressButton('Edit and send again');
    await fillField('Description', 'Replaced both belts');

    await pressButton('Send again');

    expect(handlePush.mock.calls[0][0].body.operations).toMatchObject([
      { recordId: 'event-1', payload: { description: 'Replaced both belts', faultCodeId: null } },
      { recordId: 'resource-2' },
    ]);
  });

  it('sends an entry without content again with one tap', async () => {
    await renderSyncScreen([buildOperation('order.start', ORDER.id)], rejectOperations());

    await pressButton('Send again');

    expect(screen.getByRole('heading', { name: 'Waiting to sync' })).toBeOnTheScreen();
  });

  it('discards an event together with its dependents', async () => {
    const { readQueuedOperations } = await renderSyncScreen(EVENT_WITH_TIME, rejectOperations());
    await pressButton('Discard');

    await pressButton('Discard for good');

    expect(await readQueuedOperations()).toEqual([]);
  });

  it('offers the entries of a done order as an event', async () => {
    await renderSyncScreen([STEP_CHANGE], rejectOperations({ code: 'order_done' }));

    await pressButton('Record as event');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Step on order #31 · Check oil level · Not OK · Too low',
    );
  });

  it('is replaced by the event that records it', async () => {
    await renderSyncScreen([STEP_CHANGE], rejectOperations({ code: 'order_done' }));
    await pressButton('Record as event');

    await pressButton('Save event');

    expect(screen.getByText('Other on Screw compressor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record as event' })).toBeNull();
  });
});

describe('conflict', () => {
  const handlePush = answerOperations({ conflict: true });

  it('is announced by a toast', async () => {
    await renderWithQueue([STEP_CHANGE], handlePush);

    expect(screen.getByText(/^Saved, but also changed on another device/)).toBeOnTheScreen();
  });

  it('has one notice for each order', async () => {
    await renderSyncScreen([buildOperation('order.start', ORDER.id), STEP_CHANGE], handlePush);

    expect(screen.getAllByText(/Both sets of changes are kept/)).toHaveLength(1);
  });

  it('is removed by "Got it"', async () => {
    const { readQueuedOperations } = await renderSyncScreen([STEP_CHANGE], handlePush);

    await pressButton('Got it');

    expect(await readQueuedOperations()).toEqual([]);
  });
});
