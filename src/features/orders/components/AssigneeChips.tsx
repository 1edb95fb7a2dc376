import type { ReactElement } from 'react';

import { Chip, Row } from '../../../shared/components';
import { sortBy } from '../../../shared/domain/collections';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUsersByName } from '../../../shared/store/selectors/users';
import { UNASSIGNED_KEY } from '../domain/workFilter';
import { countWorkItems } from '../domain/workItems';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';

interface Props {
  viewModel: OrderListViewModel;
  wrap?: boolean;
}

/** One chip for each person with their count in the period, highest first. It toggles the filter. */
export function AssigneeChips({ viewModel, wrap }: Props): ReactElement {
  const { filter, changeFilter, list } = viewModel;
  const users = useAppSelector(selectUsersByName);
  const assignees = [
    ...users.filter(user => user.active || list.itemsByAssignee.has(user.id)),
    { id: UNASSIGNED_KEY, displayName: t('records.unassigned') },
  ].map(({ id, displayName }) => ({ id, displayName, items: list.itemsByAssignee.get(id) ?? [] }));
  return (
    <Row wrap={wrap} role="group" aria-label={t('records.assignee')}>
      {sortBy(assignees, ({ items }) => -items.length).map(({ id, displayName, items }) => {
        const { orderCount, forecastCount } = countWorkItems(items);
        const countText =
          forecastCount > 0
            ? t('orders.calendar.countWithForecast', { orderCount, forecastCount })
            : String(orderCount);
        const isSelected = id === filter.assigneeKey;
        return (
          <Chip
            key={id}
            role="checkbox"
            label={joinDetails(displayName, countText)}
            isSelected={isSelected}
            onPress={() => changeFilter({ assigneeKey: isSelected ? null : id })}
          />
        );
      })}
    </Row>
  );
}
