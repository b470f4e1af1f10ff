import { OrganisationScreen, signInScreens } from '../features/auth';
import { LeftBehindScreen } from '../features/sync';
import { useSession } from '../stores/sessionStore';
import { StackOf } from './StackOf';

const SIGNED_OUT = { ...signInScreens, LeftBehind: LeftBehindScreen };
const WITHOUT_ORGANISATION = { Organisation: OrganisationScreen, LeftBehind: LeftBehindScreen };

export function AuthNavigator() {
  const isSignedIn = useSession(({ token }) => Boolean(token));
  // Both stacks have LeftBehind, which would otherwise stay open with nothing beneath it.
  return (
    <StackOf key={String(isSignedIn)} screens={isSignedIn ? WITHOUT_ORGANISATION : SIGNED_OUT} />
  );
}
