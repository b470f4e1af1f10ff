import * as ROUTE from '../../navigation/routeNames';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { ScanInvitationScreen } from './screens/ScanInvitationScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export { replacePassword, signOut } from './account';
export { DeleteAccountSheet } from './components/DeleteAccountSheet';
export {
  NameField,
  NewPasswordField,
  OrganisationFields,
  PasswordField,
} from './components/fields';
export { CaptureOnlyScreen } from './screens/CaptureOnlyScreen';
export { invitationLink } from './invitation';
export { OrganisationScreen } from './screens/OrganisationScreen';

export const signInScreens = {
  [ROUTE.SIGN_IN]: SignInScreen,
  [ROUTE.SIGN_UP]: SignUpScreen,
  [ROUTE.SCAN_INVITATION]: ScanInvitationScreen,
  [ROUTE.RESET_PASSWORD]: ResetPasswordScreen,
};
