import { OrganisationScreen, signInScreens } from '../features/auth';
import { useSession } from '../stores/sessionStore';
import { StackOf } from './StackOf';

export function AuthNavigator() {
  const isSignedIn = useSession(({ token }) => Boolean(token));
  return <StackOf screens={isSignedIn ? { Organisation: OrganisationScreen } : signInScreens} />;
}
