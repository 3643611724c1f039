import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Row } from '../../components/molecules/Row';
import { isSubscription } from '../../domain/entitlement';
import { useAppStore, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { useBillingState } from './useBillingState';

const SUBSCRIPTION_URLS = {
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store's subscription page. It stays after a lapse, because a failed payment is fixed there. */
export function ManageSubscriptionRow(): ReactElement | null {
    const { links, system } = useServices();
    const { showToast } = useAppStore();
    const { entitlement } = useBillingState();
    const colors = useColors();
    if (system.platform === 'desktop' || !isSubscription(entitlement.plan)) return null;
    const url = SUBSCRIPTION_URLS[system.platform];

    function openSubscriptionPage(): void {
        links.openUrl(url).catch((error: unknown) => {
            system.logError(`Opening url=${url} failed`, error);
            showToast({ message: translate('pro.manageFailed') });
        });
    }

    return (
        <Row
            icon={CreditCard}
            title={translate('pro.manage')}
            accessory={<ExternalLink size={18} color={colors.textSecondary} />}
            onPress={openSubscriptionPage}
        />
    );
}
