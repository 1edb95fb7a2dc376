import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactNode } from 'react';
import type { ColorSchemeName, StyleProp, ViewStyle } from 'react-native';

import type { GradientColors } from '../theme/colors';
import type { Camera } from './Camera';
import type { DocumentPicker } from './DocumentPicker';
import type { OpenSocket } from './LiveSocket';
import type { Notifications } from './Notifications';
import type { PhotoPicker } from './PhotoPicker';
import type { UncaughtErrors } from './UncaughtErrors';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores all `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds one secret in the platform's encrypted store. */
export interface TokenStorage {
  loadSecret(): Promise<string | null>;
  saveSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

interface FileContent {
  name: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

export interface LocalFile {
  name: string;
  mediaType: string;
  uri: string;
}

export interface PickedFile extends LocalFile {
  /** 0 if the file's provider does not report it. */
  byteSize: number;
}

/** The system and a sign-out may empty `downloads`. Neither touches `uploads`. */
export type FileDirectory = 'downloads' | 'uploads';

export interface FileStore {
  /** Writes to the download cache, which the system may empty. */
  saveDownload(content: FileContent): Promise<LocalFile>;
  removeDownloads(): Promise<void>;
  /** Resolves to the copy's URI. Persist only `name`: iOS moves the app's directory on update. */
  saveCopy(sourceUri: string, directory: FileDirectory, name: string): Promise<string>;
  /** Resolves to null if the file does not exist. */
  findUri(directory: FileDirectory, name: string): Promise<string | null>;
  removeCopy(directory: FileDirectory, name: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

export interface Sharing {
  /** Resolves when the system share sheet closes, whether or not the user chose a target. */
  shareFile(file: LocalFile, title: string): Promise<void>;
}

export interface GradientProps {
  /** Runs from the top left corner to the bottom right corner. */
  colors: GradientColors;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that needs native code. The entry point passes an implementation to `App`. */
export interface PlatformAdapters {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  files: FileStore;
  sharing: Sharing;
  camera: Camera;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  notifications: Notifications;
  openSocket: OpenSocket;
  uncaughtErrors: UncaughtErrors;
  /** Such as "ios 26.1", or "android 36" with the API level. */
  osVersion: string;
  /** Sets the theme of native dialogs and indicators. "unspecified" follows the system. */
  setColorScheme: (scheme: ColorSchemeName) => void;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** The HTTP transport. Defaults to that of axios. */
  httpAdapter?: AxiosAdapter;
}
