import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../../../src/shared/platform/PlatformAdapters';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { Gradient } from './Gradient';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createBrowserAdapters(): PlatformAdapters {
  return {
    storage: createAsyncStorage('wrenchline'),
    tokenStorage,
    connectivity,
    files,
    sharing,
    Gradient,
    DatePicker,
  };
}
