import { addNetworkStateListener } from 'expo-network';

import type { SubscribeToNetwork } from '../domain/network-recovery';

export const subscribeToDeviceNetwork: SubscribeToNetwork = (listener) => {
  addNetworkStateListener(({ isConnected, isInternetReachable }) => {
    if (isInternetReachable) listener('internet');
    else listener(isConnected ? 'local' : 'none');
  });
};
