import { buildDocument, getSquareAt } from '../../test/buildDocument';
import { createTestId, TEST_TIME } from '../../test/fakes/FakeSystem';
import { getGridCells } from './grid';
import { createNextDocument, getNextPeriod, getRecap } from './nextPeriod';
import { updateSquare } from './square';

describe('getNextPeriod', () => {
    it.each([
        ['day', '2026-11-03', '2026-11-03', '2027-02-10', '2027-02-10'],
        ['month', '2026-11-01', '2026-11-30', '2027-02-01', '2027-02-28'],
        ['year', '2025-01-01', '2025-12-31', '2027-01-01', '2027-12-31'],
        ['custom', '2026-11-02', '2026-11-08', '2027-02-10', '2027-02-16'],
        ['custom', '2020-01-01', '2024-12-31', '2027-02-10', '2032-02-09'],
    ] as const)('follows a %s card of %s to %s with %s to %s', (periodType, start, end, startDate, endDate) => {
        const period = getNextPeriod({ periodType, startDate: start, endDate: end }, '2027-02-10');
        expect(period).toEqual({ periodType, startDate, endDate });
    });
});

describe('getRecap', () => {
    function markDone(document, indexes, day) {
        const time = new Date(2027, 0, day, 12).getTime();
        const markSquare = (current, index) =>
            updateSquare(current, getSquareAt(current, index).id, { done: true }, time);
        return indexes.reduce(markSquare, document);
    }

    it('dates the first bingo by the last square of the earliest line', () => {
        const document = markDone(markDone(markDone(buildDocument(), [0, 1, 6], 11), [3], 14), [2], 20);
        expect(getRecap(document)).toEqual({ doneCount: 5, totalCount: 9, lineCount: 2, firstBingoDate: '2027-01-14' });
    });

    it('dates a line through the free centre', () => {
        const document = markDone(buildDocument({ size: 5, freeCentre: true }), [10, 11, 13, 14], 12);
        expect(getRecap(document).firstBingoDate).toBe('2027-01-12');
    });

    it('has no first bingo without a line', () => {
        expect(getRecap(buildDocument({ doneIndexes: [0] })).firstBingoDate).toBeNull();
    });
});

describe('createNextDocument', () => {
    const period = { periodType: 'month', startDate: '2027-02-01', endDate: '2027-02-28' } as const;
    const createNext = (previous, carryOver) =>
        createNextDocument(
            previous,
            { title: 'Next', period, carryOver },
            { order: 0, now: TEST_TIME, createId: createTestId },
        );

    it('keeps the content of a goal and resets its progress', () => {
        const blank = buildDocument({ size: 4 });
        const content = { text: 'Read 12 books', note: 'Fiction', target: 12, isPrivate: true };
        const previous = updateSquare(
            blank,
            getSquareAt(blank, 6).id,
            { ...content, count: 12, done: true },
            TEST_TIME,
        );
        expect(getSquareAt(createNext(previous, 'all'), 6)).toMatchObject({
            ...content,
            count: 0,
            done: false,
            doneAt: null,
        });
    });

    it('leaves the cells of finished goals empty when only unfinished goals carry over', () => {
        const next = createNext(buildDocument({ goals: ['Run', 'Swim', 'Row'], doneIndexes: [1] }), 'unfinished');
        const texts = getGridCells(next).map(({ square }) => square.text);
        expect(texts.slice(0, 3)).toEqual(['Run', '', 'Row']);
    });

    it('keeps the grid and the style', () => {
        const fields = {
            size: 5,
            freeCentre: true,
            themeId: 'dusk',
            photoUri: `${createTestId()}.jpg`,
            photoOpacity: 20,
        } as const;
        expect(createNext(buildDocument(fields), 'all').card).toMatchObject({ ...fields, ...period, title: 'Next' });
    });
});
