import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement, hasActiveStatus } from './entitlement';
import type { Timestamp } from './types';

const VALIDITY_AFTER_EXPIRY_MS = 7 * millisecondsInDay;
/** Applies when the store reports no expiry: one billing month and a few days for the phone to check again. */
const VALIDITY_AFTER_CHECK_MS = 35 * millisecondsInDay;

/** Returns a phone's entitlement as the desktop honours it at `now`: `expired` once it is too old to trust. */
export function getHonouredEntitlement(entitlement: Entitlement, now: Timestamp): Entitlement {
    const { plan, expiresAt, checkedAt } = entitlement;
    if (plan === 'lifetime' || !hasActiveStatus(entitlement)) return entitlement;
    const validUntil = expiresAt === null ? checkedAt + VALIDITY_AFTER_CHECK_MS : expiresAt + VALIDITY_AFTER_EXPIRY_MS;
    return now <= validUntil ? entitlement : { ...entitlement, status: 'expired' };
}
