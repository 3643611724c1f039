import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { type Theme, THEMES } from '../domain/themes';
import { useIsAllowed } from '../hooks/usePlanAccess';
import { translate } from '../i18n/translate';
import { getBackdrop } from '../scene/backdrops/getBackdrop';
import { useColors } from '../theme/ThemeScope';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './atoms/AppText';
import { MiniGrid } from './atoms/MiniGrid';
import { ScalePressable } from './atoms/ScalePressable';
import { ShapeLayer } from './scene/ShapeLayer';

const TILE_SIDES = { row: 54, grid: 78 };
const RING_WIDTH = 2;
const RING_GAP = 2;
const BACKDROP_SIZE = { width: 400, height: 400 };
const SAMPLE_DONE_INDEXES = [0, 4, 5];

interface ThemePickerProps {
    layout: 'row' | 'grid';
    selectedThemeId: string;
    /** Also called for a theme that the plan does not allow. */
    onSelect(themeId: string): void;
}

export function ThemePicker({ layout, selectedThemeId, onSelect }: ThemePickerProps): ReactElement {
    const scrollViewRef = useRef<ScrollView>(null);

    function revealSelectedTheme({ nativeEvent }: LayoutChangeEvent): void {
        const selectedIndex = THEMES.findIndex((theme) => theme.id === selectedThemeId);
        const x = (Math.max(0, selectedIndex - 2) * nativeEvent.layout.width) / THEMES.length;
        scrollViewRef.current?.scrollTo({ x, animated: false });
    }

    const options = (
        <View
            role='radiogroup'
            aria-label={translate('images.themes.label')}
            style={styles[layout]}
            onLayout={revealSelectedTheme}
        >
            {THEMES.map((theme) => (
                <View key={theme.id} style={layout === 'grid' && styles.gridCell}>
                    <ThemeOption
                        theme={theme}
                        side={TILE_SIDES[layout]}
                        isSelected={theme.id === selectedThemeId}
                        onPress={() => onSelect(theme.id)}
                    />
                </View>
            ))}
        </View>
    );
    if (layout === 'grid') return options;
    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
        >
            {options}
        </ScrollView>
    );
}

interface ThemeOptionProps {
    theme: Theme;
    side: number;
    isSelected: boolean;
    onPress(): void;
}

function ThemeOption({ theme, side, isSelected, onPress }: ThemeOptionProps): ReactElement {
    const colors = useColors();
    const isLocked = !useIsAllowed({ type: 'useTheme', themeId: theme.id });
    const ringStyle = {
        borderRadius: getTileRadius(side) + RING_GAP + RING_WIDTH,
        borderColor: isSelected ? colors.accentText : 'transparent',
    };
    return (
        <ScalePressable
            role='radio'
            aria-checked={isSelected}
            aria-label={isLocked ? translate('images.themes.locked', { name: theme.name }) : theme.name}
            onPress={onPress}
            style={styles.option}
        >
            <View style={[styles.ring, ringStyle]}>
                <ThemeTile theme={theme} side={side} />
                {isLocked && (
                    <View style={[styles.lock, { backgroundColor: colors.highlight }]}>
                        <Lock size={11} strokeWidth={3} color={colors.onHighlight} />
                    </View>
                )}
            </View>
            <AppText variant='captionStrong' color={isSelected ? 'text' : 'textSecondary'}>
                {theme.name}
            </AppText>
        </ScalePressable>
    );
}

function getTileRadius(side: number): number {
    return side * 0.27;
}

const ThemeTile = memo(function ThemeTile({ theme, side }: { theme: Theme; side: number }): ReactElement {
    const borderRadius = getTileRadius(side);
    return (
        <View
            style={[
                styles.tile,
                { width: side, height: side, borderRadius, paddingTop: side * (theme.pro ? 0.17 : 0.22) },
            ]}
        >
            <ShapeLayer
                shapes={getBackdrop(theme, BACKDROP_SIZE)}
                {...BACKDROP_SIZE}
                zoom={side / BACKDROP_SIZE.width}
            />
            <MiniGrid size={3} width={side * 0.56} doneIndexes={SAMPLE_DONE_INDEXES} palette={theme.palette} />
            <View style={[StyleSheet.absoluteFill, styles.tileBorder, { borderRadius }]} />
        </View>
    );
});

const styles = StyleSheet.create({
    // The row runs under the screen's gutters.
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    scrollContent: { flexGrow: 1 },
    row: {
        flexGrow: 1,
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingTop: 2,
    },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
    gridCell: { width: '33.33%', alignItems: 'center' },
    option: { alignItems: 'center', gap: 2, borderRadius: radii.input },
    ring: { padding: RING_GAP, borderWidth: RING_WIDTH },
    tile: { alignItems: 'center', overflow: 'hidden' },
    tileBorder: { borderWidth: 1, borderColor: '#80808040' },
    lock: {
        position: 'absolute',
        top: -3,
        right: -3,
        width: 21,
        height: 21,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
