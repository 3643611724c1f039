import type {
    AppStorePurchase,
    PlayStorePurchase,
    StoreProduct,
    StorePurchase,
} from '../../../../modules/store-billing';
import { type Entitlement, hasActiveStatus, NO_ENTITLEMENT, PAID_PLANS } from '../../../domain/entitlement';
import { findPlan, type Product, PRODUCT_IDS, type TrialPeriod } from '../../../domain/product';
import type { Timestamp } from '../../../domain/types';

type PurchaseTerms = Pick<Entitlement, 'status' | 'expiresAt' | 'willRenew'>;

const DAYS_PER_WEEK = 7;

/** Returns null for a duration that has no single unit, so that no trial is promised inaccurately. */
function parseTrialPeriod(duration: string): TrialPeriod | null {
    const monthsOrYears = /^P(\d+)([MY])$/.exec(duration);
    if (monthsOrYears) return { unit: monthsOrYears[2] === 'M' ? 'month' : 'year', count: Number(monthsOrYears[1]) };
    const [, weekCount = 0, dayCount = 0] = /^P(?:(\d+)W)?(?:(\d+)D)?$/.exec(duration) ?? [];
    const count = DAYS_PER_WEEK * Number(weekCount) + Number(dayCount);
    return count > 0 ? { unit: 'day', count } : null;
}

/** Returns the known products in display order. */
export function toProducts(storeProducts: readonly StoreProduct[]): Product[] {
    return PAID_PLANS.flatMap((plan) => {
        const storeProduct = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[plan]);
        if (!storeProduct) return [];
        const { productId, displayPrice, priceMicros, trialPeriod } = storeProduct;
        return { id: productId, plan, displayPrice, priceMicros, trial: parseTrialPeriod(trialPeriod ?? '') };
    });
}

/** `expiresAt` decides nothing here: it is in the past during a grace period and before a renewal is delivered. */
function getAppStoreTerms(purchase: AppStorePurchase): PurchaseTerms {
    const { expiresAt = null, revokedAt, renewalState, gracePeriodExpiresAt } = purchase;
    if (revokedAt !== undefined) return { status: 'expired', expiresAt: revokedAt, willRenew: false };
    const willRenew = purchase.willAutoRenew ?? expiresAt !== null;
    if (renewalState === 'inGracePeriod') {
        return { status: 'grace', expiresAt: gracePeriodExpiresAt ?? expiresAt, willRenew };
    }
    if (!purchase.isCurrentEntitlement && renewalState !== 'subscribed') {
        return { status: 'expired', expiresAt, willRenew: false };
    }
    return { status: purchase.isIntroductoryOffer ? 'trial' : 'active', expiresAt, willRenew };
}

/** Returns whether a subscription is past its date on the device while the App Store's view of it is unavailable. */
export function isRenewalUnknown(purchase: StorePurchase): boolean {
    if (purchase.store !== 'appStore' || purchase.isCurrentEntitlement) return false;
    return purchase.expiresAt !== undefined && purchase.revokedAt === undefined && purchase.renewalState === undefined;
}

/** Google Play's client reports no expiry, trial or grace period. */
function getPlayStoreTerms({ isSuspended, isAutoRenewing }: PlayStorePurchase): PurchaseTerms {
    if (isSuspended) return { status: 'expired', expiresAt: null, willRenew: false };
    return { status: 'active', expiresAt: null, willRenew: isAutoRenewing };
}

/** Prefers an active Lifetime purchase, then the latest active purchase, then the latest one that has ended. */
export function toEntitlement(purchases: readonly StorePurchase[], checkedAt: Timestamp): Entitlement {
    const entitlements = purchases
        .filter((purchase) => purchase.store === 'appStore' || purchase.isPurchased)
        .sort((first, second) => second.purchasedAt - first.purchasedAt)
        .flatMap((purchase) => {
            const plan = findPlan(purchase.productId);
            const terms = purchase.store === 'appStore' ? getAppStoreTerms(purchase) : getPlayStoreTerms(purchase);
            return plan ? { plan, ...terms, transactionId: purchase.transactionId, checkedAt } : [];
        });
    const activeEntitlements = entitlements.filter(hasActiveStatus);
    return (
        activeEntitlements.find(({ plan }) => plan === 'lifetime') ??
        activeEntitlements[0] ??
        entitlements[0] ?? { ...NO_ENTITLEMENT, checkedAt }
    );
}
