import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Entitlement, hasActiveStatus, NO_ENTITLEMENT } from '../../domain/entitlement';
import { type EntitlementCache, getRemainingProMs, hasCancellationTakenEffect } from '../../domain/entitlementCache';
import type { Product } from '../../domain/product';
import type { ControllerContext } from '../controllerContext';
import { createEntitlementTracker, type EntitlementTracker } from './entitlementTracker';

export type Catalog = { status: 'unavailable' } | { status: 'ready'; products: readonly Product[] };

/** `busy` means that another purchase or restore was in progress, and this call did nothing. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'busy';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'failed' | 'busy';

export interface BillingState {
    /** The store's last answer. Whether it still grants Pro is `isPro` in the app state. */
    entitlement: Entitlement;
    /** True when Pro is off only because the store has not been reached for 7 days. */
    needsConnection: boolean;
    operation: 'purchase' | 'restore' | null;
    hasPendingPurchase: boolean;
}

/** No method rejects: a failure is logged and becomes a state or an outcome. */
export interface BillingController extends Omit<EntitlementTracker, 'applyEntitlement'> {
    state: StoreApi<BillingState>;
    fetchCatalog(): Promise<Catalog>;
    purchase(productId: string): Promise<PurchaseOutcome>;
    restore(): Promise<RestoreOutcome>;
}

export function createBillingController({ services, store }: ControllerContext): BillingController {
    const { billing, system } = services;
    const state = createStore<BillingState>(() => ({
        entitlement: NO_ENTITLEMENT,
        needsConnection: false,
        operation: null,
        hasPendingPurchase: false,
    }));
    const { applyEntitlement, ...tracker } = createEntitlementTracker(services, publishCache);

    function publishCache(cache: EntitlementCache): void {
        const { entitlement } = cache;
        const isPro = getRemainingProMs(cache) > 0;
        state.setState(({ hasPendingPurchase }) => ({
            entitlement,
            needsConnection: !isPro && hasActiveStatus(entitlement) && !hasCancellationTakenEffect(cache),
            hasPendingPurchase: hasPendingPurchase && !isPro,
        }));
        if (store.state.getState().isPro !== isPro) store.state.setState({ isPro });
    }

    async function fetchCatalog(): Promise<Catalog> {
        try {
            return { status: 'ready', products: await billing.getProducts() };
        } catch (error) {
            system.logError('Loading the products failed', error);
            return { status: 'unavailable' };
        }
    }

    async function runOperation<Outcome>(
        operation: 'purchase' | 'restore',
        run: () => Promise<Outcome>,
    ): Promise<Outcome | 'failed' | 'busy'> {
        if (state.getState().operation !== null) return 'busy';
        state.setState({ operation });
        try {
            return await run();
        } catch (error) {
            system.logError(`The store operation "${operation}" failed`, error);
            return 'failed';
        } finally {
            state.setState({ operation: null });
        }
    }

    async function requestPurchase(productId: string): Promise<PurchaseOutcome> {
        const result = await billing.purchase(productId);
        if (result.status === 'pending') state.setState({ hasPendingPurchase: true });
        if (result.status !== 'purchased') return result.status;
        if (!hasActiveStatus(result.entitlement)) {
            throw new Error(`Purchasing productId=${productId} returned status=${result.entitlement.status}`);
        }
        applyEntitlement(result.entitlement);
        return 'purchased';
    }

    async function requestRestore(): Promise<RestoreOutcome> {
        const result = await billing.restore();
        if (result.status === 'cancelled') return 'cancelled';
        applyEntitlement(result.entitlement);
        return hasActiveStatus(result.entitlement) ? 'restored' : 'nothingToRestore';
    }

    return {
        ...tracker,
        state,
        fetchCatalog,
        purchase: (productId) => runOperation('purchase', () => requestPurchase(productId)),
        restore: () => runOperation('restore', requestRestore),
    };
}
