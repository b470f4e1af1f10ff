import { OrganisationScreen, signInScreens } from '../features/auth';
import { LeftBehindScreen } from '../features/sync';
import { useSession } from '../stores/sessionStore';
import * as ROUTE from './routeNames';
import { StackOf } from './StackOf';

const WITHOUT_ORGANISATION = {
  [ROUTE.ORGANISATION]: OrganisationScreen,
  [ROUTE.LEFT_BEHIND]: LeftBehindScreen,
};

export function AuthNavigator() {
  const isSignedIn = useSession(({ token }) => Boolean(token));
  return <StackOf screens={isSignedIn ? WITHOUT_ORGANISATION : signInScreens} />;
}
