import type { BillingServices } from '../../src/services/billing';

export function createBrowserBillingServices(parameters: URLSearchParams): BillingServices {
    return {};
}
