import { Notice } from '../../../design-system';
import { useSyncStatus } from '../../../hooks/device';
import { useIsConnected } from '../hooks';

/** For a screen whose changes cannot wait in the outbox. */
export function ConnectionNotice() {
  const isSignedOut = useSyncStatus()?.signedOut;
  if (useIsConnected()) return null;
  const message = isSignedOut
    ? 'You are signed out. Sign in to make changes here.'
    : 'You are offline. Changes here need a connection.';
  return <Notice tone="warning" icon="cloud-off-outline" message={message} />;
}
