/** Settings of this phone, which apply before sign-in and to every user. */
import { createContext } from 'react';
import { v4 as createUuid } from 'uuid';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { KeyValueStorage } from '../platform/PlatformAdapters';
import { createJsonStorage } from '../store/persistence/JsonStorage';

const NAMESPACE = 'device/';

export interface DeviceSettings {
  deviceId: string;
  serverUrl: string;
  theme: 'system' | 'light' | 'dark';
}

export async function loadDeviceSettings(
  storage: KeyValueStorage,
  defaultServerUrl: string,
): Promise<DeviceSettings> {
  const storedValues = await createJsonStorage(storage, NAMESPACE).loadValues('');
  const defaults: DeviceSettings = {
    deviceId: createUuid(),
    serverUrl: defaultServerUrl,
    theme: 'system',
  };
  if (!storedValues.has('deviceId')) {
    await saveDeviceSettings(storage, { deviceId: defaults.deviceId });
  }
  return { ...defaults, ...Object.fromEntries(storedValues) };
}

export function saveDeviceSettings(
  storage: KeyValueStorage,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  return createJsonStorage(storage, NAMESPACE).saveValues(changes);
}

interface DeviceSettingsValue {
  settings: DeviceSettings;
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
}

export const DeviceSettingsContext = createContext<DeviceSettingsValue | null>(null);

export function useDeviceSettings(): DeviceSettingsValue {
  return useRequiredContext(DeviceSettingsContext, 'DeviceSettingsContext');
}
