import type { ReactElement } from 'react';

import {
  BottomBar,
  Button,
  EmptyState,
  Icon,
  ListRow,
  type PickerListProps,
  PickerSheet,
  TextButton,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';

export interface MultiPickerProps {
  title: string;
  /** The ids of the chosen items, in the order of choosing. */
  value: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

interface Props<Item> extends MultiPickerProps, Omit<PickerListProps<Item>, 'renderRow'> {
  getRowText: (item: Item) => { title: string; subtitle?: string };
}

/** A searchable list of checkboxes. Each tap applies at once. */
export function MultiPickerSheet<Item extends { id: string }>({
  value: ids,
  onChange,
  getRowText,
  ...sheetProps
}: Props<Item>): ReactElement {
  function renderRow(item: Item): ReactElement {
    const isChecked = ids.includes(item.id);
    return (
      <ListRow
        {...getRowText(item)}
        role="checkbox"
        aria-checked={isChecked}
        leading={
          isChecked ? (
            <Icon name="checkbox-marked" color="primary" />
          ) : (
            <Icon name="checkbox-blank-outline" />
          )
        }
        onPress={() => onChange(isChecked ? ids.filter(id => id !== item.id) : [...ids, item.id])}
      />
    );
  }

  return (
    <PickerSheet
      {...sheetProps}
      renderRow={renderRow}
      accessory={
        ids.length > 0 && <TextButton label={t('common.clear')} onPress={() => onChange([])} />
      }
      footer={
        <BottomBar>
          <Button label={t('reports.done')} onPress={sheetProps.onClose} />
        </BottomBar>
      }
      emptyState={
        <EmptyState
          icon="filter-variant-remove"
          title={t('reports.filters.noItemsTitle')}
          message={t('reports.filters.noItems')}
        />
      }
    />
  );
}
