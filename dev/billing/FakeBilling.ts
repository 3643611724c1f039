import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { type Entitlement, NO_ENTITLEMENT, type PaidPlan, PLANS } from '../../src/domain/entitlement';
import { findPlan, type Product, PRODUCT_IDS } from '../../src/domain/product';
import type { Timestamp } from '../../src/domain/types';
import type { Billing, PurchaseResult, RestoreResult } from '../../src/services/billing';
import type { Unsubscribe } from '../../src/services/core';

export const BILLING_MODES = [
    'success',
    'cancel',
    'pending',
    'slow',
    'offline',
    'declined',
    'pricesHang',
    'purchaseHangs',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const FAKE_PLANS = [...PLANS, 'grace', 'expired'] as const;
export type FakePlan = (typeof FAKE_PLANS)[number];

export const SLOW_DELAY_MS = 3000;
const TRIAL_DAY_COUNT = 7;
const GRACE_DAY_COUNT = 16;

const PRODUCTS: readonly Product[] = [
    { id: PRODUCT_IDS.yearly, plan: 'yearly', displayPrice: '$14.99', priceMicros: 14_990_000, trial: null },
    { id: PRODUCT_IDS.monthly, plan: 'monthly', displayPrice: '$2.49', priceMicros: 2_490_000, trial: null },
    { id: PRODUCT_IDS.lifetime, plan: 'lifetime', displayPrice: '$34.99', priceMicros: 34_990_000, trial: null },
];

/** What a store remembers about one customer. */
export interface FakeAccount {
    entitlement: Entitlement;
    pendingPlan: PaidPlan | null;
}

export interface FakeBillingOptions {
    getTime(): Timestamp;
    account?: FakeAccount;
    onAccountChange?(account: FakeAccount): void;
}

export function createFakeEntitlement(plan: FakePlan, now: Timestamp): Entitlement {
    const entitlement = { ...NO_ENTITLEMENT, checkedAt: now };
    if (plan === 'none') return entitlement;
    const purchase = { ...entitlement, transactionId: `fake-${plan}` };
    if (plan === 'lifetime') return { ...purchase, plan, status: 'active' };
    if (plan === 'expired') return { ...purchase, plan: 'yearly', status: 'expired', expiresAt: now };
    if (plan === 'grace') {
        const expiresAt = addDays(now, GRACE_DAY_COUNT).getTime();
        return { ...purchase, plan: 'yearly', status: 'grace', expiresAt, willRenew: true };
    }
    const expiresAt = addMonths(now, plan === 'yearly' ? 12 : 1).getTime();
    return { ...purchase, plan, status: 'active', expiresAt, willRenew: true };
}

/** A store with fixed prices that charges nothing. */
export class FakeBilling implements Billing {
    mode: BillingMode = 'success';
    account: FakeAccount;
    purchaseCount = 0;
    entitlementCheckCount = 0;
    private readonly listeners = new Set<() => void>();
    private hasUndeliveredChange = false;

    constructor(private readonly options: FakeBillingOptions) {
        this.account = options.account ?? { entitlement: NO_ENTITLEMENT, pendingPlan: null };
    }

    async getProducts(): Promise<Product[]> {
        if (this.mode === 'pricesHang') return new Promise(() => {});
        await this.simulateNetwork();
        const trial = { unit: 'day', count: TRIAL_DAY_COUNT } as const;
        return PRODUCTS.map((product) => (this.hasTrial(product.plan) ? { ...product, trial } : product));
    }

    async purchase(productId: string): Promise<PurchaseResult> {
        const plan = findPlan(productId);
        if (!plan) throw new Error(`Unknown productId=${productId}`);
        this.purchaseCount += 1;
        if (this.mode === 'purchaseHangs') return new Promise(() => {});
        await this.simulateNetwork();
        if (this.mode === 'declined') throw new Error('The payment was refused: billingMode=declined');
        if (this.mode === 'cancel') return { status: 'cancelled' };
        if (this.mode === 'pending') {
            this.saveAccount({ ...this.account, pendingPlan: plan });
            return { status: 'pending' };
        }
        const entitlement = this.createPurchase(plan);
        this.saveAccount({ entitlement, pendingPlan: null });
        return { status: 'purchased', entitlement };
    }

    async restore(): Promise<RestoreResult> {
        await this.simulateNetwork();
        if (this.mode === 'cancel') return { status: 'cancelled' };
        return { status: 'completed', entitlement: this.account.entitlement };
    }

    async currentEntitlement(): Promise<Entitlement> {
        this.entitlementCheckCount += 1;
        const { entitlement } = this.account;
        await this.simulateNetwork();
        return entitlement;
    }

    subscribeToEntitlementChanges(listener: () => void): Unsubscribe {
        this.listeners.add(listener);
        if (this.hasUndeliveredChange) this.notifyListeners();
        return () => this.listeners.delete(listener);
    }

    /** Changes the account outside the app, as a renewal or a refund does. */
    setEntitlement(entitlement: Entitlement): void {
        this.saveAccount({ entitlement, pendingPlan: null });
        this.notifyListeners();
    }

    setPlan(plan: FakePlan): void {
        this.setEntitlement(createFakeEntitlement(plan, this.options.getTime()));
    }

    approvePendingPurchase(): void {
        if (this.account.pendingPlan) this.setEntitlement(this.createPurchase(this.account.pendingPlan));
    }

    private hasTrial(plan: PaidPlan): boolean {
        return plan === 'yearly' && this.account.entitlement.plan === 'none';
    }

    private createPurchase(plan: PaidPlan): Entitlement {
        const now = this.options.getTime();
        const entitlement = createFakeEntitlement(plan, now);
        if (!this.hasTrial(plan)) return entitlement;
        return { ...entitlement, status: 'trial', expiresAt: addDays(now, TRIAL_DAY_COUNT).getTime() };
    }

    private saveAccount(account: FakeAccount): void {
        this.account = account;
        this.options.onAccountChange?.(account);
    }

    private notifyListeners(): void {
        this.hasUndeliveredChange = this.listeners.size === 0;
        this.listeners.forEach((listener) => listener());
    }

    private async simulateNetwork(): Promise<void> {
        if (this.mode === 'offline') throw new Error('The store is unreachable: billingMode=offline');
        if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    }
}
