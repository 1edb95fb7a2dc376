import type { FeatureScreens } from '../../shared/navigation/routes';
import { OrganisationSetupScreen } from './screens/OrganisationSetupScreen';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutScreens: FeatureScreens = { SignIn: SignInScreen };

export const setupScreens: FeatureScreens = { OrganisationSetup: OrganisationSetupScreen };
