import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { type PickerListProps, PickerSheet, TextButton } from '..';

export interface RecordPickerProps {
  title: string;
  /** The id of the chosen record. */
  value: string | null;
  onChange: (id: string | null) => void;
  onClose: () => void;
  isClearable?: boolean;
}

interface Props<Item> extends RecordPickerProps, Omit<PickerListProps<Item>, 'renderRow'> {
  renderRow: (item: Item, selection: { isSelected: boolean; onPress: () => void }) => ReactElement;
}

/** A `PickerSheet` whose value is a record's id. It closes when the user chooses or clears. */
export function RecordPickerSheet<Item extends { id: string }>({
  value,
  onChange,
  isClearable = false,
  renderRow,
  ...sheetProps
}: Props<Item>): ReactElement {
  function chooseRecord(id: string | null): void {
    sheetProps.onClose();
    onChange(id);
  }

  return (
    <PickerSheet
      {...sheetProps}
      accessory={
        isClearable &&
        value !== null && (
          <TextButton label={t('common.clear')} onPress={() => chooseRecord(null)} />
        )
      }
      renderRow={item =>
        renderRow(item, { isSelected: item.id === value, onPress: () => chooseRecord(item.id) })
      }
    />
  );
}
