import type { BillingServices } from '../../billing';

export function createDeviceBillingServices(): BillingServices {
    return {};
}
