import type { FeatureScreens } from '../../shared/navigation/routes';
import { SyncScreen } from './screens/SyncScreen';

export { useSyncNotices } from './viewmodels/useSyncNotices';

export const syncScreens: FeatureScreens = { Sync: SyncScreen };
