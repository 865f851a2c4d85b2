import { getNetworkStateAsync } from 'expo-network';

import type { NetworkStatus } from './weatherServices';

export const deviceNetwork: NetworkStatus = {
  async isOffline() {
    // Either flag is undefined when the system cannot tell; the request then decides.
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected === false || isInternetReachable === false;
  },
};
