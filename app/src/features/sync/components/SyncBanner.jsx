import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Notice } from '../../../design-system';
import { useSyncStatus } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { setCapturingOffline } from '../../../stores/sessionStore';
import { describeStatus } from '../describeStatus';

// An online save, or the app's start, is over by then and never moves the list.
const QUIET_MS = 3000;

const willLast = ({ signedOut, failed, online, pending, received }) =>
  signedOut || failed > 0 || received !== null || (!online && pending > 0);

/** True from when there is news that has lasted or is sure to, until there is none. */
function useIsWorthShowing(hasNews, isSureToLast) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (isSureToLast || !hasNews) {
      setHasLasted(isSureToLast);
      return undefined;
    }
    const timer = setTimeout(() => setHasLasted(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, [hasNews, isSureToLast]);
  return hasNews && (isSureToLast || hasLasted);
}

export function SyncBanner() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const notice = status && describeStatus(status);
  const isShown = useIsWorthShowing(Boolean(notice), Boolean(notice) && willLast(status));
  if (!isShown) return null;

  const open = () =>
    status.signedOut ? setCapturingOffline(false) : navigation.navigate(ROUTE.SYNC);
  return <Notice {...notice} onPress={open} />;
}
