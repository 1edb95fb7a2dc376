import type { FeatureScreens } from '../../shared/navigation/routes';
import { ScanScreen } from './screens/ScanScreen';

export const scanScreens: FeatureScreens = { Scan: ScanScreen };
