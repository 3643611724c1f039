import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeScope';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { IconTile } from '../atoms/IconTile';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
    title: string;
    subtitle?: string;
    icon?: LucideIcon;
    /** Replaces the chevron of a pressable row; null leaves the space empty. */
    accessory?: ReactNode;
    onPress?: () => void;
    isDisabled?: boolean;
}

/** One row of a `RowGroup`. A pressable row's accessibility label is its title, then its subtitle. */
export function Row({ title, subtitle, icon, accessory, onPress, isDisabled, ...ariaProps }: RowProps): ReactElement {
    const colors = useColors();
    const rowStyle = [styles.row, { borderTopColor: colors.border }];
    const chevron = onPress && <ChevronRight size={sizes.icon} color={colors.textSecondary} />;
    const content = (
        <>
            {icon && <IconTile icon={icon} />}
            <View style={styles.text}>
                <AppText variant='bodyStrong'>{title}</AppText>
                {subtitle !== undefined && (
                    <AppText variant='caption' color='textSecondary'>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {accessory === undefined ? chevron : accessory}
        </>
    );
    if (!onPress) return <View style={rowStyle}>{content}</View>;
    return (
        <Pressable
            role='button'
            aria-label={subtitle ? `${title}, ${subtitle}` : title}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                rowStyle,
                pressed && { backgroundColor: colors.border },
                isDisabled && styles.disabled,
            ]}
            {...ariaProps}
        >
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderTopWidth: 1,
        outlineOffset: -3,
    },
    text: { flex: 1 },
    disabled: { opacity: 0.5 },
});
