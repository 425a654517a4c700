import NetInfo from '@react-native-community/netinfo';
import { distinctUntilChanged, Observable } from 'rxjs';
import type { NetworkMonitor } from '../services/network.ts';

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default the library probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  const states = new Observable<boolean>((subscriber) =>
    // Null means unknown, which is worth a try.
    NetInfo.addEventListener((state) =>
      subscriber.next(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  return { observeIsOnline: () => states.pipe(distinctUntilChanged()) };
}
