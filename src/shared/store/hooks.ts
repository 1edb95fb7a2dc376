import { useSelector } from 'react-redux';

import type { RowOf, TableName } from '../api/types';
import type { RootState } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();

/** The tables that the queue never changes. The others are read through their selectors. */
type UnqueuedTableName = Exclude<TableName, 'orders' | 'events' | 'resources'>;

export function useRecord<Name extends UnqueuedTableName>(
  tableName: Name,
  id: string | null | undefined,
): RowOf<Name> | undefined {
  return useAppSelector(state => (id ? state.replica.tables[tableName].get(id) : undefined));
}
