import { CaptureOnlyScreen } from '../features/auth';
import { captureScreens } from '../features/capture';
import { eventScreens } from '../features/events';
import { moreScreens } from '../features/more';
import { peopleScreens } from '../features/people';
import { reportScreens } from '../features/reports';
import { syncScreens } from '../features/sync';
import { teamScreens } from '../features/team';
import { useSession } from '../stores/sessionStore';
import { HomeTabs } from './HomeTabs';
import * as ROUTE from './routeNames';
import { StackOf } from './StackOf';

const SCREENS = {
  [ROUTE.HOME]: HomeTabs,
  ...captureScreens,
  ...peopleScreens,
  ...eventScreens,
  ...reportScreens,
  ...teamScreens,
  ...syncScreens,
  ...moreScreens,
};

const CAPTURE_ONLY = { [ROUTE.HOME]: CaptureOnlyScreen, ...captureScreens };

export function AppNavigator() {
  const isSignedIn = useSession(({ token }) => Boolean(token));
  return <StackOf screens={isSignedIn ? SCREENS : CAPTURE_ONLY} />;
}
