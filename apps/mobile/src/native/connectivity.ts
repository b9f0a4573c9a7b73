import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services/connectivity';

export function createNativeConnectivity(): Connectivity {
  // The reachability probe would contact a third party, and requests report their own failures.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, so that the first requests are not held back.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
