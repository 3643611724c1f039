import type { AppStorePurchase, PlayStorePurchase } from '../modules/store-billing';
import { PRODUCT_IDS } from '../src/domain/product';

export const PURCHASED_AT = Date.UTC(2027, 0, 10);
export const EXPIRES_AT = Date.UTC(2028, 0, 10);

/** Builds a renewing Yearly subscription unless `overrides` says otherwise. */
export function buildAppStorePurchase(overrides: Partial<AppStorePurchase> = {}): AppStorePurchase {
    return {
        store: 'appStore',
        productId: PRODUCT_IDS.yearly,
        transactionId: '2000000001',
        purchasedAt: PURCHASED_AT,
        isCurrentEntitlement: true,
        isIntroductoryOffer: false,
        expiresAt: EXPIRES_AT,
        renewalState: 'subscribed',
        willAutoRenew: true,
        ...overrides,
    };
}

export function buildAppStoreLifetime(overrides: Partial<AppStorePurchase> = {}) {
    const subscriptionFields = { expiresAt: undefined, renewalState: undefined, willAutoRenew: undefined };
    return buildAppStorePurchase({
        productId: PRODUCT_IDS.lifetime,
        transactionId: '2000000002',
        ...subscriptionFields,
        ...overrides,
    });
}

/** Builds a renewing Monthly subscription unless `overrides` says otherwise. */
export function buildPlayStorePurchase(overrides: Partial<PlayStorePurchase> = {}): PlayStorePurchase {
    return {
        store: 'playStore',
        productId: PRODUCT_IDS.monthly,
        transactionId: 'GPA.0000-0000-0000-00001',
        purchasedAt: PURCHASED_AT,
        isPurchased: true,
        isSuspended: false,
        isAutoRenewing: true,
        ...overrides,
    };
}
