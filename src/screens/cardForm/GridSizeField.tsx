import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { MiniGrid } from '../../components/atoms/MiniGrid';
import { ScalePressable } from '../../components/atoms/ScalePressable';
import { GRID_SIZES, type GridSize } from '../../domain/types';
import { translate } from '../../i18n/translate';
import { selectBySize } from '../../responsive/contentLayout';
import { useContentLayout } from '../../responsive/useContentLayout';
import { useColors, usePalette } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';

export function GridSizeField({ value, onChange }: { value: GridSize; onChange(size: GridSize): void }): ReactElement {
    const colors = useColors();
    const palette = usePalette();
    const gridWidth = selectBySize(useContentLayout(), { compact: 40, regular: 58, tablet: 84 });
    return (
        <View role='radiogroup' aria-label={translate('card.form.size')} style={styles.group}>
            {GRID_SIZES.map((size) => {
                const isSelected = size === value;
                const borderColor = isSelected ? colors.accentText : colors.border;
                return (
                    <ScalePressable
                        key={size}
                        role='radio'
                        aria-checked={isSelected}
                        onPress={() => onChange(size)}
                        style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
                    >
                        <MiniGrid
                            size={size}
                            width={gridWidth}
                            doneIndexes={[]}
                            palette={{ ...palette, square: isSelected ? colors.accent : colors.track }}
                        />
                        <AppText variant='bodyStrong'>{`${size}×${size}`}</AppText>
                    </ScalePressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', gap: 10 },
    option: {
        flex: 1,
        alignItems: 'center',
        gap: 6,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        borderRadius: radii.panel,
        borderWidth: 2,
    },
});
