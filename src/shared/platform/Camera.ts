import type { ComponentType } from 'react';

/** `undetermined` means that a request shows the system's prompt. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onRead: (text: string) => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openPermissionSettings(): Promise<void>;
  /** A live preview that fills its parent. Mount it only while the permission is granted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
