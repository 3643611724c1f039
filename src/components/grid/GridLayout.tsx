import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGridCells, type GridCell } from '../../domain/grid';
import { getProgress } from '../../domain/progress';
import type { CardDocument } from '../../domain/types';
import { getGridGeometry, type GridGeometry } from '../../scene/gridGeometry';
import { LineStrokes } from './LineStrokes';

export interface SquareLayout {
    cell: GridCell;
    geometry: GridGeometry;
    isInCompleteLine: boolean;
}

interface GridLayoutProps {
    document: CardDocument;
    width: number;
    /** Returns an element, keyed by the square's id, that positions itself absolutely. */
    renderSquare(layout: SquareLayout): ReactNode;
}

/** Lays a card out as a grid with its line strokes. */
export function GridLayout({ document, width, renderSquare }: GridLayoutProps): ReactElement {
    const { size } = document.card;
    const geometry = useMemo(() => getGridGeometry(size, width), [size, width]);
    const { completeLines } = getProgress(document);
    const highlightedIndexes = new Set(completeLines.flatMap((line) => line.indexes));
    return (
        <View style={[styles.grid, { width, height: width }]}>
            <LineStrokes geometry={geometry} completeLineIds={completeLines.map((line) => line.id)} />
            {getGridCells(document).map((cell) =>
                renderSquare({ cell, geometry, isInCompleteLine: highlightedIndexes.has(cell.index) }),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { alignSelf: 'center' },
});
