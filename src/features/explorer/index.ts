import type { FeatureScreens } from '../../shared/navigation/routes';
import { ObjectExplorerScreen } from './screens/ObjectExplorerScreen';

export const explorerScreens: FeatureScreens = { ObjectExplorer: ObjectExplorerScreen };
