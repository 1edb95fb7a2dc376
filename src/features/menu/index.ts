import type { FeatureScreens } from '../../shared/navigation/routes';
import { MenuSettingsScreen } from './screens/MenuSettingsScreen';

export const menuScreens: FeatureScreens = { MenuSettings: MenuSettingsScreen };
