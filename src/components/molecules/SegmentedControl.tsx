import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { ScalePressable } from '../atoms/ScalePressable';

interface SegmentedControlProps<Value> {
    /** The accessibility label of the group. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const colors = useColors();
    return (
        <View
            role='radiogroup'
            aria-label={label}
            style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <ScalePressable
                        key={option.label}
                        role='radio'
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
                    >
                        <AppText variant='smallStrong' color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
                            {option.label}
                        </AppText>
                    </ScalePressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', padding: 3, borderRadius: radii.input, borderWidth: 1 },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.input - spacing.xs,
    },
});
