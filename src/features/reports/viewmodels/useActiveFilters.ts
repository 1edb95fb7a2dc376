import { useAppSelector } from '../../../shared/store/hooks';
import { formatFilterValue } from '../domain/filterValues';
import type { ReportFilter } from '../domain/types';
import type { DefinitionEditor } from './useDefinitionEditor';

/** Returns the filters that have a value, in the order of the catalogue. */
export function useActiveFilters({
  source,
  definition,
}: DefinitionEditor): { filter: ReportFilter; valueText: string }[] {
  const tables = useAppSelector(state => state.replica.tables);
  return source.filters.flatMap(filter => {
    const value = definition.filter[filter.key];
    return value === undefined
      ? []
      : { filter, valueText: formatFilterValue(filter, value, tables) };
  });
}
