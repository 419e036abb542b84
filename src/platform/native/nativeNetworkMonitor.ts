import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../network';

/** Any connection counts as online, because a plant's network may reach the server but not the internet. */
export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnectivity(listener) {
      // NetInfo also reports changes of signal strength, which must not restart a sync.
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
