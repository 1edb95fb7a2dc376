import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { WorkOrder } from '../../../shared/api/types';
import {
  BottomBar,
  Button,
  Column,
  IconButton,
  OfflineBanner,
  Row,
  TextButton,
  Typography,
} from '../../../shared/components';
import { UserPickerSheet } from '../../../shared/components/records/UserPicker';
import { toIsoDate } from '../../../shared/domain/dates';
import { t } from '../../../shared/i18n';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsOnline, selectToday } from '../../../shared/store/selectors/session';
import { useForegroundColor } from '../../../shared/theme';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';

/** A picker value that matches no user, and is not null, so that the picker offers "Clear". */
const MIXED_ASSIGNEES = 'mixed';

function getCommonAssigneeId(orders: readonly WorkOrder[]): string | null {
  const assigneeId = orders[0]?.assigneeId ?? null;
  return orders.every(order => order.assigneeId === assigneeId) ? assigneeId : MIXED_ASSIGNEES;
}

export function SelectionBar({ viewModel }: { viewModel: OrderListViewModel }): ReactElement {
  const { selectedOrders, replaceSelection, endSelection, applyChanges } = viewModel.selection;
  const { DatePicker } = usePlatform();
  const indicatorColor = useForegroundColor('primary');
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  const [picker, setPicker] = useState<'assignee' | 'dueDate' | null>(null);
  const closePicker = (): void => setPicker(null);
  const isDisabled = !isOnline || selectedOrders.length === 0 || applyChanges.isPending;
  return (
    <BottomBar>
      <OfflineBanner behaviour="unavailable" />
      <Row gap="md">
        <IconButton
          variant="outlined"
          icon="close"
          label={t('orders.selection.end')}
          onPress={endSelection}
        />
        <Column fill>
          <Typography variant="heading" aria-live="polite">
            {t('orders.selection.count', { count: selectedOrders.length })}
          </Typography>
        </Column>
        {applyChanges.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={indicatorColor} />
        ) : (
          <TextButton
            label={t('orders.selection.all')}
            onPress={() => replaceSelection(viewModel.list.orders)}
          />
        )}
      </Row>
      <Row>
        <Button
          variant="secondary"
          label={t('orders.selection.reschedule')}
          isDisabled={isDisabled}
          onPress={() => setPicker('dueDate')}
        />
        <Button
          fill
          label={t('orders.selection.assign')}
          isDisabled={isDisabled}
          onPress={() => setPicker('assignee')}
        />
      </Row>
      {picker === 'assignee' && (
        <UserPickerSheet
          isClearable
          title={t('records.assignee')}
          value={getCommonAssigneeId(selectedOrders)}
          onChange={assigneeId => applyChanges.run({ assigneeId })}
          onClose={closePicker}
        />
      )}
      {picker === 'dueDate' && (
        <DatePicker
          mode="date"
          value={parseISO(selectedOrders[0]?.dueDate ?? today)}
          onCancel={closePicker}
          onConfirm={date => {
            closePicker();
            applyChanges.run({ dueDate: toIsoDate(date) });
          }}
        />
      )}
    </BottomBar>
  );
}
