import type { WorkOrder } from '../../../shared/api/types';
import { groupBy, sortBy } from '../../../shared/domain/collections';
import type { ObjectsById } from '../../../shared/domain/objects';
import { type DueWindow, getDueState } from '../../../shared/domain/orders';
import type { OrderTab } from '../../../shared/navigation/routes';
import { isInPeriod, type Period } from './calendar';
import { filterByAssignee, filterWorkItems, getAssigneeKey, type WorkFilter } from './workFilter';
import { type ForecastEntry, getCalendarDay, isOrder, type WorkItem } from './workItems';

interface WorkListSource {
  /** Sorted by due date. */
  unfinishedOrders: readonly WorkOrder[];
  /** Sorted by closing time, latest first. */
  closedOrders: readonly WorkOrder[];
  forecastEntries: readonly ForecastEntry[];
  objects: ObjectsById;
  dueWindow: DueWindow;
}

export interface WorkListCriteria {
  tab: OrderTab;
  query: string;
  filter: WorkFilter;
  period: Period | null;
}

type WorkItemGroups = ReadonlyMap<string, readonly WorkItem[]>;

export interface WorkList {
  items: readonly WorkItem[];
  /** The `items` that are existing orders. */
  orders: readonly WorkOrder[];
  /** The number of matching orders on each tab of unfinished orders. */
  tabCounts: Record<Exclude<OrderTab, 'done'>, number>;
  /** The items that match every criterion except the period. */
  itemsByDay: WorkItemGroups;
  /** The items that match every criterion except the assignee. */
  itemsByAssignee: WorkItemGroups;
}

function filterByPeriod(items: readonly WorkItem[], period: Period | null): readonly WorkItem[] {
  return period === null ? items : items.filter(item => isInPeriod(getCalendarDay(item), period));
}

function mergeByDueDate(
  sortedOrders: readonly WorkItem[],
  forecastEntries: readonly WorkItem[],
): readonly WorkItem[] {
  return forecastEntries.length === 0
    ? sortedOrders
    : sortBy(sortedOrders.concat(forecastEntries), item => item.dueDate);
}

export function buildWorkList(
  { unfinishedOrders, closedOrders, forecastEntries, objects, dueWindow }: WorkListSource,
  { tab, query, filter, period }: WorkListCriteria,
): WorkList {
  const findMatches = (items: readonly WorkItem[]): readonly WorkItem[] =>
    filterWorkItems(items, filter, query, objects);
  const filterByPeriodAndAssignee = (items: readonly WorkItem[]): readonly WorkItem[] =>
    filterByAssignee(filterByPeriod(items, period), filter.assigneeKey);
  const filterByDueState = (items: readonly WorkItem[], state: 'due' | 'overdue'): WorkItem[] =>
    items.filter(item => getDueState(item.dueDate, dueWindow) === state);

  const unfinishedMatches = findMatches(unfinishedOrders);

  function findTabMatches(): readonly WorkItem[] {
    switch (tab) {
      case 'open':
        return mergeByDueDate(unfinishedMatches, findMatches(forecastEntries));
      case 'done':
        return findMatches(closedOrders);
      default:
        return filterByDueState(unfinishedMatches, tab);
    }
  }

  const tabMatches = findTabMatches();
  const items = filterByPeriodAndAssignee(tabMatches);
  const countedOrders = filterByPeriodAndAssignee(unfinishedMatches);
  return {
    items,
    orders: items.filter(isOrder),
    tabCounts: {
      open: countedOrders.length,
      due: filterByDueState(countedOrders, 'due').length,
      overdue: filterByDueState(countedOrders, 'overdue').length,
    },
    itemsByDay: groupBy(
      period === null ? [] : filterByAssignee(tabMatches, filter.assigneeKey),
      getCalendarDay,
    ),
    itemsByAssignee: groupBy(filterByPeriod(tabMatches, period), getAssigneeKey),
  };
}
