import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { ScalePressable } from '../atoms/ScalePressable';

interface ChipProps {
    label: string;
    onPress(): void;
    icon?: LucideIcon;
    /** Makes the chip one option of a radio group. */
    isSelected?: boolean;
}

export function Chip({ label, onPress, icon: Icon, isSelected }: ChipProps): ReactElement {
    const colors = useColors();
    const paint = isSelected
        ? { backgroundColor: colors.accent, borderColor: colors.accent }
        : { backgroundColor: colors.surface, borderColor: colors.border };
    return (
        <ScalePressable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            onPress={() => onPress()}
            style={[styles.chip, paint]}
        >
            {Icon && <Icon size={17} color={isSelected ? colors.onAccent : colors.highlight} />}
            <AppText variant='smallStrong' color={isSelected ? 'onAccent' : 'text'}>
                {label}
            </AppText>
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        borderWidth: 1,
    },
});
