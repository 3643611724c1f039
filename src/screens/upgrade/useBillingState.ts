import { useStore } from 'zustand';

import { useAppState, useAppStore } from '../../hooks/appContext';
import { formatProStatus } from '../../i18n/formatPro';
import type { BillingState } from '../../state/billing/billingController';

export function useBillingState(): BillingState {
    return useStore(useAppStore().billing.state);
}

export function useProStatusText(): string {
    const billingState = useBillingState();
    return useAppState((state) => formatProStatus(billingState, state));
}
