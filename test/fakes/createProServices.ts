import { createFakeEntitlement, type FakePlan } from '../../dev/billing/FakeBilling';
import type { Entitlement } from '../../src/domain/entitlement';
import { createEntitlementCache } from '../../src/domain/entitlementCache';
import { ENTITLEMENT_CACHE_KEY, entitlementCacheFormat } from '../../src/storage/entitlementFormat';
import { createFakeServices, type FakeServices } from './createFakeServices';

/** Puts `plan` in the fake store and in the cache, as an earlier launch would. Call it before building the app store. */
export function seedPlan(services: FakeServices, plan: FakePlan, overrides: Partial<Entitlement> = {}) {
    const now = services.system.getTime();
    const entitlement = { ...createFakeEntitlement(plan, now), ...overrides };
    const cache = createEntitlementCache(entitlement, now);
    services.billing.account = { entitlement, pendingPlan: null };
    services.secureStorage.values.set(ENTITLEMENT_CACHE_KEY, entitlementCacheFormat.encode(cache));
    return services;
}

/** Returns fake services on which the app is Pro from its first frame. */
export function createProServices(plan: FakePlan = 'yearly', overrides: Partial<Entitlement> = {}) {
    return seedPlan(createFakeServices(), plan, overrides);
}
