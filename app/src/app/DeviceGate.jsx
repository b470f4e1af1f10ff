import { useEffect } from 'react';
import { Button, EmptyState } from '../design-system';
import { useTeamQuery } from '../hooks/device';
import { closeDevice, openDevice, useDeviceStore } from '../stores/deviceStore';
import { endSession, useSession } from '../stores/sessionStore';
import { connectDevice } from './connectDevice';
import { forgetDeviceQueries } from './queryClient';

function StoreProblem({ error, onRetry }) {
  return (
    <EmptyState
      icon="database-alert-outline"
      tone="danger"
      title="Your records could not be opened"
      message={error.message}
      action={{ label: 'Try again', onPress: onRetry }}
    >
      <Button variant="quiet" label="Sign out" onPress={endSession} />
    </EmptyState>
  );
}

function TeamGate({ children }) {
  const team = useTeamQuery();
  if (team.data) return children;
  return team.error ? <StoreProblem error={team.error} onRetry={team.refetch} /> : null;
}

/** Opens the signed-in account's store, and shows `children` once it can be read. */
export function DeviceGate({ children }) {
  const { serverUrl, token, member, organisation } = useSession();
  const { device, error } = useDeviceStore();

  useEffect(() => {
    openDevice({ serverUrl, token, member, organisation });
    return () => {
      closeDevice().then(forgetDeviceQueries);
    };
  }, [serverUrl, token, member, organisation]);

  useEffect(() => (device ? connectDevice(device, serverUrl) : undefined), [device, serverUrl]);

  if (error)
    return <StoreProblem error={error} onRetry={() => openDevice(useSession.getState())} />;
  return device && <TeamGate>{children}</TeamGate>;
}
