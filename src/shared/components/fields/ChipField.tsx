import type { ReactElement } from 'react';

import { Chip } from '../controls/Chip';
import type { Option } from '../controls/Option';
import { Row } from '../layout/Flex';
import { type FieldBinding, FieldFrame, type FieldFrameProps } from './FieldFrame';

interface Props<Value extends string> extends FieldFrameProps {
  options: readonly Option<Value>[];
}

/** Chooses exactly one option. */
export function ChipField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: Props<Value> & FieldBinding<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap role="radiogroup" aria-label={frameProps.label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Chooses any number of options. */
export function MultiChipField<Value extends string>({
  options,
  value: values,
  onChange,
  ...frameProps
}: Props<Value> & FieldBinding<Value[]>): ReactElement {
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);
  }

  return (
    <FieldFrame {...frameProps}>
      <Row wrap role="group" aria-label={frameProps.label}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={icon}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
