import { screen } from '@testing-library/react-native';

import {
  buildCode,
  buildEvent,
  buildObject,
  buildOrder,
  buildResource,
} from '../../../dev/fakeApi/records';
import { dropRequest } from '../../support/fakeServer';
import { fillField, pressButton, renderApp } from '../../support/renderApp';

const MACHINE = buildObject();
const CAUSE_CODE = buildCode({ list: 'cause', code: 'C03', text: 'Wear' });
const FOLLOW_UP = buildOrder({ objectId: MACHINE.id, number: 12, title: 'Replace the valve' });
const EVENT = buildEvent({
  objectId: MACHINE.id,
  followUpOrderId: FOLLOW_UP.id,
  causeCodeId: CAUSE_CODE.id,
  description: 'Outlet pressure too high',
});
const OLD_EVENT = { ...EVENT, receivedAt: '2025-05-01T08:00:00Z' };

async function renderEvent(event, handlers = {}) {
  const records = { objects: [MACHINE], codes: [CAUSE_CODE], orders: [FOLLOW_UP], events: [event] };
  const app = await renderApp({ records, handlers });
  await pressButton(/Replace the valve/);
  await pressButton(/Outlet pressure too high/);
  return app;
}

it('shows the chosen codes', async () => {
  await renderEvent(EVENT);

  expect(screen.getByText('Wear')).toBeOnTheScreen();
});

it('opens the follow-up order', async () => {
  await renderEvent(EVENT);

  await pressButton(/Follow-up · #12/);

  expect(screen.getByRole('heading', { name: 'Order #12' })).toBeOnTheScreen();
});

describe('voiding', () => {
  it('needs a reason', async () => {
    await renderEvent(EVENT);
    await pressButton('Void event');

    await pressButton('Void');

    expect(screen.getByRole('alert', { name: 'Fill this in.' })).toBeOnTheScreen();
  });

  it('shows who voided the event and why', async () => {
    await renderEvent(EVENT);
    await pressButton('Void event');
    await fillField('Reason', 'Wrong machine');

    await pressButton('Void');

    expect(screen.getByText('Voided by Alex Reed on 1 Mar 2027: Wrong machine')).toBeOnTheScreen();
  });

  it('makes the event read-only', async () => {
    await renderEvent(EVENT);
    await pressButton('Void event');
    await fillField('Reason', 'Wrong machine');

    await pressButton('Void');

    expect(screen.queryAllByRole('button', { name: /^(Add|Void) / })).toEqual([]);
  });
});

describe('an event older than the replica', () => {
  it('gets its resources from the server', async () => {
    const part = buildResource({
      parentType: 'event',
      parentId: EVENT.id,
      kind: 'part',
      partName: 'Valve seat',
      quantity: '1',
    });

    await renderEvent(OLD_EVENT, {
      'get /events/{id}': () => OLD_EVENT,
      'get /resources': () => ({ count: 1, results: [part] }),
      'get /attachments': () => ({ count: 0, results: [] }),
    });

    expect(screen.getByText('Valve seat')).toBeOnTheScreen();
  });

  it('offers a retry when loading fails', async () => {
    await renderEvent(OLD_EVENT, { 'get /events/{id}': dropRequest });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
