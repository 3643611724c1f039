import { useState } from 'react';

import { useAppStore, useServices } from '../../hooks/appContext';
import type { PurchaseRestoreOutcome } from '../../state/billing/billingController';
import { type BillingNotice, getBillingNotice } from './billingNotices';

export interface RestorePurchase {
    restore(): Promise<PurchaseRestoreOutcome>;
    isRestoring: boolean;
    /** Null before and during a restore. */
    outcome: PurchaseRestoreOutcome | null;
    /** What to tell the user about `outcome`; null after a cancellation. */
    notice: BillingNotice | null;
    clearOutcome(): void;
}

function getRestoreNotice(outcome: PurchaseRestoreOutcome | null, isDesktop: boolean): BillingNotice | null {
    switch (outcome) {
        case 'restored':
            return getBillingNotice('restored');
        case 'nothingToRestore':
            return getBillingNotice(isDesktop ? 'desktopNothingToRestore' : 'nothingToRestore');
        case 'failed':
            return getBillingNotice(isDesktop ? 'desktopRestoreFailed' : 'restoreFailed');
        default:
            return null;
    }
}

export function useRestorePurchase(): RestorePurchase {
    const { billing } = useAppStore();
    const isDesktop = useServices().system.platform === 'desktop';
    const [status, setStatus] = useState<PurchaseRestoreOutcome | 'restoring' | null>(null);
    const outcome = status === 'restoring' ? null : status;

    async function restore(): Promise<PurchaseRestoreOutcome> {
        if (billing.state.getState().operation !== null) return 'busy';
        setStatus('restoring');
        const newOutcome = await billing.restore();
        setStatus(newOutcome);
        return newOutcome;
    }

    return {
        restore,
        isRestoring: status === 'restoring',
        outcome,
        notice: getRestoreNotice(outcome, isDesktop),
        clearOutcome: () => setStatus(null),
    };
}
