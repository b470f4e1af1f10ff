import { Notice } from '../../../design-system';
import { useIsConnected } from '../hooks';

/** For a screen whose changes cannot wait in the outbox. */
export function ConnectionNotice() {
  if (useIsConnected()) return null;
  const message = 'You are offline. Changes here need a connection.';
  return <Notice tone="warning" icon="cloud-off-outline" message={message} />;
}
