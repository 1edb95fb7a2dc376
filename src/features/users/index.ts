import type { FeatureScreens } from '../../shared/navigation/routes';
import { UsersScreen } from './screens/UsersScreen';

export const userScreens: FeatureScreens = { Users: UsersScreen };
