import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { openSocket } from '../../../src/shared/platform/native/openSocket';
import type { PlatformAdapters } from '../../../src/shared/platform/PlatformAdapters';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { documentPicker, photoPicker } from './filePickers';
import { files } from './files';
import { Gradient } from './Gradient';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { uncaughtErrors } from './uncaughtErrors';

export function createBrowserAdapters(): PlatformAdapters {
  return {
    storage: createAsyncStorage('wrenchline'),
    tokenStorage,
    connectivity,
    files,
    sharing,
    camera,
    photoPicker,
    documentPicker,
    notifications,
    openSocket,
    uncaughtErrors,
    osVersion: 'preview 1',
    setColorScheme: () => {},
    Gradient,
    DatePicker,
  };
}
