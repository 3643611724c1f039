import { buildDocument, getSquareAt } from '../../test/buildDocument';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { clearSquare, EMPTY_CONTENT, EMPTY_PROGRESS, getDoneAfterCount, updateSquare } from './square';

const NOW = TEST_TIME + 60_000;

function updateFirstSquare(document, changes, now = NOW) {
    return getSquareAt(updateSquare(document, getSquareAt(document, 0).id, changes, now), 0);
}

describe('updateSquare', () => {
    it('records when a square was marked done', () => {
        expect(updateFirstSquare(buildDocument(), { done: true }).doneAt).toBe(NOW);
    });

    it('removes doneAt when a square is unticked', () => {
        expect(updateFirstSquare(buildDocument({ doneIndexes: [0] }), { done: false }).doneAt).toBeNull();
    });

    it('does not mark an empty square done', () => {
        expect(updateFirstSquare(buildDocument({ goals: [] }), { done: true }).done).toBe(false);
    });

    it('leaves the content timestamp unchanged on a tick', () => {
        const document = buildDocument();
        expect(updateFirstSquare(document, { done: true })).toMatchObject({
            updatedAt: getSquareAt(document, 0).updatedAt,
            progressUpdatedAt: NOW,
        });
    });

    it('advances the timestamp when the clock has moved back', () => {
        const document = buildDocument();
        expect(updateFirstSquare(document, { text: 'Swim' }, 0).updatedAt).toBe(getSquareAt(document, 0).updatedAt + 1);
    });

    it('returns the same document when nothing differs', () => {
        const document = buildDocument();
        expect(updateSquare(document, getSquareAt(document, 0).id, { text: 'Goal 1' }, NOW)).toBe(document);
    });

    it('does not pass the progress of an empty square to a new goal', () => {
        const blank = buildDocument({ goals: [] });
        const document = { ...blank, squares: blank.squares.map((square) => ({ ...square, done: true, count: 3 })) };
        expect(updateFirstSquare(document, { text: 'Swim' })).toMatchObject(EMPTY_PROGRESS);
    });
});

it('clears the note, counter and done state with the text', () => {
    const filled = buildDocument({ doneIndexes: [0] });
    const { id } = getSquareAt(filled, 0);
    const document = updateSquare(filled, id, { note: 'Note', target: 5, count: 2, isPrivate: true }, NOW);
    expect(getSquareAt(clearSquare(document, id, NOW), 0)).toMatchObject({ ...EMPTY_CONTENT, ...EMPTY_PROGRESS });
});

describe('getDoneAfterCount', () => {
    it.each([
        ['reaches the target', { done: false, count: 11 }, 12, true],
        ['falls below the target', { done: true, count: 12 }, 11, false],
        ['stays below the target of a ticked square', { done: true, count: 3 }, 4, true],
        ['stays above the target of an unticked square', { done: false, count: 12 }, 13, false],
    ])('handles a count that %s', (_, previous, count, expected) => {
        expect(getDoneAfterCount({ ...previous, target: 12 }, { count, target: 12 })).toBe(expected);
    });
});
