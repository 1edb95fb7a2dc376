import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../PlatformAdapters';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { Gradient } from './Gradient';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(): PlatformAdapters {
  return {
    storage: createAsyncStorage('wrenchline'),
    tokenStorage,
    connectivity: createConnectivity(),
    files,
    sharing,
    Gradient,
    DatePicker,
  };
}
