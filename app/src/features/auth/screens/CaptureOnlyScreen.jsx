import { Button, EmptyView, Screen } from '../../../design-system';
import { useSyncStatus } from '../../../hooks/device';
import * as ROUTE from '../../../navigation/routeNames';
import { setCapturingOffline } from '../../../stores/sessionStore';
import { formatCount } from '../../../utils/format';

/** Home after the session has ended. */
export function CaptureOnlyScreen({ navigation }) {
  const unsent = useSyncStatus()?.unsent;
  const footer = (
    <>
      <Button variant="secondary" label="Sign in" onPress={() => setCapturingOffline(false)} />
      <Button
        icon="camera-plus-outline"
        label="Capture"
        onPress={() => navigation.navigate(ROUTE.CAPTURE)}
      />
    </>
  );
  return (
    <Screen large title="Signed out" scroll={false} footer={footer}>
      <EmptyView
        icon="account-lock-outline"
        tone="warning"
        title={
          unsent > 0 ? `${formatCount(unsent, 'unsent change')} on this phone` : 'Capture only'
        }
        message="What you capture is saved here. Sign in to send it, and to see or change any record."
      />
    </Screen>
  );
}
