import { buildAppStoreLifetime, buildAppStorePurchase, PURCHASED_AT } from '../../../../test/buildStorePurchase';
import { PRODUCT_IDS } from '../../../domain/product';
import { createStoreBilling } from './createStoreBilling';

function createBilling({ purchases = [], isOnline = true, ...nativeMethods } = {}) {
    const nativeModule = { getPurchases: async () => purchases, syncPurchases: async () => true, ...nativeMethods };
    return createStoreBilling({ nativeModule, isOnline: async () => isOnline, getTime: () => PURCHASED_AT });
}

describe('currentEntitlement', () => {
    it('rejects offline instead of reporting a subscription that may have renewed', async () => {
        const purchases = [buildAppStorePurchase({ isCurrentEntitlement: false, renewalState: 'expired' })];
        await expect(createBilling({ purchases, isOnline: false }).currentEntitlement()).rejects.toThrow('offline');
    });

    it('confirms Lifetime offline', async () => {
        const billing = createBilling({ purchases: [buildAppStoreLifetime()], isOnline: false });
        expect(await billing.currentEntitlement()).toMatchObject({ plan: 'lifetime', status: 'active' });
    });

    it('rejects when an expired subscription has no renewal state', async () => {
        const purchases = [buildAppStorePurchase({ isCurrentEntitlement: false, renewalState: undefined })];
        await expect(createBilling({ purchases }).currentEntitlement()).rejects.toThrow('no renewal state');
    });

    it('reports an expiry that the store confirms', async () => {
        const purchases = [buildAppStorePurchase({ isCurrentEntitlement: false, renewalState: 'expired' })];
        expect((await createBilling({ purchases }).currentEntitlement()).status).toBe('expired');
    });

    it('never shows the sign-in prompt', async () => {
        const syncPurchases = jest.fn();
        await createBilling({ syncPurchases }).currentEntitlement();
        expect(syncPurchases).not.toHaveBeenCalled();
    });
});

it('rejects an empty product list', async () => {
    await expect(createBilling({ getProducts: async () => [] }).getProducts()).rejects.toThrow('none of productIds');
});

it('maps a completed purchase without querying the store again', async () => {
    const purchase = async () => ({ status: 'purchased', purchase: buildAppStorePurchase() });
    const result = await createBilling({ purchase }).purchase(PRODUCT_IDS.yearly);
    expect(result).toMatchObject({ status: 'purchased', entitlement: { plan: 'yearly', status: 'active' } });
});

it('restores the purchases of the store account', async () => {
    const result = await createBilling({ purchases: [buildAppStorePurchase()] }).restore();
    expect(result).toMatchObject({ status: 'completed', entitlement: { plan: 'yearly' } });
});

it('reports a cancelled sign-in during restore', async () => {
    expect(await createBilling({ syncPurchases: async () => false }).restore()).toEqual({ status: 'cancelled' });
});

it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    const unsubscribe = createBilling({ addListener: () => ({ remove }) }).subscribeToEntitlementChanges(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
});
