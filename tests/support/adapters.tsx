import { View } from 'react-native';

import { createHttpAdapter, type FakeHandlers } from '../../dev/fakeApi/createHttpAdapter';
import { createMemoryStorage, createMemoryTokenStorage } from '../../dev/standIns/memory/storage';

function createConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(true);
      return () => listeners.delete(listener);
    },
    setConnected: isConnected => listeners.forEach(listener => listener(isConnected)),
  };
}

/** In-memory stand-ins. The date picker is a view that takes the `confirm` event. */
export function createTestAdapters(handlers: FakeHandlers) {
  return {
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    connectivity: createConnectivity(),
    files: {
      saveDownload: jest.fn(async ({ name, mediaType }) => ({
        name,
        mediaType,
        uri: `file:///${name}`,
      })),
      removeDownloads: jest.fn(async () => {}),
      appendToForm: jest.fn(async (form, fieldName, file) => form.append(fieldName, file.uri)),
    },
    sharing: { shareFile: jest.fn(async () => {}) },
    notifications: {
      requestPermission: jest.fn(async () => true),
      scheduleNotifications: jest.fn(async () => {}),
      removeNotifications: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    openSocket: jest.fn(() => () => {}),
    uncaughtErrors: { subscribe: jest.fn(() => () => {}) },
    osVersion: 'ios 26.1',
    Gradient: View,
    DatePicker: props => <View accessible aria-label="Date picker" {...props} />,
    httpAdapter: createHttpAdapter(handlers),
  };
}
