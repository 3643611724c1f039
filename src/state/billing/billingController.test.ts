import { createFakeEntitlement } from '../../../dev/billing/FakeBilling';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices, seedPlan } from '../../../test/fakes/createProServices';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { PRODUCT_IDS } from '../../domain/product';
import { createCoreStore } from '../coreStore';
import { createBillingController } from './billingController';

function createApp(mode = 'success', services = createFakeServices()) {
    services.billing.mode = mode;
    const store = createCoreStore(services);
    const billing = createBillingController({ services, store });
    return { services, billing, isPro: () => store.state.getState().isPro };
}

describe('fetchCatalog', () => {
    it('marks the catalog unavailable offline', async () => {
        const { billing } = createApp('offline');
        expect((await billing.fetchCatalog()).status).toBe('unavailable');
    });

    it('has no trial for a former subscriber', async () => {
        const { billing } = createApp('success', seedPlan(createFakeServices(), 'expired'));
        expect((await billing.fetchCatalog()).products.map(({ trial }) => trial)).toEqual([null, null, null]);
    });
});

describe('purchase', () => {
    it.each(Object.values(PRODUCT_IDS))('unlocks Pro with %s', async (productId) => {
        const { billing, isPro } = createApp();
        expect(await billing.purchase(productId)).toBe('purchased');
        expect(isPro()).toBe(true);
    });

    it('is remembered at the next offline launch', async () => {
        const { billing, services } = createApp();
        await billing.purchase(PRODUCT_IDS.monthly);
        expect(createApp('offline', services).isPro()).toBe(true);
    });

    it('unlocks Pro when the cache cannot be written', async () => {
        const { billing, services, isPro } = createApp();
        services.secureStorage.writeError = new Error('The keychain is unavailable');
        await billing.purchase(PRODUCT_IDS.monthly);
        expect(isPro()).toBe(true);
    });

    it.each([
        ['cancel', 'cancelled'],
        ['declined', 'failed'],
        ['offline', 'failed'],
    ])('changes nothing with billingMode=%s', async (mode, expectedOutcome) => {
        const { billing, services } = createApp(mode);
        const initialState = billing.state.getState();
        expect(await billing.purchase(PRODUCT_IDS.yearly)).toBe(expectedOutcome);
        expect(billing.state.getState()).toEqual(initialState);
        expect(services.secureStorage.writtenKeys).toEqual([]);
    });

    it('fails when the store returns an owned subscription that is suspended', async () => {
        const { billing, services } = createApp();
        const entitlement = createFakeEntitlement('expired', TEST_TIME);
        services.billing.purchase = async () => ({ status: 'purchased', entitlement });
        expect(await billing.purchase(PRODUCT_IDS.yearly)).toBe('failed');
    });

    it('buys once on a double tap', async () => {
        const { billing, services } = createApp();
        const outcomes = await Promise.all([
            billing.purchase(PRODUCT_IDS.yearly),
            billing.purchase(PRODUCT_IDS.yearly),
        ]);
        expect(outcomes).toEqual(['purchased', 'busy']);
        expect(services.billing.purchaseCount).toBe(1);
    });

    it('grants nothing while pending', async () => {
        const { billing, isPro } = createApp('pending');
        expect(await billing.purchase(PRODUCT_IDS.yearly)).toBe('pending');
        expect(isPro()).toBe(false);
    });

    it('clears the pending state when the purchase is approved', async () => {
        const { billing, services } = createApp('pending');
        await billing.purchase(PRODUCT_IDS.yearly);
        services.billing.approvePendingPurchase();
        await billing.recheck();
        expect(billing.state.getState()).toMatchObject({ hasPendingPurchase: false, entitlement: { plan: 'yearly' } });
    });
});

describe('restore', () => {
    it('unlocks a purchase made on another device', async () => {
        const { billing, services, isPro } = createApp();
        services.billing.setPlan('lifetime');
        expect(await billing.restore()).toBe('restored');
        expect(isPro()).toBe(true);
    });

    it.each(['none', 'expired'])('finds nothing with plan=%s', async (plan) => {
        const { billing } = createApp('success', seedPlan(createFakeServices(), plan));
        expect(await billing.restore()).toBe('nothingToRestore');
    });

    it.each([
        ['offline', 'failed'],
        ['cancel', 'cancelled'],
    ])('keeps Pro with billingMode=%s', async (mode, expectedOutcome) => {
        const { billing, isPro } = createApp(mode, createProServices());
        expect(await billing.restore()).toBe(expectedOutcome);
        expect(isPro()).toBe(true);
    });
});
