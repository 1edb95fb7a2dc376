import { t } from '../../../shared/i18n';
import type { Tables } from '../../../shared/store/tables';
import { changeFilter } from './definition';
import { findChoiceLabel, formatBoolean } from './formatReport';
import type { Definition, FilterValue, ReportFilter, ReportSource } from './types';

function findItemLabel(filter: ReportFilter, item: string, tables: Tables): string | undefined {
  switch (filter.input) {
    case 'choices':
      return findChoiceLabel(filter.choices, item);
    case 'location':
    case 'objects':
      return tables.objects.get(item)?.name;
    case 'users':
      return tables.users.get(item)?.displayName;
    case 'codes':
      return tables.codes.get(item)?.text;
    default:
      return item;
  }
}

export function formatFilterValue(
  filter: ReportFilter,
  value: FilterValue,
  tables: Tables,
): string {
  if (typeof value === 'boolean') {
    return formatBoolean(value);
  }
  return [value]
    .flat()
    .map(item => findItemLabel(filter, item, tables) ?? t('reports.filters.deletedRecord'))
    .join(', ');
}

/** Drops the ids that `tables` lacks from all filters. Returns `definition` itself if it has none. */
export function removeDeletedRecords(
  source: ReportSource,
  definition: Definition,
  tables: Tables,
): Definition {
  let nextDefinition = definition;
  for (const filter of source.filters) {
    const value = definition.filter[filter.key];
    const isKnown = (item: string): boolean => findItemLabel(filter, item, tables) !== undefined;
    if (typeof value === 'string' && !isKnown(value)) {
      nextDefinition = changeFilter(nextDefinition, filter.key, null);
    } else if (Array.isArray(value) && !value.every(isKnown)) {
      nextDefinition = changeFilter(nextDefinition, filter.key, value.filter(isKnown));
    }
  }
  return nextDefinition;
}
