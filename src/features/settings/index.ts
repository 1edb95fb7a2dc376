import type { FeatureScreens } from '../../shared/navigation/routes';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens: FeatureScreens = { Settings: SettingsScreen };
