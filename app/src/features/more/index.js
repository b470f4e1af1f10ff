import { isOrganiser } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import * as ROUTE from '../../navigation/routeNames';
import {
  OrganisationSettingsScreen,
  OwnProfileScreen,
  PasswordScreen,
} from './screens/SettingsScreens';

export { MoreScreen } from './screens/MoreScreen';

export const moreScreens = {
  [ROUTE.PROFILE]: OwnProfileScreen,
  [ROUTE.PASSWORD]: PasswordScreen,
  [ROUTE.ORGANISATION_SETTINGS]: forRole(isOrganiser, OrganisationSettingsScreen),
};
