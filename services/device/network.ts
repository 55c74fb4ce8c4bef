import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/types/device';

export const network: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateObsolete = false;
    // `isInternetReachable` is ignored: the server may be on a network without internet access.
    const notify = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      notify(state);
    });
    void getNetworkStateAsync().then((state) => {
      if (!isInitialStateObsolete) notify(state);
    });
    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
