import { isOrganiser } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import { MemberScreen } from './screens/MemberScreen';
import { TeamScreen } from './screens/TeamScreen';

export const teamScreens = { Team: TeamScreen, Member: forRole(isOrganiser, MemberScreen) };
