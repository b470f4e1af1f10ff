import { Screen, Text } from '../../../design-system';
import { ProblemList } from '../components/ProblemList';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { WaitingList } from '../components/WaitingList';

export function SyncScreen() {
  return (
    <Screen title="Sync">
      <SyncStatusCard />
      <ProblemList />
      <WaitingList />
      <Text center variant="caption" color="muted">
        Your work is saved on this phone first. It is sent by itself while the app is open and has a
        connection.
      </Text>
    </Screen>
  );
}
