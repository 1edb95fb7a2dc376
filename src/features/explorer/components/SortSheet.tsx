import type { ReactElement } from 'react';

import {
  ChipField,
  type IconName,
  type Option,
  PickerRow,
  RowCard,
  Sheet,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import {
  buildSort,
  type ObjectSort,
  parseSort,
  SORT_FIELDS,
  type SortDirection,
  type SortField,
} from '../domain/sorting';

const DIRECTION_OPTIONS: Option<SortDirection>[] = [
  { value: 'ascending', label: t('explorer.sort.ascending'), icon: 'arrow-up' },
  { value: 'descending', label: t('explorer.sort.descending'), icon: 'arrow-down' },
];

const FIELD_ICONS: Record<SortField, IconName> = {
  name: 'format-letter-case',
  code: 'pound',
  type: 'shape-outline',
  nextDue: 'calendar-clock-outline',
  lastEvent: 'history',
};

interface Props {
  sort: ObjectSort;
  onChange: (sort: ObjectSort) => void;
  onClose: () => void;
}

export function SortSheet({ sort, onChange, onClose }: Props): ReactElement {
  const current = parseSort(sort);
  return (
    <Sheet title={t('explorer.sort.title')} onClose={onClose}>
      <ChipField
        label={t('explorer.sort.direction')}
        options={DIRECTION_OPTIONS}
        value={current.direction}
        onChange={direction => onChange(buildSort(current.field, direction))}
      />
      <RowCard>
        {SORT_FIELDS.map(field => (
          <PickerRow
            key={field}
            title={t(`explorer.sort.fields.${field}`)}
            icon={FIELD_ICONS[field]}
            isSelected={field === current.field}
            onPress={() => {
              onClose();
              onChange(buildSort(field, current.direction));
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
