import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniGrid } from '../../components/atoms/MiniGrid';
import { addAlpha } from '../../domain/color';
import { getTheme } from '../../domain/themes';
import { useContentLayout } from '../../responsive/useContentLayout';

const TILE_SIZE = 96;
const GRID_WIDTH = 72;
/** Of the five tiles at a zoom of 1. */
const FAN_WIDTH = 330;
/** The height of everything else on Upgrade. */
const RESERVED_HEIGHT = 760;
const MAX_ZOOM = 1.8;

/** In drawing order. `position` counts tiles from the centre. */
const TILES = [
    { themeId: 'glacier', position: -2, doneIndexes: [0, 3, 7] },
    { themeId: 'blossom', position: 2, doneIndexes: [1, 5, 8] },
    { themeId: 'tide', position: -1, doneIndexes: [0, 4, 6, 7] },
    { themeId: 'volt', position: 1, doneIndexes: [2, 4, 5, 7] },
    { themeId: 'dusk', position: 0, doneIndexes: [0, 2, 4, 8] },
];

/** A decorative fan of cards in premium themes, as large as the window allows. */
export function ThemeFan(): ReactElement {
    const { contentWidth, windowHeight } = useContentLayout();
    const zoom = Math.min(MAX_ZOOM, contentWidth / FAN_WIDTH, (windowHeight - RESERVED_HEIGHT) / TILE_SIZE);
    const side = TILE_SIZE * zoom;
    const tileSize = { width: side, height: side, borderRadius: side * 0.23 };
    return (
        <View aria-hidden style={[styles.fan, { height: side }]}>
            {TILES.map(({ themeId, position, doneIndexes }) => {
                const { palette } = getTheme(themeId);
                const distance = Math.abs(position);
                const transform = [
                    { translateX: position * (74 - 7 * distance) * zoom },
                    { translateY: 5 * distance ** 2 * zoom },
                    { rotate: `${9 * position}deg` },
                    { scale: 1 - 0.14 * distance },
                ];
                const tileColors = { backgroundColor: palette.bg, borderColor: addAlpha(palette.done, 0.6) };
                return (
                    <View key={themeId} style={[styles.tile, tileSize, tileColors, { transform }]}>
                        <MiniGrid size={3} width={GRID_WIDTH * zoom} doneIndexes={doneIndexes} palette={palette} />
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    fan: { alignItems: 'center', pointerEvents: 'none' },
    tile: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        boxShadow: '0 4px 14px #00000047',
    },
});
