import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { usePlatform } from '../../shared/platform/PlatformContext';
import {
  type DeviceSettings,
  DeviceSettingsContext,
  loadDeviceSettings,
  saveDeviceSettings,
} from '../../shared/settings/deviceSettings';
import { darkTheme, lightTheme, ThemeContext } from '../../shared/theme';
import { StartupScreen } from '../StartupScreen';
import { useStartupTask } from '../useStartupTask';

interface Props {
  defaultServerUrl: string;
  children: ReactNode;
}

/** Provides the device settings, and the theme that follows from them. */
export function DeviceSettingsProvider({ defaultServerUrl, children }: Props): ReactElement {
  const { storage, setColorScheme } = usePlatform();
  const systemScheme = useColorScheme();
  const [settings, setSettings] = useState<DeviceSettings | null>(null);
  const startup = useStartupTask(async () =>
    setSettings(await loadDeviceSettings(storage, defaultServerUrl)),
  );
  const theme = settings?.theme ?? 'system';

  useEffect(() => {
    setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme, setColorScheme]);

  async function updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await saveDeviceSettings(storage, changes);
    setSettings(current => current && { ...current, ...changes });
  }

  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {settings ? (
        <DeviceSettingsContext value={{ settings, updateSettings }}>
          {children}
        </DeviceSettingsContext>
      ) : (
        <StartupScreen {...startup} />
      )}
    </ThemeContext>
  );
}
