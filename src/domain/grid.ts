import type { Card, CardDocument, GridSize, Square } from './types';

export const MAX_GRID_SIZE = 5;
export const SQUARES_PER_CARD = MAX_GRID_SIZE * MAX_GRID_SIZE;
const FREE_CENTRE_INDEX = 12;

export type GridShape = Pick<Card, 'size' | 'freeCentre'>;

/** A square at its position in the visible grid. */
export interface GridCell {
    /** From 0 to size² − 1, in row-major order. */
    index: number;
    row: number;
    column: number;
    square: Square;
    isFree: boolean;
    /** The cell takes a goal and has none. */
    isEmpty: boolean;
    /** True for the free centre; never true for an empty cell. */
    isDone: boolean;
}

/** Converts an index in a grid of `size` to an index in `card.squareIds`. */
export function toSquareIdIndex(gridIndex: number, size: GridSize): number {
    return Math.floor(gridIndex / size) * MAX_GRID_SIZE + (gridIndex % size);
}

export function getSquare(document: CardDocument, squareId: string | undefined): Square {
    const square = document.squares.find(({ id }) => id === squareId);
    if (!square) throw new Error(`Card ${document.card.id} has no square with squareId=${squareId}`);
    return square;
}

export function getGridCells(document: CardDocument, shape: GridShape = document.card): GridCell[] {
    const { size, freeCentre } = shape;
    return Array.from({ length: size * size }, (_, index) => {
        const square = getSquare(document, document.card.squareIds[toSquareIdIndex(index, size)]);
        const isFree = freeCentre && index === FREE_CENTRE_INDEX;
        const isEmpty = !isFree && square.text === '';
        const isDone = isFree || (!isEmpty && square.done);
        return { index, row: Math.floor(index / size), column: index % size, square, isFree, isEmpty, isDone };
    });
}

/** Returns the squares with text that lie outside a grid of `shape` or under its free centre. */
export function getHiddenGoals(document: CardDocument, shape: GridShape): Square[] {
    const visibleSquares = getGridCells(document, shape)
        .filter((cell) => !cell.isFree)
        .map((cell) => cell.square);
    return document.squares.filter((square) => square.text !== '' && !visibleSquares.includes(square));
}

/** Returns the first empty cell after `index`, wrapping around, or undefined when no other cell is empty. */
export function findNextEmptyCell(cells: readonly GridCell[], index: number): GridCell | undefined {
    return [...cells.slice(index + 1), ...cells.slice(0, index)].find((cell) => cell.isEmpty);
}
