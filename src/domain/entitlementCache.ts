import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement, getLapseTime, hasActiveStatus } from './entitlement';
import type { Timestamp } from './types';

const RECHECK_INTERVAL_MS = millisecondsInDay;
const MAX_OFFLINE_AGE_MS = 7 * millisecondsInDay;

/** The store's last answer and its age. */
export interface EntitlementCache {
    entitlement: Entitlement;
    /** The time since `entitlement.checkedAt`. It never decreases, so setting the clock back does not extend Pro. */
    ageMs: number;
    /** The clock's value when `ageMs` was last updated. */
    observedAt: Timestamp;
}

export function createEntitlementCache(entitlement: Entitlement, now: Timestamp): EntitlementCache {
    return { entitlement: { ...entitlement, checkedAt: now }, ageMs: 0, observedAt: now };
}

export function updateCacheAge(cache: EntitlementCache, now: Timestamp): EntitlementCache {
    return { ...cache, ageMs: cache.ageMs + Math.max(0, now - cache.observedAt), observedAt: now };
}

/** Returns the cache age at which a cancelled subscription ends, or Infinity. */
function getExpiryAge(entitlement: Entitlement): number {
    return (getLapseTime(entitlement) ?? Infinity) - entitlement.checkedAt;
}

export function hasCancellationTakenEffect({ entitlement, ageMs }: EntitlementCache): boolean {
    return ageMs >= getExpiryAge(entitlement);
}

/** Returns how long `cache` still grants Pro without a new answer from the store; 0 when it does not. */
export function getRemainingProMs({ entitlement, ageMs }: EntitlementCache): number {
    if (!hasActiveStatus(entitlement)) return 0;
    return Math.max(0, Math.min(MAX_OFFLINE_AGE_MS, getExpiryAge(entitlement)) - ageMs);
}

export function isRecheckDue(cache: EntitlementCache): boolean {
    return cache.ageMs >= RECHECK_INTERVAL_MS || hasCancellationTakenEffect(cache);
}
