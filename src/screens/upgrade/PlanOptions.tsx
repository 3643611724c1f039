import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { ScalePressable } from '../../components/atoms/ScalePressable';
import { PAID_PLANS } from '../../domain/entitlement';
import { getYearlySavingPercent, type Product } from '../../domain/product';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { formatTrial } from './formatPro';

interface PlanOptionsProps {
    products: readonly Product[];
    selectedProductId: string | undefined;
    isDisabled: boolean;
    onSelect(productId: string): void;
}

export function PlanOptions({ products, selectedProductId, isDisabled, onSelect }: PlanOptionsProps): ReactElement {
    return (
        <View role='radiogroup' aria-label={translate('pro.plans.label')} style={styles.options}>
            {products.map((product) => (
                <PlanOption
                    key={product.id}
                    product={product}
                    savingPercent={product.plan === 'yearly' ? getYearlySavingPercent(products) : 0}
                    isSelected={product.id === selectedProductId}
                    isDisabled={isDisabled}
                    onPress={() => onSelect(product.id)}
                />
            ))}
        </View>
    );
}

/** Has the size of `PlanOptions`, so that nothing moves when the prices arrive. */
export function PlanOptionsSkeleton(): ReactElement {
    const { surface, border, track } = useColors();
    return (
        <View aria-hidden style={styles.options}>
            {PAID_PLANS.map((plan) => (
                <View key={plan} style={[styles.option, { backgroundColor: surface, borderColor: surface }]}>
                    <View style={[styles.indicator, { borderColor: border }]} />
                    <View style={[styles.description, styles.skeletonLines]}>
                        <View style={[styles.skeletonLine, { width: 72, backgroundColor: track }]} />
                        <View style={[styles.skeletonLine, { width: 112, backgroundColor: border }]} />
                    </View>
                    <View style={[styles.skeletonLine, { width: 56, backgroundColor: track }]} />
                </View>
            ))}
        </View>
    );
}

interface PlanOptionProps {
    product: Product;
    savingPercent: number;
    isSelected: boolean;
    isDisabled: boolean;
    onPress(): void;
}

function PlanOption({ product, savingPercent, isSelected, isDisabled, onPress }: PlanOptionProps): ReactElement {
    const colors = useColors();
    const { plan, displayPrice, trial } = product;
    const name = translate(`pro.plans.${plan}.name`);
    const period = translate(`pro.plans.${plan}.period`);
    const detail = trial ? formatTrial(trial) : translate(`pro.plans.${plan}.detail`);
    const saving = savingPercent > 0 ? translate('pro.plans.saving', { percent: savingPercent }) : null;
    return (
        <ScalePressable
            role='radio'
            aria-label={[name, `${displayPrice} ${period}`, detail, saving].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[
                styles.option,
                { backgroundColor: colors.surface, borderColor: isSelected ? colors.accentText : colors.border },
                isDisabled && !isSelected && styles.disabled,
            ]}
        >
            <View
                style={[
                    styles.indicator,
                    { borderColor: isSelected ? colors.accentText : colors.textSecondary },
                    isSelected && { backgroundColor: colors.accentText },
                ]}
            >
                {isSelected && <Check size={14} strokeWidth={3.5} color={colors.surface} />}
            </View>
            <View style={styles.description}>
                <View style={styles.name}>
                    <AppText variant='bodyStrong'>{name}</AppText>
                    {saving !== null && (
                        <View style={[styles.badge, { backgroundColor: colors.highlight }]}>
                            <AppText variant='captionStrong' color='onHighlight'>
                                {saving}
                            </AppText>
                        </View>
                    )}
                </View>
                <AppText variant='caption' color='textSecondary'>
                    {detail}
                </AppText>
            </View>
            <View style={styles.price}>
                <AppText variant='button'>{displayPrice}</AppText>
                <AppText variant='caption' color='textSecondary'>
                    {period}
                </AppText>
            </View>
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
    option: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: spacing.sm,
        borderRadius: radii.panel,
        borderWidth: 2,
    },
    disabled: { opacity: 0.5 },
    indicator: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
    },
    description: { flex: 1 },
    name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    badge: { borderRadius: radii.pill, paddingHorizontal: 7 },
    price: { maxWidth: '50%', alignItems: 'flex-end' },
    skeletonLines: { gap: spacing.sm },
    skeletonLine: { height: 10, borderRadius: radii.pill },
});
