import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Entitlement, hasActiveStatus, NO_ENTITLEMENT } from '../../domain/entitlement';
import { type EntitlementCache, getRemainingProMs, hasCancellationTakenEffect } from '../../domain/entitlementCache';
import type { Product } from '../../domain/product';
import type { ControllerContext } from '../controllerContext';
import { createOperationRunner } from '../operationRunner';
import { createEntitlementTracker, type EntitlementTracker } from './entitlementTracker';

export type Catalog = { status: 'unavailable' } | { status: 'ready'; products: readonly Product[] };

/** `busy` means that another purchase or restore was in progress, and this call did nothing. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'busy';
export type PurchaseRestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'failed' | 'busy';

const FALLBACK_OUTCOMES = { busy: 'busy', failed: 'failed' } as const;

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
    restore(): Promise<PurchaseRestoreOutcome>;
}

export function createBillingController({ services, store }: ControllerContext): BillingController {
    const { billing, system } = services;
    const state = createStore<BillingState>(() => ({
        entitlement: NO_ENTITLEMENT,
        needsConnection: false,
        operation: null,
        hasPendingPurchase: false,
    }));
    const runOperation = createOperationRunner(state, system);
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

    async function requestRestore(): Promise<PurchaseRestoreOutcome> {
        const result = await billing.restore();
        if (result.status === 'cancelled') return 'cancelled';
        applyEntitlement(result.entitlement);
        return hasActiveStatus(result.entitlement) ? 'restored' : 'nothingToRestore';
    }

    return {
        ...tracker,
        state,
        fetchCatalog,
        purchase: (productId) => runOperation('purchase', () => requestPurchase(productId), FALLBACK_OUTCOMES),
        restore: () => runOperation('restore', requestRestore, FALLBACK_OUTCOMES),
    };
}
