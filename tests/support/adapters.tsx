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

export const PICKED_PHOTO = {
  name: 'leak.jpg',
  mediaType: 'image/jpeg',
  byteSize: 400_000,
  uri: 'file:///tmp/leak.jpg',
};

/** `directories` holds the names of the stored files. */
export function createFileStore() {
  const directories = { downloads: new Set(), uploads: new Set() };
  const getUri = (directory, name) => `file:///${directory}/${name}`;
  return {
    directories,
    saveDownload: jest.fn(async ({ name, mediaType }) => {
      directories.downloads.add(name);
      return { name, mediaType, uri: `file:///${name}` };
    }),
    removeDownloads: jest.fn(async () => directories.downloads.clear()),
    saveCopy: jest.fn(async (_sourceUri, directory, name) => {
      directories[directory].add(name);
      return getUri(directory, name);
    }),
    findUri: async (directory, name) =>
      directories[directory].has(name) ? getUri(directory, name) : null,
    removeCopy: async (directory, name) => void directories[directory].delete(name),
    appendToForm: jest.fn(async (form, fieldName, file) => form.append(fieldName, file.uri)),
  };
}

/** In-memory stand-ins. The date picker takes the event `confirm`, and the camera preview `read`. */
export function createTestAdapters(handlers: FakeHandlers) {
  return {
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    connectivity: createConnectivity(),
    files: createFileStore(),
    camera: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openPermissionSettings: jest.fn(async () => {}),
      ScannerView: props => <View accessible aria-label="Camera preview" {...props} />,
    },
    photoPicker: { pickPhotos: jest.fn(async () => [PICKED_PHOTO]) },
    documentPicker: { chooseDocument: jest.fn(async () => null) },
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
    setColorScheme: jest.fn(),
    Gradient: View,
    DatePicker: props => <View accessible aria-label="Date picker" {...props} />,
    httpAdapter: createHttpAdapter(handlers),
  };
}
