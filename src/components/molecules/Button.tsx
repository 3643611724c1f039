import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { addAlpha } from '../../domain/color';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { ScalePressable } from '../atoms/ScalePressable';

const LABEL_COLORS = {
    primary: 'onAccent',
    secondary: 'text',
    plain: 'accentText',
    danger: 'danger',
} satisfies Record<string, keyof Colors>;

interface ButtonProps {
    label: string;
    /** Replaces `label` for screen readers. */
    accessibilityLabel?: string;
    onPress(): void;
    /** `plain` and `danger` are text without a fill. */
    variant?: keyof typeof LABEL_COLORS;
    icon?: LucideIcon;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
    const { label, onPress, variant = 'primary', icon: Icon, isDisabled = false, isBusy = false, style } = props;
    const colors = useColors();
    const labelColor = LABEL_COLORS[variant];
    const isFilled = variant === 'primary' || variant === 'secondary';
    return (
        <ScalePressable
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[
                styles.button,
                isFilled && styles.filled,
                variant === 'primary' && {
                    backgroundColor: colors.accent,
                    boxShadow: `0 6px 18px ${addAlpha(colors.accent, 0.28)}`,
                },
                variant === 'secondary' && {
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                    borderWidth: 1,
                },
                isDisabled && styles.disabled,
                style,
            ]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
            {Icon && !isBusy && <Icon size={sizes.icon} color={colors[labelColor]} />}
            <AppText variant={isFilled ? 'button' : 'bodyStrong'} color={labelColor} isCentered style={styles.label}>
                {label}
            </AppText>
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.input,
    },
    filled: { minHeight: sizes.button },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
});
