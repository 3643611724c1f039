import { millisecondsInHour } from 'date-fns/constants';

import { type Entitlement, hasActiveStatus } from '../../domain/entitlement';
import {
    createEntitlementCache,
    type EntitlementCache,
    getRemainingProMs,
    isRecheckDue,
    updateCacheAge,
} from '../../domain/entitlementCache';
import type { BillingServices } from '../../services/billing';
import type { CoreServices, Unsubscribe } from '../../services/core';
import { ENTITLEMENT_CACHE_KEY, entitlementCacheFormat } from '../../storage/entitlementFormat';
import { createWriteQueue } from '../../storage/writeQueue';

/** While the app stays open, the longest wait before the cache's age is updated and a failed recheck is retried. */
const MAX_TIMER_DELAY_MS = millisecondsInHour;

type TrackerServices = BillingServices & Pick<CoreServices, 'system' | 'secureStorage'>;

export interface EntitlementTracker {
    /** Replaces the cache with an answer that the store has just given. */
    applyEntitlement(entitlement: Entitlement): void;
    /** Asks the store now. Resolves to false, keeping the cache, when the store is unreachable. */
    recheck(): Promise<boolean>;
    /** Updates the cache's age, and asks the store only if the last answer is 24 hours old or has run out. */
    recheckIfDue(): Promise<void>;
    start(): Unsubscribe;
}

/** An unreadable cache counts as absent: the store's next answer replaces it. */
function readCache({ system, secureStorage }: TrackerServices): EntitlementCache | null {
    try {
        const text = secureStorage.read(ENTITLEMENT_CACHE_KEY);
        if (text === undefined) return null;
        const result = entitlementCacheFormat.decode(text);
        if (result.status !== 'ok') throw new Error(`Decoding returned status=${result.status}`);
        return updateCacheAge(result.value, system.getTime());
    } catch (error) {
        system.logError('Reading the entitlement cache failed', error);
        return null;
    }
}

/** Keeps the cached entitlement current. Calls `onChange` with the stored cache, if any, before it returns. */
export function createEntitlementTracker(
    services: TrackerServices,
    onChange: (cache: EntitlementCache) => void,
): EntitlementTracker {
    const { billing, system } = services;
    const writeQueue = createWriteQueue(services.secureStorage);
    let cache = readCache(services);
    /** Incremented by every request and answer, so that a slow response never replaces a newer one. */
    let revision = 0;
    let dueRecheck: Promise<unknown> | null = null;
    let isStarted = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
        clearTimeout(timer);
        if (!isStarted || !cache || !hasActiveStatus(cache.entitlement)) return;
        const remainingMs = getRemainingProMs(cache);
        const delayMs = remainingMs > 0 ? Math.min(remainingMs, MAX_TIMER_DELAY_MS) : MAX_TIMER_DELAY_MS;
        timer = setTimeout(() => void recheckIfDue(), delayMs);
    }

    function saveCache(updatedCache: EntitlementCache): void {
        cache = updatedCache;
        writeQueue
            .write(ENTITLEMENT_CACHE_KEY, entitlementCacheFormat.encode(updatedCache))
            .catch((error: unknown) => system.logError('Writing the entitlement cache failed', error));
        restartTimer();
        onChange(updatedCache);
    }

    function applyEntitlement(entitlement: Entitlement): void {
        revision += 1;
        saveCache(createEntitlementCache(entitlement, system.getTime()));
    }

    async function recheck(): Promise<boolean> {
        revision += 1;
        const requestRevision = revision;
        try {
            const entitlement = await billing.currentEntitlement();
            if (revision === requestRevision) applyEntitlement(entitlement);
            return true;
        } catch (error) {
            system.logError('Checking the entitlement failed', error);
            return false;
        }
    }

    function saveCacheAge(): void {
        if (cache) saveCache(updateCacheAge(cache, system.getTime()));
    }

    async function recheckIfDue(): Promise<void> {
        saveCacheAge();
        if (cache && !isRecheckDue(cache)) return;
        dueRecheck ??= recheck().finally(() => (dueRecheck = null));
        await dueRecheck;
    }

    function start(): Unsubscribe {
        isStarted = true;
        void recheckIfDue();
        const unsubscribeFromStore = billing.subscribeToEntitlementChanges(() => void recheck());
        const unsubscribeFromForeground = system.subscribeToForeground((isForeground) => {
            if (isForeground) void recheckIfDue();
            else saveCacheAge();
        });
        return () => {
            isStarted = false;
            clearTimeout(timer);
            unsubscribeFromStore();
            unsubscribeFromForeground();
        };
    }

    if (cache) onChange(cache);
    return { applyEntitlement, recheck, recheckIfDue, start };
}
