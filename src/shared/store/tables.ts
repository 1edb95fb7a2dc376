import type { ChangedRecords, ChangePage, RowOf, TableName } from '../api/types';

export type Tables = { readonly [Name in TableName]: ReadonlyMap<string, RowOf<Name>> };

export const EMPTY_TABLES: Tables = {
  users: new Map(),
  objects: new Map(),
  changes: new Map(),
  codes: new Map(),
  plans: new Map(),
  orders: new Map(),
  events: new Map(),
  resources: new Map(),
  attachments: new Map(),
  recipients: new Map(),
  printers: new Map(),
  selections: new Map(),
  templates: new Map(),
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

export interface RecordChanges {
  records?: Partial<ChangedRecords>;
  tombstones?: ChangePage['tombstones'];
}

/** Returns `tables` with `changes`. A row never goes back a version, and an unchanged table keeps its identity. */
export function applyRecordChanges(
  tables: Tables,
  { records = {}, tombstones = [] }: RecordChanges,
): Tables {
  let nextTables = tables;
  for (const name of TABLE_NAMES) {
    const rows: RowOf<TableName>[] = records[name] ?? [];
    const newerRows = rows.filter(row => row.version > (tables[name].get(row.id)?.version ?? -1));
    const deletions = tombstones.filter(({ table }) => table === name);
    if (newerRows.length > 0 || deletions.length > 0) {
      const table = new Map<string, RowOf<TableName>>(tables[name]);
      newerRows.forEach(row => table.set(row.id, row));
      deletions.forEach(({ id }) => table.delete(id));
      nextTables = { ...nextTables, [name]: table };
    }
  }
  return nextTables;
}

/** Returns `id`, or null if `table` has no such row. */
export function keepExistingId(
  table: Tables[TableName],
  id: string | null | undefined,
): string | null {
  return id && table.has(id) ? id : null;
}
