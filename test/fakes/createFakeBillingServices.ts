export function createFakeBillingServices() {
    return {};
}
