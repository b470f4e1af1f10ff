import { OrganisationScreen, signInScreens } from '../features/auth';
import { LeftBehindScreen } from '../features/sync';
import { useSession } from '../stores/sessionStore';
import { StackOf } from './StackOf';

const WITHOUT_ORGANISATION = { Organisation: OrganisationScreen, LeftBehind: LeftBehindScreen };

export function AuthNavigator() {
  const isSignedIn = useSession(({ token }) => Boolean(token));
  return <StackOf screens={isSignedIn ? WITHOUT_ORGANISATION : signInScreens} />;
}
