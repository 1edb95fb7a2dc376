import { type ReactElement, useState } from 'react';

import { GradientHeader, IconButton, SegmentedControl } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { OrderTab } from '../../../shared/navigation/routes';
import { useRecord } from '../../../shared/store/hooks';
import { countActiveFilters } from '../domain/workFilter';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';
import { OrderFilterSheet } from './OrderFilterSheet';

const TABS: OrderTab[] = ['open', 'due', 'overdue', 'done'];

/** "All sites · by due date" or "Hall A · Alex Reed · Inspection" */
function useSubtitle({ tab, filter }: OrderListViewModel): string {
  const location = useRecord('objects', filter.locationId);
  const assignee = useRecord('users', filter.assigneeKey);
  const filterSummary = joinDetails(
    filter.assigneeKey && (assignee?.displayName ?? t('records.unassigned')),
    filter.kind && t(`records.workKinds.${filter.kind}`),
  );
  const sortOrder = t(tab === 'done' ? 'orders.list.latestFirst' : 'orders.list.byDueDate');
  return joinDetails(location?.name ?? t('orders.filter.allSites'), filterSummary || sortOrder);
}

export function OrderTabsHeader({ viewModel }: { viewModel: OrderListViewModel }): ReactElement {
  const { tab, changeTab, filter, calendar, toggleCalendar, list } = viewModel;
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterCount = countActiveFilters(filter);
  const tabOptions = TABS.map(value => ({
    value,
    label: t(`orders.list.tabs.${value}`),
    count: value === 'done' ? undefined : list.tabCounts[value],
  }));
  return (
    <GradientHeader
      title={t('orders.list.title')}
      subtitle={useSubtitle(viewModel)}
      actions={
        <>
          <IconButton
            variant="header"
            icon={calendar ? 'format-list-bulleted' : 'calendar-month-outline'}
            label={t(calendar ? 'orders.calendar.hide' : 'orders.calendar.show')}
            onPress={toggleCalendar}
          />
          <IconButton
            variant="header"
            icon="filter-variant"
            label={t('orders.filter.open', { count: filterCount })}
            badgeTone={filterCount > 0 ? 'warning' : undefined}
            onPress={() => setIsFilterOpen(true)}
          />
        </>
      }
    >
      <SegmentedControl variant="header" options={tabOptions} value={tab} onChange={changeTab} />
      {isFilterOpen && (
        <OrderFilterSheet viewModel={viewModel} onClose={() => setIsFilterOpen(false)} />
      )}
    </GradientHeader>
  );
}
