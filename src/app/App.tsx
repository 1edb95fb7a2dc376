import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DiagnosticsProvider } from '../features/diagnostics';
import { ToastProvider } from '../shared/components';
import type { PlatformAdapters } from '../shared/platform/PlatformAdapters';
import { PlatformContext } from '../shared/platform/PlatformContext';
import { DeviceSettingsProvider } from './providers/DeviceSettingsProvider';
import { SessionProvider } from './providers/SessionProvider';
import { RootNavigator } from './RootNavigator';

interface Props {
  adapters: PlatformAdapters;
  /** The server that Sign-in offers until the user chooses another. */
  defaultServerUrl?: string;
}

export function App({ adapters, defaultServerUrl = '' }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={adapters}>
          <DeviceSettingsProvider defaultServerUrl={defaultServerUrl}>
            <ToastProvider>
              <SessionProvider>
                <DiagnosticsProvider>
                  <RootNavigator />
                </DiagnosticsProvider>
              </SessionProvider>
            </ToastProvider>
          </DeviceSettingsProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
