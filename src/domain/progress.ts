import { getGridCells } from './grid';
import type { CardDocument, GridSize } from './types';

export interface Line {
    /** Unique within a grid, for example `row-0`. */
    id: string;
    kind: 'row' | 'column' | 'diagonal';
    /** The row or column number from 0. For diagonals, 0 starts at the top left and 1 at the top right. */
    position: number;
    /** Grid indexes from one end of the line to the other. */
    indexes: number[];
}

export interface Progress {
    /** Excludes the free centre, as `totalCount` does. */
    doneCount: number;
    totalCount: number;
    completeLines: Line[];
    /** The fewest squares that complete a line; 0 once any line is complete. */
    toBingo: number;
    isBlackout: boolean;
}

export function getLines(size: GridSize): Line[] {
    const positions = Array.from({ length: size }, (_, position) => position);
    const createLine = (kind: Line['kind'], position: number, firstIndex: number, stride: number): Line => ({
        id: `${kind}-${position}`,
        kind,
        position,
        indexes: positions.map((step) => firstIndex + step * stride),
    });
    return [
        ...positions.map((row) => createLine('row', row, row * size, 1)),
        ...positions.map((column) => createLine('column', column, column, size)),
        createLine('diagonal', 0, 0, size + 1),
        createLine('diagonal', 1, size - 1, size - 1),
    ];
}

export function getProgress(document: CardDocument): Progress {
    const cells = getGridCells(document);
    const lines = getLines(document.card.size);
    const remainingCounts = lines.map((line) => line.indexes.filter((index) => !cells[index]?.isDone).length);
    const goalCells = cells.filter((cell) => !cell.isFree);
    const doneCount = goalCells.filter((cell) => cell.isDone).length;
    return {
        doneCount,
        totalCount: goalCells.length,
        completeLines: lines.filter((_, lineIndex) => remainingCounts[lineIndex] === 0),
        toBingo: Math.min(...remainingCounts),
        isBlackout: doneCount === goalCells.length,
    };
}

/** Returns the lines that a change completed, or none unless the number of complete lines rose. */
export function getNewLines(previous: Progress, next: Progress): Line[] {
    if (next.completeLines.length <= previous.completeLines.length) return [];
    return next.completeLines.filter((line) => !previous.completeLines.some(({ id }) => id === line.id));
}
