import type { ReactElement } from 'react';

import { EmptyState, type IconName, NoResultsState } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { type OrderTab, useAppNavigation } from '../../../shared/navigation/routes';
import type { Tone } from '../../../shared/theme';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';

const TAB_APPEARANCES: Record<OrderTab, { icon: IconName; tone: Tone }> = {
  open: { icon: 'clipboard-text-outline', tone: 'info' },
  due: { icon: 'calendar-check-outline', tone: 'success' },
  overdue: { icon: 'check-all', tone: 'success' },
  done: { icon: 'clipboard-check-outline', tone: 'info' },
};

interface Props {
  viewModel: OrderListViewModel;
}

export function EmptyOrdersState({ viewModel }: Props): ReactElement | null {
  const { tab, calendar, filter, olderOrders, forecast } = viewModel;
  const navigation = useAppNavigation();
  if (olderOrders.query.status === 'loading' || forecast.request.status === 'loading') {
    return null;
  }
  if (filter.isToPrint) {
    return (
      <EmptyState
        icon="printer-check"
        tone="success"
        title={t('orders.list.empty.toPrint.title')}
        message={t('orders.list.empty.toPrint.message')}
        secondaryAction={{ label: t('common.noResults.clear'), onPress: viewModel.clearFilters }}
      />
    );
  }
  if (viewModel.isFiltered) {
    return <NoResultsState onClear={viewModel.clearFilters} />;
  }
  if (calendar) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        tone="neutral"
        title={t('orders.list.empty.period.title')}
        message={t('orders.list.empty.period.message')}
        secondaryAction={{
          label: t('orders.list.empty.period.action'),
          onPress: viewModel.toggleCalendar,
        }}
      />
    );
  }
  const plansAction = {
    label: t('orders.list.empty.open.action'),
    onPress: () => navigation.navigate('Plans'),
  };
  return (
    <EmptyState
      {...TAB_APPEARANCES[tab]}
      title={t(`orders.list.empty.${tab}.title`)}
      message={t(`orders.list.empty.${tab}.message`)}
      secondaryAction={tab === 'open' ? plansAction : undefined}
    />
  );
}
