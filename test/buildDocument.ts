import { createCardDocument } from '../src/domain/card';
import { getGridCells } from '../src/domain/grid';
import { updateSquare } from '../src/domain/square';
import type { Card, CardDetails, CardDocument } from '../src/domain/types';
import { createTestId, TEST_TIME } from './fakes/FakeSystem';

export const JANUARY_DETAILS: CardDetails = {
    title: 'January reset',
    size: 3,
    freeCentre: false,
    periodType: 'month',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
};

interface DocumentOptions extends Partial<Card> {
    /** Text by grid index. By default every square holds `Goal <index + 1>`. */
    goals?: string[];
    doneIndexes?: number[];
}

/** Builds a January 2027 card, 3x3 and filled unless the options say otherwise. */
export function buildDocument({ goals, doneIndexes = [], ...cardFields }: DocumentOptions = {}): CardDocument {
    const cardId = cardFields.id ?? createTestId();
    const firstIds = [cardId];
    const createId = () => firstIds.pop() ?? createTestId();
    const blank = createCardDocument(JANUARY_DETAILS, { themeId: 'ink', order: 0, now: TEST_TIME, createId });
    let document = { ...blank, card: { ...blank.card, ...cardFields } };
    for (const { index, square } of getGridCells(document).filter((cell) => !cell.isFree)) {
        const text = goals ? (goals[index] ?? '') : `Goal ${index + 1}`;
        document = updateSquare(document, square.id, { text, done: doneIndexes.includes(index) }, TEST_TIME);
    }
    return document;
}

export function getSquareAt(document: CardDocument, index: number) {
    return getGridCells(document)[index].square;
}
