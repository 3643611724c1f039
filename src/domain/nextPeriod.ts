import { createCardDocument, type NewCardContext } from './card';
import { getGridCells, getSquare, type GridCell, toSquareIdIndex } from './grid';
import { addCalendarDays, countDays, getPeriodContaining, toCalendarDate, validatePeriod } from './period';
import { getProgress } from './progress';
import { getSquareContent, updateSquare } from './square';
import type { CalendarDate, CardDocument, Period } from './types';

export type CarryOver = 'all' | 'unfinished';

export interface NextCardOptions {
    title: string;
    period: Period;
    carryOver: CarryOver;
}

export interface Recap {
    doneCount: number;
    totalCount: number;
    lineCount: number;
    /** The date on which the earliest of the complete lines got its last square; null without a line. */
    firstBingoDate: CalendarDate | null;
}

export function getRecap(document: CardDocument): Recap {
    const { doneCount, totalCount, completeLines } = getProgress(document);
    const doneTimes = getGridCells(document).map(({ square, isFree }) => (isFree ? 0 : (square.doneAt ?? 0)));
    const lineTimes = completeLines.map((line) => Math.max(...line.indexes.map((index) => doneTimes[index] ?? 0)));
    const firstBingoDate = lineTimes.length > 0 ? toCalendarDate(Math.min(...lineTimes)) : null;
    return { doneCount, totalCount, lineCount: completeLines.length, firstBingoDate };
}

/** Returns the day, month or year that contains `today`, or a custom period of the same length from `today`. */
export function getNextPeriod({ periodType, startDate, endDate }: Period, today: CalendarDate): Period {
    if (periodType !== 'custom') return getPeriodContaining(periodType, today);
    const period = { periodType, startDate: today, endDate: addCalendarDays(today, countDays(startDate, endDate) - 1) };
    // A period of the maximum length can span one leap day more than the same number of years from `today`.
    return validatePeriod(period) ? { ...period, endDate: addCalendarDays(period.endDate, -1) } : period;
}

/** Returns the cells whose goals the next card takes. */
export function getCarriedCells(document: CardDocument, carryOver: CarryOver): GridCell[] {
    return getGridCells(document).filter(
        (cell) => !cell.isFree && !cell.isEmpty && (carryOver === 'all' || !cell.isDone),
    );
}

/** Returns a new card with the grid and style of `previous` and its goals in the same cells, without progress. */
export function createNextDocument(
    previous: CardDocument,
    { title, period, carryOver }: NextCardOptions,
    context: Omit<NewCardContext, 'themeId'>,
): CardDocument {
    const { size, freeCentre, themeId, photoUri, photoOpacity } = previous.card;
    const blank = createCardDocument({ title, size, freeCentre, ...period }, { ...context, themeId });
    let document = { ...blank, card: { ...blank.card, photoUri, photoOpacity } };
    for (const { index, square } of getCarriedCells(previous, carryOver)) {
        const { id } = getSquare(document, document.card.squareIds[toSquareIdIndex(index, size)]);
        document = updateSquare(document, id, getSquareContent(square), context.now);
    }
    return document;
}
