import { useStore } from 'zustand';

import { useAppState, useAppStore } from '../../hooks/appContext';
import type { BillingState } from '../../state/billing/billingController';
import { formatProStatus } from './formatPro';

export function useBillingState(): BillingState {
    return useStore(useAppStore().billing.state);
}

export function useProStatusText(): string {
    const billingState = useBillingState();
    return useAppState((state) => formatProStatus(billingState, state));
}
