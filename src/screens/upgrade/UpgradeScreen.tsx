import { type ReactElement, useState } from 'react';

import { useAppState, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { CurrentPlan } from './CurrentPlan';
import { DesktopOffer } from './DesktopOffer';
import { PlanOffer } from './PlanOffer';
import { useBillingState } from './useBillingState';
import { useContinueAfterUpgrade } from './useContinueAfterUpgrade';
import { useRestorePurchase } from './useRestorePurchase';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactElement {
    const intent = route.params?.intent;
    const { system } = useServices();
    const { entitlement } = useBillingState();
    const isPro = useAppState((state) => state.isPro);
    const [wasProOnOpen] = useState(isPro);
    const restorePurchase = useRestorePurchase();

    useContinueAfterUpgrade({
        isUpgraded: isPro && !wasProOnOpen && !restorePurchase.isRestoring,
        intent,
        message: translate(restorePurchase.outcome === 'restored' ? 'pro.notices.restored.title' : 'pro.purchased'),
    });

    function getTagline(): string {
        if (entitlement.status === 'expired') return translate('pro.taglines.ended');
        return translate(intent?.type === 'createCard' ? 'pro.taglines.createCard' : 'pro.taglines.default');
    }

    if (isPro && wasProOnOpen) return <CurrentPlan />;
    const Offer = system.platform === 'desktop' ? DesktopOffer : PlanOffer;
    return <Offer tagline={getTagline()} restorePurchase={restorePurchase} />;
}
