import type { ReactElement } from 'react';

import type { Option } from '../controls/Option';
import { RowCard } from '../layout/Card';
import { PickerRow } from './PickerSheet';
import { Sheet } from './Sheet';

interface Props<Value extends string> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of a few options. Use `PickerSheet` for a list that needs searching. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {options.map(option => (
          <PickerRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
