import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getLines } from '../../domain/progress';
import type { Palette } from '../../domain/themes';
import type { GridSize } from '../../domain/types';

const COLOR_KEYS = ['square', 'done', 'line'] as const;

type ColorKey = (typeof COLOR_KEYS)[number];

interface MiniGridProps {
    size: GridSize;
    width: number;
    doneIndexes: readonly number[];
    palette: Pick<Palette, ColorKey>;
}

/** A decorative grid without text, with its complete lines highlighted. One path per colour keeps it cheap to mount. */
export function MiniGrid({ size, width, doneIndexes, palette }: MiniGridProps): ReactElement {
    const gap = width * 0.04;
    const side = (width - gap * (size - 1)) / size;
    const getX = (index: number): number => (index % size) * (side + gap);
    const getY = (index: number): number => Math.floor(index / size) * (side + gap);
    const formatCenter = (index: number): string => `${getX(index) + side / 2} ${getY(index) + side / 2}`;
    const completeLines = getLines(size).filter((line) => line.indexes.every((index) => doneIndexes.includes(index)));

    function getColorKey(index: number): ColorKey {
        if (completeLines.some((line) => line.indexes.includes(index))) return 'line';
        return doneIndexes.includes(index) ? 'done' : 'square';
    }

    const squarePaths = { square: '', done: '', line: '' };
    for (let index = 0; index < size * size; index++) {
        squarePaths[getColorKey(index)] += buildRoundedSquarePath(getX(index), getY(index), side);
    }
    const strokePath = completeLines.map(({ indexes }) => `M${indexes.map(formatCenter).join('L')}`).join('');

    return (
        <View aria-hidden>
            <Svg width={width} height={width}>
                {strokePath !== '' && (
                    <Path d={strokePath} fill='none' stroke={palette.line} strokeWidth={side * 0.2} />
                )}
                {COLOR_KEYS.filter((key) => squarePaths[key] !== '').map((key) => (
                    <Path key={key} d={squarePaths[key]} fill={palette[key]} />
                ))}
            </Svg>
        </View>
    );
}

function buildRoundedSquarePath(x: number, y: number, side: number): string {
    const radius = side * 0.26;
    const edge = side - 2 * radius;
    const arc = `a${radius} ${radius} 0 0 1 `;
    return [
        `M${x + radius} ${y}`,
        `h${edge}${arc}${radius} ${radius}`,
        `v${edge}${arc}${-radius} ${radius}`,
        `h${-edge}${arc}${-radius} ${-radius}`,
        `v${-edge}${arc}${radius} ${-radius}z`,
    ].join('');
}
