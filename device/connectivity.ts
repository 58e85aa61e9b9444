import NetInfo from '@react-native-community/netinfo';

import { API_PREFIX } from '@/contract/call';

/** Reports whether the backend can be reached, now and on every change. */
export function watchConnectivity(apiAddress: string, onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiAddress}${API_PREFIX}/health`,
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShortTimeout: 3_000,
    // The system only knows whether there is internet, not whether the backend answers.
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected === false ? false : isInternetReachable;
    if (typeof online === 'boolean') onChange(online);
  });
}

/** Probes now, without waiting for the next turn. */
export function checkConnectivity(): void {
  void NetInfo.refresh();
}
