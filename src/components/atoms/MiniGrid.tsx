import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { getLines } from '../../domain/progress';
import type { Palette } from '../../domain/themes';
import type { GridSize } from '../../domain/types';

interface MiniGridProps {
    size: GridSize;
    width: number;
    doneIndexes: readonly number[];
    palette: Pick<Palette, 'square' | 'done' | 'line'>;
}

/** A decorative grid without text, with its complete lines highlighted. */
export function MiniGrid({ size, width, doneIndexes, palette }: MiniGridProps): ReactElement {
    const gap = width * 0.04;
    const side = (width - gap * (size - 1)) / size;
    const getX = (index: number): number => (index % size) * (side + gap);
    const getY = (index: number): number => Math.floor(index / size) * (side + gap);
    const completeLines = getLines(size).filter((line) => line.indexes.every((index) => doneIndexes.includes(index)));

    function getFill(index: number): string {
        if (completeLines.some((line) => line.indexes.includes(index))) return palette.line;
        return doneIndexes.includes(index) ? palette.done : palette.square;
    }

    return (
        <View aria-hidden>
            <Svg width={width} height={width}>
                {completeLines.map(({ id, indexes }) => (
                    <Line
                        key={id}
                        x1={getX(Math.min(...indexes)) + side / 2}
                        y1={getY(Math.min(...indexes)) + side / 2}
                        x2={getX(Math.max(...indexes)) + side / 2}
                        y2={getY(Math.max(...indexes)) + side / 2}
                        stroke={palette.line}
                        strokeWidth={side * 0.2}
                    />
                ))}
                {Array.from({ length: size * size }, (_, index) => (
                    <Rect
                        key={index}
                        x={getX(index)}
                        y={getY(index)}
                        width={side}
                        height={side}
                        rx={side * 0.26}
                        fill={getFill(index)}
                    />
                ))}
            </Svg>
        </View>
    );
}
