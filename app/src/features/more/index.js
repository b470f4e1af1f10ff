import { isOrganiser } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import {
  OrganisationSettingsScreen,
  PasswordScreen,
  ProfileScreen,
} from './screens/SettingsScreens';

export { MoreScreen } from './screens/MoreScreen';

export const moreScreens = {
  Profile: ProfileScreen,
  Password: PasswordScreen,
  OrganisationSettings: forRole(isOrganiser, OrganisationSettingsScreen),
};
