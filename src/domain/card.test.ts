import { buildDocument, getSquareAt, JANUARY_DETAILS } from '../../test/buildDocument';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { findMostRecentCard, updateCardDetails, validateCardDetails } from './card';
import { getHiddenGoals } from './grid';

const resizeCard = (document, size, freeCentre = false) =>
    updateCardDetails(document, { ...document.card, size, freeCentre }, TEST_TIME);

describe('updateCardDetails', () => {
    it('keeps the row and column of each square when the grid grows', () => {
        expect(getSquareAt(resizeCard(buildDocument(), 5), 6).text).toBe('Goal 5');
    });

    it('changes no square when the grid grows', () => {
        const document = buildDocument();
        expect(resizeCard(document, 5).squares).toBe(document.squares);
    });

    it('clears the goals that a smaller grid drops', () => {
        const document = resizeCard(buildDocument({ size: 4 }), 3);
        expect(document.squares.filter((square) => square.text !== '')).toHaveLength(9);
    });

    it('turns the free centre off below 5x5', () => {
        expect(resizeCard(buildDocument({ size: 5, freeCentre: true }), 4, true).card.freeCentre).toBe(false);
    });
});

it('reports the goal under a new free centre as hidden', () => {
    const hiddenGoals = getHiddenGoals(buildDocument({ size: 5 }), { size: 5, freeCentre: true });
    expect(hiddenGoals.map((square) => square.text)).toEqual(['Goal 13']);
});

it.each([
    ['   ', 'titleRequired'],
    ['x'.repeat(40), undefined],
    ['x'.repeat(41), 'titleTooLong'],
])('validates the title %j as %s', (title, expected) => {
    expect(validateCardDetails({ ...JANUARY_DETAILS, title }).title).toBe(expected);
});

describe('findMostRecentCard', () => {
    const yearCard = buildDocument({ createdAt: 1, endDate: '2027-12-31' }).card;
    const januaryCard = buildDocument({ createdAt: 2 }).card;

    it('prefers a card that has not ended to a later one that has', () => {
        expect(findMostRecentCard([januaryCard, yearCard], '2027-06-01')).toBe(yearCard);
    });

    it('returns the last created card when all have ended', () => {
        expect(findMostRecentCard([yearCard, januaryCard], '2028-01-01')).toBe(januaryCard);
    });
});
