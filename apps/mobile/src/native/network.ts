import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../services/device';

/** An unknown state counts as connected, which leaves the decision to the next request. */
function getIsConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export const nativeNetwork: NetworkService = {
  getIsConnected: () => getNetworkStateAsync().then(getIsConnected, () => true),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(getIsConnected(state)));
    return () => subscription.remove();
  },
};
