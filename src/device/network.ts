import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '@/ports/system';

/** An unknown state counts as online, so that a send is at least tried. */
function isOnlineState({ isConnected, isInternetReachable }: NetworkState): boolean {
    return isInternetReachable ?? isConnected ?? true;
}

export function createNetworkMonitor(): NetworkMonitor {
    return {
        isOnline: async () => isOnlineState(await getNetworkStateAsync()),
        onConnectivityChange(listener) {
            const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
            return () => subscription.remove();
        },
    };
}
