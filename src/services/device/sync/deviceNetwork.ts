import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkService } from '../../sync';

/** Uses `isConnected`, not `isInternetReachable`: a directory can sync over a local network. */
export const deviceNetwork: NetworkService = {
    async isOnline() {
        const { isConnected } = await getNetworkStateAsync();
        return isConnected !== false;
    },
    subscribeToReconnect(listener) {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) listener();
        });
        return () => subscription.remove();
    },
};
