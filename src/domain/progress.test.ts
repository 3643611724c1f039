import fc from 'fast-check';

import { buildDocument } from '../../test/buildDocument';
import { getGridCells } from './grid';
import { getLines, getNewLines, getProgress } from './progress';

function calculateReference(size, freeCentre, mask) {
    const isDone = (row, column) =>
        (freeCentre && row === 2 && column === 2) || Boolean((mask >> (row * size + column)) & 1);
    const remaining = new Array(2 * size + 2).fill(0);
    let notDoneCount = 0;
    for (let row = 0; row < size; row++) {
        for (let column = 0; column < size; column++) {
            if (isDone(row, column)) continue;
            notDoneCount++;
            remaining[row]++;
            remaining[size + column]++;
            if (row === column) remaining[2 * size]++;
            if (row + column === size - 1) remaining[2 * size + 1]++;
        }
    }
    const totalCount = size * size - (freeCentre ? 1 : 0);
    const lineNumbers = remaining.flatMap((count, lineNumber) => (count === 0 ? [lineNumber] : []));
    return [totalCount - notDoneCount, totalCount, Math.min(...remaining), notDoneCount === 0, lineNumbers].join();
}

function findMismatches(size, freeCentre, masks) {
    const document = buildDocument({ size, freeCentre });
    const cells = getGridCells(document);
    const lineIds = getLines(size).map((line) => line.id);
    return masks.filter((mask) => {
        const squares = cells.map(({ square, index }) => ({ ...square, done: Boolean((mask >> index) & 1) }));
        const { doneCount, totalCount, toBingo, isBlackout, completeLines } = getProgress({ ...document, squares });
        const lineNumbers = completeLines.map((line) => lineIds.indexOf(line.id));
        const actual = [doneCount, totalCount, toBingo, isBlackout, lineNumbers].join();
        return actual !== calculateReference(size, freeCentre, mask);
    });
}

describe('getProgress', () => {
    it.each([3, 4])('matches the brute-force reference for every state of size %i', (size) => {
        const masks = Array.from({ length: 2 ** (size * size) }, (_, mask) => mask);
        expect(findMismatches(size, false, masks)).toEqual([]);
    });

    it.each([false, true])('matches the brute-force reference for seeded 5x5 states, freeCentre=%s', (freeCentre) => {
        const mask = fc.noBias(fc.nat(2 ** 25 - 1));
        const denseMask = fc.tuple(mask, mask).map(([first, second]) => first | second);
        const masks = fc.sample(fc.oneof(mask, denseMask), { seed: 1, numRuns: 4000 });
        expect(findMismatches(5, freeCentre, [0, 2 ** 25 - 1, ...masks])).toEqual([]);
    });

    it('does not count a done square without text', () => {
        const document = buildDocument({ goals: [] });
        const squares = document.squares.map((square) => ({ ...square, done: true }));
        expect(getProgress({ ...document, squares }).doneCount).toBe(0);
    });
});

describe('getNewLines', () => {
    const getProgressFor = (doneIndexes) => getProgress(buildDocument({ doneIndexes }));

    it('returns only the lines that the change completed', () => {
        const newLines = getNewLines(getProgressFor([0, 1, 2, 3]), getProgressFor([0, 1, 2, 3, 6]));
        expect(newLines.map((line) => line.id)).toEqual(['column-0']);
    });

    it('returns none when the line count stays the same', () => {
        expect(getNewLines(getProgressFor([0, 1, 2]), getProgressFor([3, 4, 5]))).toEqual([]);
    });
});
