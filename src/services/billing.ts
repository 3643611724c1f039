import type { Entitlement } from '../domain/entitlement';
import type { Product } from '../domain/product';
import type { Unsubscribe } from './core';

/** A `pending` purchase awaits approval or payment; its completion arrives as an entitlement change. */
export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

export type RestoreResult = { status: 'completed'; entitlement: Entitlement } | { status: 'cancelled' };

/** The platform's store. Every promise rejects when the store is unreachable or refuses the request. */
export interface Billing {
    /** Resolves to at least one product, in the order Yearly, Monthly, Lifetime. */
    getProducts(): Promise<Product[]>;
    purchase(productId: string): Promise<PurchaseResult>;
    /** Can ask the user to sign in to the store, so only a Restore button calls it. */
    restore(): Promise<RestoreResult>;
    currentEntitlement(): Promise<Entitlement>;
    /** Calls `listener` when `currentEntitlement()` may have a new answer: a renewal, refund or approved purchase. */
    subscribeToEntitlementChanges(listener: () => void): Unsubscribe;
}

export interface BillingServices {
    billing: Billing;
}
