import {
  buildChangePage,
  buildObject,
  buildOrder,
  buildResource,
} from '../../../dev/fakeApi/records';
import { applySavedRecord } from '../../../src/shared/sync/recordActions';
import { dropRequest } from '../../support/fakeServer';
import { openTestSession } from '../../support/openTestSession';

const pump = buildObject({ name: 'Pump' });
const boiler = buildObject({ name: 'Boiler' });

function getObjectNames(session) {
  return [...session.store.getState().replica.tables.objects.values()]
    .map(object => object.name)
    .sort();
}

it('restores pulled records after a restart', async () => {
  const { reopenSession } = await openTestSession({ objects: [pump, boiler] });

  expect(getObjectNames(await reopenSession())).toEqual(['Boiler', 'Pump']);
});

it('removes a deleted record from storage', async () => {
  const { session, handlers, reopenSession } = await openTestSession({ objects: [pump, boiler] });
  handlers['get /sync/changes'] = () =>
    buildChangePage({}, { tombstones: [{ table: 'objects', id: pump.id }] });

  await session.syncNow();

  expect(getObjectNames(await reopenSession())).toEqual(['Boiler']);
});

it('replaces the stored replica when the server resets it', async () => {
  const { session, handlers, reopenSession } = await openTestSession({ objects: [pump] });
  handlers['get /sync/changes'] = () => buildChangePage({ objects: [boiler] }, { reset: true });

  await session.syncNow();

  expect(getObjectNames(await reopenSession())).toEqual(['Boiler']);
});

it('resumes an interrupted pull from the last stored page', async () => {
  const { session, handlers, reopenSession } = await openTestSession();
  const handlePull = (handlers['get /sync/changes'] = jest.fn(dropRequest));
  handlePull.mockReturnValueOnce(
    buildChangePage({ objects: [pump] }, { reset: true, hasMore: true, cursor: 'page-2' }),
  );
  await session.syncNow();
  await session.close();
  handlePull.mockClear();

  await (await reopenSession()).syncNow();

  expect(handlePull.mock.calls[0][0].query).toEqual({ cursor: 'page-2' });
});

it('keeps the cursor when a page cannot be stored', async () => {
  const { session, handlers, adapters } = await openTestSession();
  handlers['get /sync/changes'] = () => buildChangePage({ objects: [pump] }, { cursor: 'newer' });
  adapters.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

  await session.syncNow();

  expect(session.store.getState().replica.cursor).toBe('latest');
});

it('ignores a pulled row that is older than a saved one', async () => {
  const { session, handlers } = await openTestSession();
  handlers['get /sync/changes'] = () => buildChangePage({ objects: [pump] });
  applySavedRecord(session, 'objects', { ...pump, version: 2, name: 'Feed pump' });

  await session.syncNow();

  expect(getObjectNames(session)).toEqual(['Feed pump']);
});

it('drops an order with its resources 90 days after it was closed', async () => {
  const receivedAt = '2026-11-30T09:00:00Z';
  const oldOrder = buildOrder({ status: 'done', receivedAt });
  const recentOrder = buildOrder({ status: 'done', receivedAt: '2026-12-02T09:00:00Z' });
  const { reopenSession } = await openTestSession({
    orders: [oldOrder, recentOrder],
    resources: [buildResource({ parentId: oldOrder.id, receivedAt })],
  });

  const { orders, resources } = (await reopenSession()).store.getState().replica.tables;

  expect([...orders.keys(), ...resources.keys()]).toEqual([recentOrder.id]);
});
