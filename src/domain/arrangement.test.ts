import fc from 'fast-check';

import { buildDocument } from '../../test/buildDocument';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { shuffleSquares, swapSquares } from './arrangement';
import { getGridCells } from './grid';

const getGoals = (document) => getGridCells(document).map((cell) => cell.square.text);

it('swaps two squares of a 3x3 grid', () => {
    const document = buildDocument({ goals: [...'abcdefghi'] });
    expect(getGoals(swapSquares(document, 1, 8, TEST_TIME)).join('')).toBe('aicdefghb');
});

it('does not move the free centre in a swap', () => {
    const document = buildDocument({ size: 5, freeCentre: true });
    expect(swapSquares(document, 0, 12, TEST_TIME)).toBe(document);
});

it.each([
    [3, false],
    [4, false],
    [5, true],
])('shows every goal after a shuffle of size=%i, freeCentre=%s', (size, freeCentre) => {
    const document = buildDocument({ size, freeCentre });
    const getVisibleGoals = (current) =>
        getGridCells(current)
            .flatMap((cell) => (cell.isFree ? [] : [cell.square.text]))
            .sort();
    const property = fc.property(fc.infiniteStream(fc.nat(999)), (numbers) => {
        const shuffled = shuffleSquares(document, () => numbers.next().value / 1000, TEST_TIME);
        expect(getVisibleGoals(shuffled)).toEqual(getVisibleGoals(document));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
});
