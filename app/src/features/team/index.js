import { isOrganiser } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import * as ROUTE from '../../navigation/routeNames';
import { MemberScreen } from './screens/MemberScreen';
import { TeamScreen } from './screens/TeamScreen';

export const teamScreens = {
  [ROUTE.TEAM]: TeamScreen,
  [ROUTE.MEMBER]: forRole(isOrganiser, MemberScreen),
};
