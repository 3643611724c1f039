import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import type { Product } from '../../domain/product';
import { useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useContentLayout } from '../../responsive/useContentLayout';
import { spacing } from '../../theme/tokens';
import { type BillingNotice, getBillingNotice } from './billingNotices';
import { FooterLinks } from './FooterLinks';
import { formatBillingTerms } from './formatPro';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';
import { ProPage } from './ProPage';
import { useBillingState } from './useBillingState';
import { useCatalog } from './useCatalog';
import type { RestorePurchase } from './useRestorePurchase';

const MIN_TALL_WINDOW_HEIGHT = 1100;

interface PlanOfferProps {
    tagline: string;
    restorePurchase: RestorePurchase;
}

/** Upgrade for a phone without Pro. */
export function PlanOffer({ tagline, restorePurchase }: PlanOfferProps): ReactElement {
    const { billing } = useAppStore();
    const { operation, hasPendingPurchase, needsConnection } = useBillingState();
    const { catalog, reloadCatalog } = useCatalog();
    const { isCompact, windowHeight } = useContentLayout();
    const [selectedProductId, setSelectedProductId] = useState<string>();
    const [hasPurchaseFailed, setPurchaseFailed] = useState(false);
    const products = catalog?.status === 'ready' ? catalog.products : [];
    const selectedProduct = products.find(({ id }) => id === selectedProductId) ?? products[0];
    const notice = getNotice();

    function getNotice(): BillingNotice | null {
        if (hasPurchaseFailed) return getBillingNotice('purchaseFailed');
        if (restorePurchase.notice) return restorePurchase.notice;
        if (hasPendingPurchase) return getBillingNotice('pending');
        return needsConnection ? getBillingNotice('needsConnection') : null;
    }

    function clearResults(): void {
        setPurchaseFailed(false);
        restorePurchase.clearOutcome();
    }

    async function purchaseProduct({ id }: Product): Promise<void> {
        clearResults();
        setPurchaseFailed((await billing.purchase(id)) === 'failed');
    }

    function retryConnection(): void {
        clearResults();
        reloadCatalog();
        void billing.recheckIfDue();
    }

    const restoreLink = {
        label: translate(restorePurchase.isRestoring ? 'pro.restoring' : 'pro.restore'),
        isDisabled: operation !== null,
        onPress: (): void => {
            setPurchaseFailed(false);
            void restorePurchase.restore();
        },
    };

    const footer = (
        <>
            {notice && (
                <View style={styles.notice}>
                    <Notice {...notice} />
                </View>
            )}
            {selectedProduct ? (
                <PurchaseButton product={selectedProduct} onPress={() => void purchaseProduct(selectedProduct)} />
            ) : (
                <Button
                    icon={RefreshCw}
                    label={translate(catalog ? 'common.tryAgain' : 'pro.loadingPrices')}
                    isBusy={!catalog}
                    onPress={retryConnection}
                />
            )}
            <AppText variant='caption' color='textSecondary' isCentered style={styles.terms}>
                {selectedProduct && formatBillingTerms(selectedProduct)}
            </AppText>
            <FooterLinks firstLink={restoreLink} />
        </>
    );

    // A notice takes the feature list's space where it would otherwise cover the content.
    const hasFeatureList = !notice || windowHeight >= MIN_TALL_WINDOW_HEIGHT || (!selectedProduct && !isCompact);
    return (
        <ProPage tagline={tagline} footer={footer} hasFeatureList={hasFeatureList}>
            {catalog === null && <PlanOptionsSkeleton />}
            {catalog?.status === 'unavailable' && (
                <Notice
                    icon={WifiOff}
                    title={translate('pro.pricesUnavailable.title')}
                    message={translate('pro.pricesUnavailable.message')}
                />
            )}
            {catalog?.status === 'ready' && (
                <PlanOptions
                    products={products}
                    selectedProductId={selectedProduct?.id}
                    isDisabled={operation !== null}
                    onSelect={setSelectedProductId}
                />
            )}
        </ProPage>
    );
}

function PurchaseButton({ product, onPress }: { product: Product; onPress(): void }): ReactElement {
    const { operation } = useBillingState();
    const isPurchasing = operation === 'purchase';
    const actionLabel = translate(product.trial ? 'pro.trial.action' : `pro.plans.${product.plan}.action`);
    return (
        <Button
            label={isPurchasing ? translate('pro.purchasing') : actionLabel}
            isBusy={isPurchasing}
            isDisabled={operation === 'restore'}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    notice: { marginBottom: spacing.sm },
    // Two lines, so that the button stays in position when the plan changes.
    terms: { minHeight: 36, marginTop: spacing.xs },
});
