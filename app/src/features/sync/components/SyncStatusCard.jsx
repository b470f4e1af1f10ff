import { StyleSheet } from 'react-native';
import { Button, Card, MenuRow, showToast, space } from '../../../design-system';
import { useDevice, useSyncStatus } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { formatInstant } from '../../../utils/format';
import { describeStatus } from '../describeStatus';

const ALL_WELL = { tone: 'success', icon: 'cloud-check-outline', title: 'Up to date' };

async function syncAndReport(device) {
  await device.sync.now();
  const { online, failedStep, lastError, unsent } = await device.sync.status();
  if (!online) throw new Error('You are offline. Sync starts by itself when you are back.');
  // Cards are only now being tried again, and the card above will say how that went.
  if (lastError && failedStep !== 'upload') throw new Error(lastError);
  if (unsent === 0) showToast('Everything is synced');
}

export function SyncStatusCard({ onPress }) {
  const device = useDevice();
  const status = useSyncStatus();
  const syncNow = useAction(() => syncAndReport(device));
  if (!status) return null;

  const { message, ...notice } = describeStatus(status) ?? ALL_WELL;
  const lastSync = status.lastSyncedAt
    ? `Last synced ${formatInstant(status.lastSyncedAt)}`
    : 'Not synced yet';

  return (
    <Card style={styles.card}>
      <MenuRow
        {...notice}
        subtitle={message ? `${message}\n${lastSync}` : lastSync}
        onPress={onPress}
      />
      <Button
        variant="secondary"
        label="Sync now"
        icon="sync"
        busy={syncNow.busy}
        onPress={syncNow.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, gap: space.xs } });
