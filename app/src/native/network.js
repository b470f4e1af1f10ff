import NetInfo from '@react-native-community/netinfo';
import { onNetworkSwitch } from './networkSwitch';

/**
 * Tells `listener` whether the phone has any network, and says `true` again each time the server
 * comes back within reach. One watcher at a time: configuring NetInfo drops its earlier listeners.
 */
export function watchConnection(serverUrl, listener) {
  let watching = true;
  NetInfo.configure({
    reachabilityShouldRun: () => watching,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // Android's own verdict is about the internet, and the server may be on the venue's network.
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });

  let last = null;
  const stopStates = NetInfo.addEventListener((state) => {
    const now = { online: state.isConnected !== false, reachable: state.isInternetReachable };
    const changed = now.online !== last?.online;
    const returned = now.online && now.reachable && !last?.reachable;
    last = now;
    // NetInfo delivers its first state even after unsubscribing.
    if (watching && (changed || returned)) listener(now.online);
  });
  const stopSwitches = onNetworkSwitch(NetInfo.refresh);

  return () => {
    watching = false;
    stopStates();
    stopSwitches();
    NetInfo.configure({ reachabilityShouldRun: () => false });
  };
}
