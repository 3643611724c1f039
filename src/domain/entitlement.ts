import type { Timestamp } from './types';

export const PAID_PLANS = ['yearly', 'monthly', 'lifetime'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLANS = ['none', ...PAID_PLANS] as const;
export type Plan = (typeof PLANS)[number];

export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

/** What the store said about the user's purchase at `checkedAt`. */
export interface Entitlement {
    plan: Plan;
    status: EntitlementStatus;
    /** Null for Lifetime, and on Google Play, which reports no expiry. */
    expiresAt: Timestamp | null;
    /** False for Lifetime and for a cancelled subscription. */
    willRenew: boolean;
    transactionId: string;
    /** 0 until the store has answered once. */
    checkedAt: Timestamp;
}

export const NO_ENTITLEMENT: Entitlement = {
    plan: 'none',
    status: 'none',
    expiresAt: null,
    willRenew: false,
    transactionId: '',
    checkedAt: 0,
};

/** Returns whether the store granted Pro when it was checked, regardless of the time since. */
export function hasActiveStatus({ status }: Entitlement): boolean {
    return status === 'trial' || status === 'active' || status === 'grace';
}

export function isSubscription(plan: Plan): boolean {
    return plan === 'monthly' || plan === 'yearly';
}

/**
 * Returns when a cancelled subscription ends, otherwise null. One that renews outlives its `expiresAt`, because the
 * device may not have seen the renewal yet.
 */
export function getLapseTime({ willRenew, expiresAt, checkedAt }: Entitlement): Timestamp | null {
    return willRenew || expiresAt === null || expiresAt <= checkedAt ? null : expiresAt;
}
