import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Sets the status bar's text colour while its screen is the visible one. */
export function ScreenStatusBar({ isOnDark }: { isOnDark: boolean }): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
