import { type ReactElement, useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../../theme';
import type { DatePickerProps } from '../PlatformAdapters';

export function DatePicker({ value, ...props }: DatePickerProps): ReactElement {
  const { isDark } = useTheme();
  // On Android each change of `date` resets the selection in the open dialog.
  const [initialValue] = useState(value);
  return (
    <DateTimePickerModal
      isVisible
      date={initialValue}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      {...props}
    />
  );
}
