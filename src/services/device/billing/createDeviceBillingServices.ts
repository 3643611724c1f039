import { getNetworkStateAsync } from 'expo-network';

import { requireStoreBillingModule } from '../../../../modules/store-billing';
import type { BillingServices } from '../../billing';
import { createStoreBilling } from './createStoreBilling';

async function isOnline(): Promise<boolean> {
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable !== false;
}

export function createDeviceBillingServices(): BillingServices {
    return { billing: createStoreBilling({ nativeModule: requireStoreBillingModule(), isOnline, getTime: Date.now }) };
}
