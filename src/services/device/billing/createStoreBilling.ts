import type { StoreBillingModule } from '../../../../modules/store-billing';
import type { Entitlement } from '../../../domain/entitlement';
import { PRODUCT_IDS } from '../../../domain/product';
import type { Timestamp } from '../../../domain/types';
import type { Billing } from '../../billing';
import { isRenewalUnknown, toEntitlement, toProducts } from './storeMapping';

export interface StoreBillingDependencies {
    nativeModule: StoreBillingModule;
    isOnline(): Promise<boolean>;
    getTime(): Timestamp;
}

export function createStoreBilling({ nativeModule, isOnline, getTime }: StoreBillingDependencies): Billing {
    const productIds = Object.values(PRODUCT_IDS);

    /**
     * Both stores answer offline from a copy on the device, which misses renewals and follows the device's clock.
     * Only Lifetime depends on neither, so any other offline answer is an error and the app's own cache applies.
     */
    async function currentEntitlement(): Promise<Entitlement> {
        const purchases = await nativeModule.getPurchases(productIds);
        const entitlement = toEntitlement(purchases, getTime());
        const { plan, status, transactionId } = entitlement;
        if (plan === 'lifetime' && status === 'active') return entitlement;
        if (!(await isOnline())) throw new Error(`The device is offline, so status=${status} cannot be confirmed`);
        if (purchases.some((purchase) => purchase.transactionId === transactionId && isRenewalUnknown(purchase))) {
            throw new Error(`The App Store returned no renewal state for the expired plan=${plan}`);
        }
        return entitlement;
    }

    return {
        currentEntitlement,
        async getProducts() {
            const products = toProducts(await nativeModule.getProducts(productIds));
            if (products.length === 0) throw new Error(`The store returned none of productIds=${productIds.join()}`);
            return products;
        },
        async purchase(productId) {
            const result = await nativeModule.purchase(productId);
            if (result.status !== 'purchased') return result;
            return { status: 'purchased', entitlement: toEntitlement([result.purchase], getTime()) };
        },
        async restore() {
            if (!(await nativeModule.syncPurchases())) return { status: 'cancelled' };
            return { status: 'completed', entitlement: await currentEntitlement() };
        },
        subscribeToEntitlementChanges(listener) {
            const subscription = nativeModule.addListener('onPurchasesChanged', listener);
            return () => subscription.remove();
        },
    };
}
