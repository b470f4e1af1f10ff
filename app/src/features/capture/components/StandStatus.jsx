import { Pill, Row } from '../../../design-system';
import * as cacheKey from '../../../hooks/cacheKeys';
import { useDeviceQuery, useSyncStatus } from '../../../hooks/device';
import { useToday } from '../../../hooks/useToday';
import { useReaderStatus } from '../../../native/scan';
import { formatFigure } from '../../../utils/format';

function troubleOf({ signedOut, online, failedStep }) {
  if (signedOut) return 'Signed out';
  if (!online) return 'Offline';
  // A hall's Wi-Fi is often joined and dead.
  return failedStep ? 'Not syncing' : null;
}

function connectionWords({ pending, ...status }) {
  const state = troubleOf(status);
  if (!state) return null;
  return pending > 0 ? `${state} · ${formatFigure(pending)} safe on this phone` : state;
}

/** What someone at the camera wants to know without leaving it. */
export function StandStatus() {
  const status = useSyncStatus();
  const isReaderReady = useReaderStatus((reader) => reader.isReady);
  const { data: saved = 0 } = useDeviceQuery(cacheKey.savedOn(useToday()), (device) =>
    device.captures.savedToday(),
  );
  const connection = status && connectionWords(status);
  return (
    <Row wrap gap="xs" role="status">
      <Pill
        icon="check"
        tone={saved > 0 ? 'success' : 'neutral'}
        label={`${formatFigure(saved)} saved today`}
      />
      {connection ? <Pill tone="warning" icon="cloud-off-outline" label={connection} /> : null}
      {isReaderReady ? null : (
        <Pill tone="info" icon="timer-sand" label="Photos are kept, and read later" />
      )}
    </Row>
  );
}
