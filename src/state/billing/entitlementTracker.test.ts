import { SLOW_DELAY_MS } from '../../../dev/billing/FakeBilling';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices } from '../../../test/fakes/createProServices';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { PRODUCT_IDS } from '../../domain/product';
import { ENTITLEMENT_CACHE_KEY } from '../../storage/entitlementFormat';
import { createCoreStore } from '../coreStore';
import { createBillingController } from './billingController';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createApp(services) {
    const store = createCoreStore(services);
    const billing = createBillingController({ services, store });
    return { billing, isPro: () => store.state.getState().isPro };
}

async function launchApp(services, elapsedMs = 0) {
    services.system.time = TEST_TIME + elapsedMs;
    const app = createApp(services);
    const stop = app.billing.start();
    await jest.advanceTimersByTimeAsync(0);
    return { ...app, stop };
}

/** Advances the system clock together with the timers. */
async function advanceTime(services, durationMs) {
    const offsetMs = services.system.getTime() - jest.now();
    services.system.getTime = () => jest.now() + offsetMs;
    await jest.advanceTimersByTimeAsync(durationMs);
}

function createOfflineProServices(plan = 'yearly', overrides = {}) {
    const services = createProServices(plan, overrides);
    services.billing.mode = 'offline';
    return services;
}

describe('launch', () => {
    it('is Pro from the cache before the store is asked', () => {
        expect(createApp(createProServices()).isPro()).toBe(true);
    });

    it('finds an existing purchase on a fresh install', async () => {
        const services = createProServices();
        services.secureStorage.values.clear();
        expect((await launchApp(services)).isPro()).toBe(true);
    });

    it.each([
        [DAY_MS - 1, 0],
        [DAY_MS, 1],
    ])('%i ms after the last check asks the store %i times', async (elapsedMs, expectedCount) => {
        const services = createProServices();
        await launchApp(services, elapsedMs);
        expect(services.billing.entitlementCheckCount).toBe(expectedCount);
    });

    it('asks the store once a day for a free user too', async () => {
        const services = createFakeServices();
        await launchApp(services);
        await launchApp(services, HOUR_MS);
        expect(services.billing.entitlementCheckCount).toBe(1);
    });

    it('replaces a damaged cache with the answer of the store', async () => {
        const services = createProServices();
        services.secureStorage.values.set(ENTITLEMENT_CACHE_KEY, '{');
        expect((await launchApp(services)).isPro()).toBe(true);
    });

    it('keeps the cache when secure storage is locked and the store is offline', async () => {
        const services = createOfflineProServices();
        services.secureStorage.read = () => {
            throw new Error('The keychain is locked');
        };
        await launchApp(services);
        expect(services.secureStorage.writtenKeys).toEqual([]);
    });
});

describe('offline', () => {
    it.each([
        [7 * DAY_MS - 1, true],
        [7 * DAY_MS, false],
    ])('%i ms after the last check has isPro=%s', async (elapsedMs, expected) => {
        expect((await launchApp(createOfflineProServices(), elapsedMs)).isPro()).toBe(expected);
    });

    it('reports that a connection is needed after 7 days', async () => {
        const app = await launchApp(createOfflineProServices(), 7 * DAY_MS);
        expect(app.billing.state.getState().needsConnection).toBe(true);
    });

    it('is Pro again on the first foreground with a connection', async () => {
        const services = createOfflineProServices();
        const app = await launchApp(services, 8 * DAY_MS);
        services.billing.mode = 'success';
        services.system.setForeground(true);
        await jest.advanceTimersByTimeAsync(0);
        expect(app.isPro()).toBe(true);
    });

    it('stays Pro past expiresAt while a renewal has not been seen', async () => {
        const services = createOfflineProServices('monthly', { expiresAt: TEST_TIME + DAY_MS });
        expect((await launchApp(services, 3 * DAY_MS)).isPro()).toBe(true);
    });

    it('honours a grace period', async () => {
        const services = createOfflineProServices('monthly', { status: 'grace', expiresAt: TEST_TIME + 3 * DAY_MS });
        expect((await launchApp(services, 2 * DAY_MS)).isPro()).toBe(true);
    });

    it.each([
        [DAY_MS - 1, true],
        [DAY_MS, false],
    ])('%i ms into the last day of a cancelled subscription has isPro=%s', async (elapsedMs, expected) => {
        const services = createOfflineProServices('monthly', { willRenew: false, expiresAt: TEST_TIME + DAY_MS });
        expect((await launchApp(services, elapsedMs)).isPro()).toBe(expected);
    });
});

describe('clock changes', () => {
    it('does not bring Pro back when the clock is set back', async () => {
        const services = createOfflineProServices();
        await launchApp(services, 8 * DAY_MS);
        expect((await launchApp(services, 0)).isPro()).toBe(false);
    });

    it('keeps counting offline days after the clock is set back', async () => {
        const services = createOfflineProServices();
        await launchApp(services, 6 * DAY_MS);
        await launchApp(services, -365 * DAY_MS);
        expect((await launchApp(services, -364 * DAY_MS)).isPro()).toBe(false);
    });

    it('does not lock out a user whose clock is corrected backwards', async () => {
        expect((await launchApp(createOfflineProServices(), -HOUR_MS)).isPro()).toBe(true);
    });
});

describe('while the app is open', () => {
    it('ends a cancelled subscription at expiresAt', async () => {
        const services = createOfflineProServices('monthly', { willRenew: false, expiresAt: TEST_TIME + 90_000 });
        const app = await launchApp(services);
        await advanceTime(services, 89_999);
        expect(app.isPro()).toBe(true);
        await advanceTime(services, 1);
        expect(app.isPro()).toBe(false);
    });

    it('finds a lapse at the daily check', async () => {
        const services = createProServices();
        const app = await launchApp(services);
        services.billing.account.entitlement = { ...services.billing.account.entitlement, status: 'expired' };
        await advanceTime(services, DAY_MS);
        expect(app.isPro()).toBe(false);
    });

    it('applies a refund at once', async () => {
        const services = createProServices('lifetime');
        const app = await launchApp(services);
        services.billing.setPlan('expired');
        await jest.advanceTimersByTimeAsync(0);
        expect(app.isPro()).toBe(false);
    });

    it('asks the store on a forced recheck within 24 hours', async () => {
        const services = createProServices();
        await createApp(services).billing.recheck();
        expect(services.billing.entitlementCheckCount).toBe(1);
    });

    it('ignores a slow check that resolves after a purchase', async () => {
        const services = createFakeServices();
        services.billing.mode = 'slow';
        const app = await launchApp(services);
        services.billing.mode = 'success';
        await app.billing.purchase(PRODUCT_IDS.lifetime);
        await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS);
        expect(app.isPro()).toBe(true);
    });

    it('leaves no timer after it is stopped', async () => {
        (await launchApp(createProServices())).stop();
        expect(jest.getTimerCount()).toBe(0);
    });
});
