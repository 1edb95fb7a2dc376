import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { WorkItemCounts } from '../domain/workItems';

/** "2 orders" or "2 orders · 3 forecast" */
export function formatWorkItemCounts({ orderCount, forecastCount }: WorkItemCounts): string {
  return joinDetails(
    t('orders.list.orderCount', { count: orderCount }),
    forecastCount > 0 && t('orders.calendar.forecastCount', { count: forecastCount }),
  );
}
