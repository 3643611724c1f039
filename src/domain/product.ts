import { PAID_PLANS, type PaidPlan } from './entitlement';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
    yearly: 'daubly_pro_yearly',
    monthly: 'daubly_pro_monthly',
    lifetime: 'daubly_pro_lifetime',
};

export interface TrialPeriod {
    unit: 'day' | 'month' | 'year';
    count: number;
}

export interface Product {
    id: string;
    plan: PaidPlan;
    /** The store's own text for the price, in the user's currency. */
    displayPrice: string;
    /** The price in millionths of the currency unit. */
    priceMicros: number;
    /** Null unless the user is eligible for a free trial. */
    trial: TrialPeriod | null;
}

export function findPlan(productId: string): PaidPlan | undefined {
    return PAID_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** Returns what Yearly saves over twelve months of Monthly, rounded down; 0 when either is missing or it saves nothing. */
export function getYearlySavingPercent(products: readonly Product[]): number {
    const yearly = products.find(({ plan }) => plan === 'yearly');
    const monthly = products.find(({ plan }) => plan === 'monthly');
    if (!yearly || !monthly) return 0;
    const twelveMonthsMicros = 12 * monthly.priceMicros;
    const savingMicros = twelveMonthsMicros - yearly.priceMicros;
    return savingMicros > 0 ? Math.floor((100 * savingMicros) / twelveMonthsMicros) : 0;
}
