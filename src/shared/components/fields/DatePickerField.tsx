import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { toIsoDate } from '../../domain/dates';
import { formatFullDate, formatInstant } from '../../i18n/formatDates';
import { usePlatform } from '../../platform/PlatformContext';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldFrameProps {
  /** "date" holds a `YYYY-MM-DD` value, and "datetime" an ISO instant. */
  mode?: 'date' | 'datetime';
  value: string | null;
  onChange: (value: string) => void;
}

export function DatePickerField({
  mode = 'date',
  value,
  onChange,
  ...frameProps
}: Props): ReactElement {
  const { DatePicker } = usePlatform();
  const isDateOnly = mode === 'date';
  const formatValue = isDateOnly ? formatFullDate : formatInstant;
  return (
    <PickerField
      {...frameProps}
      icon={isDateOnly ? 'calendar-outline' : 'calendar-clock-outline'}
      valueText={value ? formatValue(value) : undefined}
      renderPicker={closePicker => (
        <DatePicker
          mode={mode}
          value={value ? parseISO(value) : new Date()}
          onCancel={closePicker}
          onConfirm={date => {
            closePicker();
            onChange(isDateOnly ? toIsoDate(date) : date.toISOString());
          }}
        />
      )}
    />
  );
}
