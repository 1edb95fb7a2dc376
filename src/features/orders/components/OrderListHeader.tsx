import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Chip, Column, Row, TextButton, Typography } from '../../../shared/components';
import { usePrintOrders } from '../../../shared/hooks/usePrintOrders';
import { t } from '../../../shared/i18n';
import { formatWeekday } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsOnline, selectToday } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';
import { countWorkItems } from '../domain/workItems';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';
import { AssigneeChips } from './AssigneeChips';
import { formatWorkItemCounts } from './formatWorkItemCounts';
import { OrderCalendar } from './OrderCalendar';

interface Props {
  viewModel: OrderListViewModel;
}

function SummaryRow({ viewModel }: Props): ReactElement {
  const { list, calendar, filter, changeFilter, selection, canSelect } = viewModel;
  const today = useAppSelector(selectToday);
  const countText = viewModel.olderOrders.isComplete
    ? formatWorkItemCounts(countWorkItems(list.items))
    : t('orders.list.loadedCount', { count: list.orders.length });
  const printCount = list.orders.filter(order => order.toPrint).length;
  return (
    <Row gap="md">
      <Column fill>
        <Typography variant="label" color="textSecondary">
          {joinDetails(
            calendar?.isDaySelected && formatWeekday(calendar.anchorDay, today),
            countText,
          )}
        </Typography>
      </Column>
      {printCount > 0 && (
        <Chip
          role="checkbox"
          icon="printer-outline"
          label={t('orders.list.toPrint', { count: printCount })}
          isSelected={filter.isToPrint}
          onPress={() => changeFilter({ isToPrint: !filter.isToPrint })}
        />
      )}
      {canSelect && list.orders.length > 0 && selection.selectedIds === null && (
        <TextButton
          label={t('orders.selection.start')}
          onPress={() => selection.replaceSelection([])}
        />
      )}
    </Row>
  );
}

/** The part of Work Orders that scrolls with the list: calendar, counts and list actions. */
export function OrderListHeader({ viewModel }: Props): ReactElement {
  const { list, calendar, filter } = viewModel;
  const isOnline = useAppSelector(selectIsOnline);
  const printOrders = usePrintOrders();
  return (
    <Column gap="sm" style={styles.header}>
      {calendar && (
        <>
          <OrderCalendar viewModel={viewModel} calendar={calendar} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.assignees}
            contentContainerStyle={styles.assigneesContent}
          >
            <AssigneeChips viewModel={viewModel} />
          </ScrollView>
        </>
      )}
      {list.items.length > 0 && <SummaryRow viewModel={viewModel} />}
      {filter.isToPrint && list.orders.length > 0 && (
        <Button
          icon="printer-outline"
          label={joinDetails(t('orders.list.printAll'), !isOnline && t('common.needsConnection'))}
          isDisabled={!isOnline}
          isPending={printOrders.isPending}
          onPress={() => printOrders.run(list.orders)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  assignees: { marginHorizontal: -spacing.lg },
  assigneesContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
