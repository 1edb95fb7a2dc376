import type { ReactElement } from 'react';

import type { Option } from '../controls/Option';
import { OptionSheet } from '../sheets/OptionSheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props<Value extends string> extends FieldFrameProps {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: Props<Value>): ReactElement {
  const selectedOption = options.find(option => option.value === value);
  return (
    <PickerField
      {...frameProps}
      icon={selectedOption?.icon}
      valueText={selectedOption?.label}
      renderPicker={closePicker => (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
