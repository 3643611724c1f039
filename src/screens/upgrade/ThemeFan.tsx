import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniGrid } from '../../components/atoms/MiniGrid';
import { addAlpha } from '../../domain/color';
import { getTheme } from '../../domain/themes';

const TILE_SIZE = 96;
const GRID_WIDTH = 72;

/** In drawing order. `position` counts tiles from the centre. */
const TILES = [
    { themeId: 'glacier', position: -2, doneIndexes: [0, 3, 7] },
    { themeId: 'blossom', position: 2, doneIndexes: [1, 5, 8] },
    { themeId: 'tide', position: -1, doneIndexes: [0, 4, 6, 7] },
    { themeId: 'volt', position: 1, doneIndexes: [2, 4, 5, 7] },
    { themeId: 'dusk', position: 0, doneIndexes: [0, 2, 4, 8] },
];

/** A decorative fan of cards in premium themes. */
export function ThemeFan(): ReactElement {
    return (
        <View aria-hidden style={styles.fan}>
            {TILES.map(({ themeId, position, doneIndexes }) => {
                const { palette } = getTheme(themeId);
                const distance = Math.abs(position);
                const transform = [
                    { translateX: position * (74 - 7 * distance) },
                    { translateY: 5 * distance ** 2 },
                    { rotate: `${9 * position}deg` },
                    { scale: 1 - 0.14 * distance },
                ];
                const tileColors = { backgroundColor: palette.bg, borderColor: addAlpha(palette.done, 0.6) };
                return (
                    <View key={themeId} style={[styles.tile, tileColors, { transform }]}>
                        <MiniGrid size={3} width={GRID_WIDTH} doneIndexes={doneIndexes} palette={palette} />
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    fan: { height: TILE_SIZE + 6, alignItems: 'center', pointerEvents: 'none' },
    tile: {
        position: 'absolute',
        width: TILE_SIZE,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 22,
        borderWidth: 1,
        boxShadow: '0 4px 14px #00000047',
    },
});
