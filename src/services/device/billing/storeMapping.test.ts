import {
    buildAppStoreLifetime,
    buildAppStorePurchase,
    buildPlayStorePurchase,
    EXPIRES_AT,
    PURCHASED_AT,
} from '../../../../test/buildStorePurchase';
import { PRODUCT_IDS } from '../../../domain/product';
import { toEntitlement, toProducts } from './storeMapping';

const CHECKED_AT = PURCHASED_AT + 1000;
const mapPurchases = (...purchases) => toEntitlement(purchases, CHECKED_AT);

describe('toEntitlement', () => {
    it('returns no plan without purchases', () => {
        expect(mapPurchases()).toMatchObject({ plan: 'none', status: 'none', checkedAt: CHECKED_AT });
    });

    it('ignores an unknown product', () => {
        expect(mapPurchases(buildAppStorePurchase({ productId: 'other' })).plan).toBe('none');
    });

    it('maps a renewing subscription', () => {
        expect(mapPurchases(buildAppStorePurchase())).toEqual({
            plan: 'yearly',
            status: 'active',
            expiresAt: EXPIRES_AT,
            willRenew: true,
            transactionId: '2000000001',
            checkedAt: CHECKED_AT,
        });
    });

    it('maps an introductory offer to a trial', () => {
        expect(mapPurchases(buildAppStorePurchase({ isIntroductoryOffer: true })).status).toBe('trial');
    });

    it('keeps a cancelled subscription active without renewal', () => {
        expect(mapPurchases(buildAppStorePurchase({ willAutoRenew: false }))).toMatchObject({
            status: 'active',
            willRenew: false,
        });
    });

    it('maps a grace period with its own end date', () => {
        const purchase = buildAppStorePurchase({ renewalState: 'inGracePeriod', gracePeriodExpiresAt: EXPIRES_AT + 5 });
        expect(mapPurchases(purchase)).toMatchObject({ status: 'grace', expiresAt: EXPIRES_AT + 5 });
    });

    it('keeps a subscription active whose renewal transaction has not arrived', () => {
        const purchase = buildAppStorePurchase({ isCurrentEntitlement: false, expiresAt: CHECKED_AT - 1 });
        expect(mapPurchases(purchase).status).toBe('active');
    });

    it.each(['expired', 'inBillingRetryPeriod', 'revoked'])('maps renewalState=%s to expired', (renewalState) => {
        expect(mapPurchases(buildAppStorePurchase({ isCurrentEntitlement: false, renewalState })).status).toBe(
            'expired',
        );
    });

    it('maps Lifetime without expiry or renewal', () => {
        expect(mapPurchases(buildAppStoreLifetime())).toMatchObject({
            plan: 'lifetime',
            status: 'active',
            expiresAt: null,
            willRenew: false,
        });
    });

    it('ends a refunded purchase at the time of the refund', () => {
        const purchase = buildAppStoreLifetime({ isCurrentEntitlement: false, revokedAt: CHECKED_AT });
        expect(mapPurchases(purchase)).toMatchObject({ status: 'expired', expiresAt: CHECKED_AT });
    });

    it('prefers Lifetime to a later subscription', () => {
        expect(mapPurchases(buildAppStorePurchase(), buildAppStoreLifetime({ purchasedAt: 1 })).plan).toBe('lifetime');
    });

    it('prefers an active subscription to a later refunded Lifetime', () => {
        const refunded = buildAppStoreLifetime({
            purchasedAt: CHECKED_AT,
            isCurrentEntitlement: false,
            revokedAt: CHECKED_AT,
        });
        expect(mapPurchases(refunded, buildAppStorePurchase()).plan).toBe('yearly');
    });

    it('maps a Google Play subscription to active without expiry', () => {
        expect(mapPurchases(buildPlayStorePurchase())).toMatchObject({
            plan: 'monthly',
            status: 'active',
            expiresAt: null,
            willRenew: true,
        });
    });

    it('grants nothing for a pending Google Play purchase', () => {
        expect(mapPurchases(buildPlayStorePurchase({ isPurchased: false })).status).toBe('none');
    });

    it('maps a suspended Google Play subscription to expired', () => {
        expect(mapPurchases(buildPlayStorePurchase({ isSuspended: true })).status).toBe('expired');
    });
});

describe('toProducts', () => {
    const buildProduct = (productId, trialPeriod) => ({
        productId,
        displayPrice: '€1,00',
        priceMicros: 1e6,
        trialPeriod,
    });

    it('returns the known products in display order', () => {
        const storeProducts = [PRODUCT_IDS.lifetime, 'other', PRODUCT_IDS.yearly].map((id) => buildProduct(id));
        expect(toProducts(storeProducts).map(({ plan }) => plan)).toEqual(['yearly', 'lifetime']);
    });

    it.each([
        ['P3D', { unit: 'day', count: 3 }],
        ['P1W', { unit: 'day', count: 7 }],
        ['P4W2D', { unit: 'day', count: 30 }],
        ['P2M', { unit: 'month', count: 2 }],
        ['P1Y', { unit: 'year', count: 1 }],
        ['P1M3D', null],
        [null, null],
    ])('maps trialPeriod=%s', (trialPeriod, expectedTrial) => {
        expect(toProducts([buildProduct(PRODUCT_IDS.yearly, trialPeriod)])[0].trial).toEqual(expectedTrial);
    });
});
