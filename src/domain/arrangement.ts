import { updateCard } from './card';
import { getGridCells, toSquareIdIndex } from './grid';
import { type RandomSource, shuffleItems } from './shuffle';
import type { CardDocument, Timestamp } from './types';

/** Swaps the squares at two grid indexes. Returns `document` itself when either is the free centre. */
export function swapSquares(
    document: CardDocument,
    firstIndex: number,
    secondIndex: number,
    now: Timestamp,
): CardDocument {
    const cells = getGridCells(document);
    const [first, second] = [cells[firstIndex], cells[secondIndex]];
    if (!first || !second || first === second || first.isFree || second.isFree) return document;
    return assignSquares(document, [firstIndex, secondIndex], [second.square.id, first.square.id], now);
}

/** Shuffles the visible squares around the free centre. */
export function shuffleSquares(document: CardDocument, getRandom: RandomSource, now: Timestamp): CardDocument {
    const cells = getGridCells(document).filter((cell) => !cell.isFree);
    const squareIds = shuffleItems(
        cells.map((cell) => cell.square.id),
        getRandom,
    );
    return assignSquares(
        document,
        cells.map((cell) => cell.index),
        squareIds,
        now,
    );
}

/** Puts `squareIds[n]` at `gridIndexes[n]`. */
function assignSquares(
    document: CardDocument,
    gridIndexes: number[],
    squareIds: string[],
    now: Timestamp,
): CardDocument {
    const { card } = document;
    const idByIndex = new Map(gridIndexes.map((gridIndex, n) => [toSquareIdIndex(gridIndex, card.size), squareIds[n]]));
    return updateCard(document, { squareIds: card.squareIds.map((id, index) => idByIndex.get(index) ?? id) }, now);
}
