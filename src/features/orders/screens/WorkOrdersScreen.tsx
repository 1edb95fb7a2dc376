import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  FloatingButton,
  OfflineBanner,
  OlderRecordsStatus,
  RecordList,
  Screen,
  SearchField,
  Toolbar,
} from '../../../shared/components';
import { OrderCard } from '../../../shared/components/records/OrderCard';
import { ScanButton } from '../../../shared/components/records/ScanButton';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenOrder } from '../../../shared/navigation/useOpenOrder';
import { spacing } from '../../../shared/theme';
import { EmptyOrdersState } from '../components/EmptyOrdersState';
import { ForecastCard } from '../components/ForecastCard';
import { OrderListHeader } from '../components/OrderListHeader';
import { OrderTabsHeader } from '../components/OrderTabsHeader';
import { SelectionBar } from '../components/SelectionBar';
import { isForecastEntry } from '../domain/workItems';
import { useOrderListViewModel } from '../viewmodels/useOrderListViewModel';

export function WorkOrdersScreen({ navigation, route }: ScreenProps<'WorkOrders'>): ReactElement {
  const viewModel = useOrderListViewModel(route.params?.tab);
  const { tab, query, setQuery, calendar, list, canPlan, canSelect } = viewModel;
  const { selectedIds, toggleOrder } = viewModel.selection;
  const openOrder = useOpenOrder();
  return (
    <Screen>
      <OrderTabsHeader viewModel={viewModel} />
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        <SearchField
          label={t('orders.list.search')}
          value={query}
          onChange={setQuery}
          accessory={<ScanButton />}
        />
      </Toolbar>
      <RecordList
        // A new key resets the scroll position, which brings the calendar into view.
        key={`${tab}/${calendar !== null}`}
        itemShape="card"
        data={list.items}
        getItemType={item => (isForecastEntry(item) ? 'forecast' : 'order')}
        renderItem={({ item }) =>
          isForecastEntry(item) ? (
            <ForecastCard entry={item} />
          ) : (
            <OrderCard
              order={item}
              isSelected={selectedIds?.has(item.id)}
              onPress={selectedIds ? toggleOrder : openOrder}
              onLongPress={canSelect ? toggleOrder : undefined}
            />
          )
        }
        ListHeaderComponent={<OrderListHeader viewModel={viewModel} />}
        ListFooterComponent={<OlderRecordsStatus subject="orders" {...viewModel.olderOrders} />}
        ListFooterComponentStyle={styles.footer}
        emptyState={<EmptyOrdersState viewModel={viewModel} />}
      />
      {selectedIds && <SelectionBar viewModel={viewModel} />}
      {canPlan && !selectedIds && (
        <FloatingButton
          label={t('orders.form.title')}
          onPress={() => navigation.navigate('OrderForm', {})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
