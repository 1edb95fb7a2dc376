import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { PlatformAdapters } from '../PlatformAdapters';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { Gradient } from './Gradient';
import { createNotifications } from './notifications';
import { openSocket } from './openSocket';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { uncaughtErrors } from './uncaughtErrors';

export function createNativeAdapters(): PlatformAdapters {
  return {
    storage: createAsyncStorage('wrenchline'),
    tokenStorage,
    connectivity: createConnectivity(),
    files,
    sharing,
    notifications: createNotifications(),
    openSocket,
    uncaughtErrors,
    osVersion: `${Platform.OS} ${Platform.Version}`,
    Gradient,
    DatePicker,
  };
}
