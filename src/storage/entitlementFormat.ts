import * as v from 'valibot';

import { type Entitlement, ENTITLEMENT_STATUSES, PLANS } from '../domain/entitlement';
import type { EntitlementCache } from '../domain/entitlementCache';
import { timestampSchema } from './schemas';
import { createVersionedFormat } from './versionedFormat';

const MAX_TRANSACTION_ID_LENGTH = 256;

/** The key of the cache in `secureStorage`. */
export const ENTITLEMENT_CACHE_KEY = 'entitlement';

export const entitlementSchema: v.GenericSchema<unknown, Entitlement> = v.object({
    plan: v.picklist(PLANS),
    status: v.picklist(ENTITLEMENT_STATUSES),
    expiresAt: v.nullable(timestampSchema),
    willRenew: v.boolean(),
    transactionId: v.pipe(v.string(), v.maxLength(MAX_TRANSACTION_ID_LENGTH)),
    checkedAt: timestampSchema,
});

export const entitlementCacheFormat = createVersionedFormat<EntitlementCache>(
    1,
    v.object({ entitlement: entitlementSchema, ageMs: v.pipe(v.number(), v.minValue(0)), observedAt: timestampSchema }),
);
