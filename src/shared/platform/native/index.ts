import { Appearance, Platform } from 'react-native';

import type { PlatformAdapters } from '../PlatformAdapters';
import { createCamera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { Gradient } from './Gradient';
import { createNotifications } from './notifications';
import { openSocket } from './openSocket';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { tokenStorage } from './tokenStorage';
import { uncaughtErrors } from './uncaughtErrors';

export function createNativeAdapters(): PlatformAdapters {
  return {
    storage: createStorage(),
    tokenStorage,
    connectivity: createConnectivity(),
    files,
    sharing,
    camera: createCamera(),
    photoPicker,
    documentPicker,
    notifications: createNotifications(),
    openSocket,
    uncaughtErrors,
    osVersion: `${Platform.OS} ${Platform.Version}`,
    setColorScheme: Appearance.setColorScheme,
    Gradient,
    DatePicker,
  };
}
