import { useEffect } from 'react';
import { useTeamQuery } from '../hooks/device';
import { closeDevice, openDevice, useDeviceStore } from '../stores/deviceStore';
import { useSession } from '../stores/sessionStore';
import { connectDevice } from './connectDevice';
import { forgetDeviceQueries } from './queryClient';
import { StoreProblem } from './StoreProblem';

function TeamGate({ children }) {
  const team = useTeamQuery();
  if (team.data) return children;
  return team.error ? <StoreProblem error={team.error} /> : null;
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

  if (error) return <StoreProblem error={error} />;
  return device && <TeamGate>{children}</TeamGate>;
}
