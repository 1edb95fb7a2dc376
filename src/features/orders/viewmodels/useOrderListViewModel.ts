import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { EMPTY_LIST, sortBy } from '../../../shared/domain/collections';
import { getClosingInstant, isUnfinished } from '../../../shared/domain/orders';
import { useGenerationOnFocus } from '../../../shared/hooks/useGenerationOnFocus';
import type { OrderTab } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectOrders, selectUnfinishedOrders } from '../../../shared/store/selectors/orders';
import { selectCanPlan, selectDueWindow } from '../../../shared/store/selectors/session';
import { type CalendarState, getSelectedPeriod, getVisiblePeriod } from '../domain/calendar';
import { countActiveFilters, EMPTY_FILTER, type WorkFilter } from '../domain/workFilter';
import { buildWorkList, type WorkList } from '../domain/workList';
import { type Forecast, useForecast } from './useForecast';
import { type OlderOrders, useOlderOrders } from './useOlderOrders';
import { type OrderSelection, useOrderSelection } from './useOrderSelection';

export interface OrderListViewModel {
  tab: OrderTab;
  changeTab: (tab: OrderTab) => void;
  query: string;
  setQuery: (query: string) => void;
  filter: WorkFilter;
  changeFilter: (changes: Partial<WorkFilter>) => void;
  /** True if `query` or `filter` narrows the list. */
  isFiltered: boolean;
  clearFilters: () => void;
  /** Null while the calendar is hidden. */
  calendar: CalendarState | null;
  setCalendar: (calendar: CalendarState) => void;
  toggleCalendar: () => void;
  list: WorkList;
  forecast: Forecast;
  olderOrders: OlderOrders;
  selection: OrderSelection;
  canPlan: boolean;
  canSelect: boolean;
}

const selectClosedOrders = createSelector([selectOrders], orders =>
  sortBy(
    [...orders.values()].filter(order => !isUnfinished(order)),
    order => -Date.parse(getClosingInstant(order) ?? order.createdAt),
  ),
);

export function useOrderListViewModel(initialTab: OrderTab = 'open'): OrderListViewModel {
  useGenerationOnFocus();
  const [tab, setTab] = useState(initialTab);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [calendar, setCalendar] = useState<CalendarState | null>(null);
  const selection = useOrderSelection();

  const canPlan = useAppSelector(selectCanPlan);
  const objects = useAppSelector(selectObjects);
  const dueWindow = useAppSelector(selectDueWindow);
  const unfinishedOrders = useAppSelector(selectUnfinishedOrders);
  const closedOrders = useAppSelector(state =>
    tab === 'done' ? selectClosedOrders(state) : EMPTY_LIST,
  );
  const visiblePeriod = calendar && getVisiblePeriod(calendar);
  const olderOrders = useOlderOrders({ tab, query, filter, period: visiblePeriod });
  const forecast = useForecast(tab === 'open' ? visiblePeriod : null);

  const source = useMemo(
    () => ({
      unfinishedOrders,
      closedOrders,
      forecastEntries: forecast.entries,
      objects,
      dueWindow,
    }),
    [unfinishedOrders, closedOrders, forecast.entries, objects, dueWindow],
  );
  const list = useMemo(() => {
    const period = calendar && getSelectedPeriod(calendar);
    return buildWorkList(source, { tab, query, filter, period });
  }, [source, tab, query, filter, calendar]);

  function changeTab(nextTab: OrderTab): void {
    setTab(nextTab);
    if (nextTab === 'done') {
      selection.endSelection();
    }
  }

  function clearFilters(): void {
    setQuery('');
    setFilter(EMPTY_FILTER);
  }

  function toggleCalendar(): void {
    setCalendar(
      calendar ? null : { unit: 'month', anchorDay: dueWindow.today, isDaySelected: false },
    );
  }

  return {
    tab,
    changeTab,
    query,
    setQuery,
    filter,
    changeFilter: changes => setFilter(previousFilter => ({ ...previousFilter, ...changes })),
    isFiltered: query.trim() !== '' || countActiveFilters(filter) > 0,
    clearFilters,
    calendar,
    setCalendar,
    toggleCalendar,
    list,
    forecast,
    olderOrders,
    selection,
    canPlan,
    canSelect: canPlan && tab !== 'done',
  };
}
