/** Shows the result of an online write at once, and pulls whatever else that write changed. */
import type { RowOf, TableName } from '../api/types';
import type { Session } from '../session/Session';
import { recordsChanged } from '../store/replica';

export function applySavedRecord<Name extends TableName>(
  session: Session,
  table: Name,
  record: RowOf<Name>,
): RowOf<Name> {
  session.store.dispatch(recordsChanged({ records: { [table]: [record] } }));
  session.requestSync();
  return record;
}

export function applyDeletedRecord(session: Session, table: TableName, id: string): void {
  session.store.dispatch(recordsChanged({ tombstones: [{ table, id }] }));
  session.requestSync();
}
