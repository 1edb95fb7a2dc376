/** Stores each table in 64 shards by id, because Android reads at most about 2 MB for one key. */
import type { ChangePage, RowOf, TableName } from '../../api/types';
import { EMPTY_REPLICA, type ReplicaState } from '../replica';
import { TABLE_NAMES } from '../tables';
import type { JsonStorage } from './JsonStorage';

export const REPLICA_PREFIX = 'replica/';

const METADATA_KEY = `${REPLICA_PREFIX}metadata`;
const SHARD_COUNT = 64;
const ALL_SHARD_INDEXES = [...Array(SHARD_COUNT).keys()];
export const HISTORY_WINDOW_MS = 90 * 24 * 60 * 60 * 1000;

type Metadata = Omit<ReplicaState, 'tables'>;
type Row = RowOf<TableName>;
type MutableTables = { [Name in TableName]: Map<string, RowOf<Name>> };

function getShardIndex(id: string): number {
  return parseInt(id.slice(-2), 16) % SHARD_COUNT;
}

/** Writes the shards that `page` changed together with the cursor, in one atomic write. */
export async function saveReplicaPage(
  storage: JsonStorage,
  replica: ReplicaState,
  page: ChangePage,
): Promise<void> {
  if (page.reset) {
    await storage.removePrefix(REPLICA_PREFIX);
  }
  const { tables, ...metadata } = replica;
  const values: Record<string, unknown> = { [METADATA_KEY]: metadata };
  for (const name of TABLE_NAMES) {
    const changedRows = [
      ...page.records[name],
      ...page.tombstones.filter(({ table }) => table === name),
    ];
    for (const [shardIndex, rows] of collectShards(tables[name], changedRows)) {
      values[`${REPLICA_PREFIX}${name}/${shardIndex}`] = rows;
    }
  }
  await storage.saveValues(values);
}

/** Returns all rows of each shard that one of `changedRows` belongs to. */
function collectShards(
  table: ReadonlyMap<string, Row>,
  changedRows: { id: string }[],
): Map<number, Row[]> {
  const shards = new Map<number, Row[]>(changedRows.map(({ id }) => [getShardIndex(id), []]));
  if (shards.size > 0) {
    table.forEach(row => shards.get(getShardIndex(row.id))?.push(row));
  }
  return shards;
}

export async function loadReplica(storage: JsonStorage): Promise<ReplicaState> {
  const values = await storage.loadValues<unknown>(REPLICA_PREFIX);
  const metadata = values.get('metadata') as Metadata | undefined;
  if (!metadata) {
    return EMPTY_REPLICA;
  }
  const tableEntries = TABLE_NAMES.map(name => {
    const table = new Map<string, Row>();
    for (const shardIndex of ALL_SHARD_INDEXES) {
      const rows = values.get(`${name}/${shardIndex}`) as Row[] | undefined;
      rows?.forEach(row => table.set(row.id, row));
    }
    return [name, table];
  });
  const tables = Object.fromEntries(tableEntries) as MutableTables;
  if (metadata.lastSyncedAt) {
    removeOldHistory(
      tables,
      new Date(Date.parse(metadata.lastSyncedAt) - HISTORY_WINDOW_MS).toISOString(),
    );
  }
  return { ...metadata, tables };
}

/** Keeps the replica from growing. Older history is read from the server. */
function removeOldHistory(tables: MutableTables, windowStart: string): void {
  const { objects, orders, events, changes, resources, attachments } = tables;
  const isOrphan = ({ parentId }: { parentId: string }): boolean =>
    !orders.has(parentId) && !events.has(parentId) && !objects.has(parentId);
  removeRows(orders, order => order.receivedAt !== null && order.receivedAt < windowStart);
  removeRows(events, event => event.receivedAt < windowStart);
  removeRows(changes, change => change.changedAt < windowStart);
  // A recent row without a parent stays, because a pull can deliver it before its parent.
  removeRows(resources, resource => resource.receivedAt < windowStart && isOrphan(resource));
  removeRows(attachments, attachment => attachment.createdAt < windowStart && isOrphan(attachment));
}

function removeRows<Item>(table: Map<string, Item>, isExpired: (row: Item) => boolean): void {
  table.forEach((row, id) => isExpired(row) && table.delete(id));
}
