import { type ReactElement, Suspense } from 'react';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  StyleSheet,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';
import { Camera as CameraKitView, CameraType } from 'react-native-camera-kit-no-google';

import type { Camera, ScannerViewProps } from '../Camera';

const SCAN_INTERVAL_MS = 500;

type PermissionMethods = Pick<Camera, 'getPermission' | 'requestPermission'>;

interface CameraKitModule extends TurboModule {
  /** Resolves to -1 until the user has answered the prompt. */
  checkDeviceCameraAuthorizationStatus(): Promise<boolean | -1>;
  requestDeviceCameraAuthorization(): Promise<boolean>;
}

/** The library's JavaScript API needs a mounted camera, which would prompt before the explanation. */
function createIosPermissionMethods(): PermissionMethods {
  const cameraKit = TurboModuleRegistry.getEnforcing<CameraKitModule>('RNCameraKitModule');
  return {
    async getPermission() {
      const status = await cameraKit.checkDeviceCameraAuthorizationStatus();
      if (status === -1) {
        return 'undetermined';
      }
      return status ? 'granted' : 'denied';
    },

    async requestPermission() {
      return (await cameraKit.requestDeviceCameraAuthorization()) ? 'granted' : 'denied';
    },
  };
}

/** Android reports a denial only as the result of a request, so `wasDenied` records it. */
function createAndroidPermissionMethods(): PermissionMethods {
  let wasDenied = false;
  return {
    async getPermission() {
      if (await PermissionsAndroid.check('android.permission.CAMERA')) {
        return 'granted';
      }
      return wasDenied ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      wasDenied = (await PermissionsAndroid.request('android.permission.CAMERA')) !== 'granted';
      return wasDenied ? 'denied' : 'granted';
    },
  };
}

function ScannerView({ isTorchOn, onRead, onError }: ScannerViewProps): ReactElement {
  // The library exports its view through `React.lazy`.
  return (
    <Suspense>
      <CameraKitView
        scanBarcode
        scanThrottleDelay={SCAN_INTERVAL_MS}
        cameraType={CameraType.Back}
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        onReadCode={event => onRead(event.nativeEvent.codeStringValue)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Suspense>
  );
}

export function createCamera(): Camera {
  return {
    ...(Platform.OS === 'ios' ? createIosPermissionMethods() : createAndroidPermissionMethods()),
    openPermissionSettings: () => Linking.openSettings(),
    ScannerView,
  };
}
