import type { FeatureScreens } from '../../shared/navigation/routes';
import { HomeScreen } from './screens/HomeScreen';

export const homeScreens: FeatureScreens = { Home: HomeScreen };
