import type { ReactElement } from 'react';

import { Button, ChipField, FieldFrame, Sheet, TextButton } from '../../../shared/components';
import { ObjectField } from '../../../shared/components/records/ObjectPicker';
import { WORK_KIND_OPTIONS } from '../../../shared/components/records/options';
import { t } from '../../../shared/i18n';
import { countActiveFilters, EMPTY_FILTER } from '../domain/workFilter';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';
import { AssigneeChips } from './AssigneeChips';

const KIND_OPTIONS = [
  { value: 'all', label: t('orders.filter.allKinds') } as const,
  ...WORK_KIND_OPTIONS,
];

interface Props {
  viewModel: OrderListViewModel;
  onClose: () => void;
}

export function OrderFilterSheet({ viewModel, onClose }: Props): ReactElement {
  const { filter, changeFilter, list } = viewModel;
  return (
    <Sheet
      title={t('orders.filter.title')}
      onClose={onClose}
      accessory={
        countActiveFilters(filter) > 0 && (
          <TextButton label={t('common.clear')} onPress={() => changeFilter(EMPTY_FILTER)} />
        )
      }
      footer={
        <Button label={t('orders.filter.apply', { count: list.orders.length })} onPress={onClose} />
      }
    >
      <ObjectField
        isClearable
        label={t('orders.filter.location')}
        hint={t('orders.filter.locationHint')}
        placeholder={t('orders.filter.allSites')}
        value={filter.locationId}
        onChange={locationId => changeFilter({ locationId })}
      />
      <ChipField
        label={t('orders.filter.kind')}
        options={KIND_OPTIONS}
        value={filter.kind ?? 'all'}
        onChange={kind => changeFilter({ kind: kind === 'all' ? null : kind })}
      />
      <FieldFrame label={t('records.assignee')}>
        <AssigneeChips wrap viewModel={viewModel} />
      </FieldFrame>
    </Sheet>
  );
}
