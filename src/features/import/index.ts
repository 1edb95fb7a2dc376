import type { FeatureScreens } from '../../shared/navigation/routes';
import { ImportScreen } from './screens/ImportScreen';

export const importScreens: FeatureScreens = { Import: ImportScreen };
