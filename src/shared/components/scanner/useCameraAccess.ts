import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type Action, useAction } from '../../hooks/useAction';
import type { CameraPermission } from '../../platform/Camera';
import { usePlatform } from '../../platform/PlatformContext';

interface CameraAccess {
  /** Null until the first check has resolved. */
  permission: CameraPermission | null;
  requestAccess: Action;
  openSystemSettings: Action;
}

/** Checks again on each return to the foreground, since the user may have changed the setting. */
export function useCameraAccess(): CameraAccess {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const refreshPermission = (): void => void camera.getPermission().then(setPermission);
    refreshPermission();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshPermission();
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    permission,
    requestAccess: useAction(async () => setPermission(await camera.requestPermission())),
    openSystemSettings: useAction(() => camera.openPermissionSettings()),
  };
}
