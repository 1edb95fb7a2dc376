import type { FeatureScreens } from '../../shared/navigation/routes';
import { PresetsScreen } from './screens/PresetsScreen';

export const presetScreens: FeatureScreens = { Presets: PresetsScreen };
