/** Changes to a report definition. Each keeps `sort` and `chartColumn` valid for the server. */
import type { Definition, FilterValue, ReportColumn, ReportGrouping, ReportSource } from './types';

export function findByKey<Entry extends { key: string }>(
  entries: readonly Entry[],
  key: string | null | undefined,
): Entry | undefined {
  return entries.find(entry => entry.key === key);
}

export function createDefinition(source: ReportSource): Definition {
  return {
    source: source.key,
    columns: source.defaultColumns,
    filter: {},
    groupBy: null,
    sort: null,
    dateRange: null,
    chart: 'none',
    chartColumn: null,
  };
}

/** Copies the definition out of a template or starter, without its name and record fields. */
export function extractDefinition(report: Definition): Definition {
  const { source, columns, filter, groupBy, sort, dateRange, chart, chartColumn } = report;
  return { source, columns, filter, groupBy, sort, dateRange, chart, chartColumn };
}

export function isRunnable({ columns, groupBy }: Definition): boolean {
  return columns.length > 0 || groupBy !== null;
}

/** Returns whether both select and group the same records, so that one name describes both. */
export function hasSameSubject(first: Definition, second: Definition): boolean {
  const serializeSubject = ({ source, filter, groupBy }: Definition): string =>
    JSON.stringify([source, filter, groupBy]);
  return serializeSubject(first) === serializeSubject(second);
}

/** Ignores `sort`, which changes whenever the user taps a table header. */
export function hasSameSetup(first: Definition, second: Definition): boolean {
  return JSON.stringify({ ...first, sort: null }) === JSON.stringify({ ...second, sort: null });
}

/** A grouped report can show only the columns that have an aggregate, under its label. */
export function listAvailableColumns(
  source: ReportSource,
  { groupBy }: Definition,
): ReportColumn[] {
  if (groupBy === null) {
    return source.columns;
  }
  return source.columns
    .filter(column => column.aggregate !== null && column.key !== groupBy)
    .map(column => ({ ...column, ...column.aggregate }));
}

/** Returns the chosen columns that the report shows, in display order. */
export function listVisibleColumns(source: ReportSource, definition: Definition): ReportColumn[] {
  const availableColumns = listAvailableColumns(source, definition);
  return definition.columns.flatMap(key => findByKey(availableColumns, key) ?? []);
}

/** Replaces the visible columns. Those that the grouping hides return when it is removed. */
export function changeColumns(
  source: ReportSource,
  definition: Definition,
  visibleKeys: string[],
): Definition {
  const { groupBy, sort, chartColumn } = definition;
  const availableColumns = listAvailableColumns(source, definition);
  const hiddenKeys = definition.columns.filter(key => !findByKey(availableColumns, key));
  const columns = [...hiddenKeys, ...visibleKeys];
  const removedKeys = definition.columns.filter(key => !columns.includes(key));
  // A grouped report can be sorted by a unit column, which disappears together with its quantity.
  const isSortStale = removedKeys.some(key => groupBy !== null || key === sort?.column);
  return {
    ...definition,
    columns,
    sort: isSortStale ? null : sort,
    chartColumn: columns.find(key => key === chartColumn) ?? null,
  };
}

export function changeGrouping(
  definition: Definition,
  grouping: ReportGrouping | undefined,
): Definition {
  const groupBy = grouping?.key ?? null;
  if (groupBy === definition.groupBy) {
    return definition;
  }
  const chart = grouping?.isPeriod && definition.chart === 'line' ? 'line' : 'bar';
  return {
    ...definition,
    groupBy,
    sort: null,
    chart: grouping ? chart : 'none',
    chartColumn: null,
  };
}

/** Adds `chartColumn` to the columns if they lack it. Null charts the record count. */
export function changeChartColumn(definition: Definition, chartColumn: string | null): Definition {
  const { columns } = definition;
  const isMissing = chartColumn !== null && !columns.includes(chartColumn);
  return { ...definition, columns: isMissing ? [...columns, chartColumn] : columns, chartColumn };
}

/** Null, an empty text and an empty list remove the filter `key`. */
export function changeFilter(
  definition: Definition,
  key: string,
  value: FilterValue | null,
): Definition {
  const filter = { ...definition.filter };
  if (typeof value === 'boolean' || value?.length) {
    filter[key] = value;
  } else {
    delete filter[key];
  }
  return { ...definition, filter };
}

/** Sorts ascending by `column`, or descending if it already sorts ascending. */
export function toggleSort(definition: Definition, column: string): Definition {
  const isAscending = definition.sort?.column === column && definition.sort.direction === 'asc';
  return { ...definition, sort: { column, direction: isAscending ? 'desc' : 'asc' } };
}
