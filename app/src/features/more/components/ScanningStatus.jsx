import { Card, MenuRow } from '../../../design-system';
import { useReaderStatus } from '../../../native/scan';

const HOLD_UPS = {
  connection: 'Waiting for a connection',
  space: 'This device is out of storage. Free some space',
};

function describe({ isReady, opensOffline, progress, problem }) {
  if (!isReady) {
    const state = HOLD_UPS[problem] ?? 'Keep the app open and online';
    return {
      icon: 'cloud-download-outline',
      tone: 'warning',
      title: `Loading the card reader: ${Math.floor(progress * 100)}%`,
      subtitle: `${state}. Cards that you scan meanwhile are kept, and read afterwards.`,
    };
  }
  if (!opensOffline) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'warning',
      title: 'Scanning does not work offline yet',
      subtitle:
        'This browser has not stored the app. Stay online, and do not use a private window.',
    };
  }
  return {
    icon: 'check-circle-outline',
    tone: 'success',
    title: 'Scanning works offline',
    subtitle: 'Cards are read on this device.',
  };
}

export function ScanningStatus() {
  return (
    <Card divided>
      <MenuRow {...describe(useReaderStatus())} />
    </Card>
  );
}
