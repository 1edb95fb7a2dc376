import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../../theme';
import type { DatePickerProps } from '../PlatformAdapters';

export function DatePicker({ value, ...props }: DatePickerProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <DateTimePickerModal
      isVisible
      date={value}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      {...props}
    />
  );
}
