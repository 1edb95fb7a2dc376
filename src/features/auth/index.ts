import type { FeatureScreens } from '../../shared/navigation/routes';
import { CodeConfirmationScreen } from './screens/CodeConfirmationScreen';
import { OrganisationSetupScreen } from './screens/OrganisationSetupScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutScreens: FeatureScreens = {
  SignIn: SignInScreen,
  PasswordReset: PasswordResetScreen,
  CodeConfirmation: CodeConfirmationScreen,
};

export const setupScreens: FeatureScreens = { OrganisationSetup: OrganisationSetupScreen };
