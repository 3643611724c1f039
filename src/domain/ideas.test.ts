import { buildDocument } from '../../test/buildDocument';
import catalog from '../i18n/locales/en/ideas.json';
import { getGridGeometry } from '../scene/gridGeometry';
import { buildSquareContent } from '../scene/squareShapes';
import { getGoalKey } from './addGoals';
import { getIdeas, getIdeaScale, IDEA_CATEGORIES, pickIdeas } from './ideas';
import { validateSquare } from './square';

const SCALES = ['day', 'month', 'year'] as const;
const getIdeaGroups = (scale) => IDEA_CATEGORIES.map((category) => getIdeas(catalog, scale, category));
const allIdeas = SCALES.flatMap(getIdeaGroups).flat();

describe('the catalog', () => {
    it('has at least 200 ideas, all different', () => {
        expect(allIdeas.length).toBeGreaterThanOrEqual(200);
        expect(new Set(allIdeas.map(({ text }) => getGoalKey(text))).size).toBe(allIdeas.length);
    });

    it.each(SCALES)('fills a 5x5 %s card three times', (scale) => {
        expect(getIdeaGroups(scale).flat().length).toBeGreaterThanOrEqual(75);
    });

    it('has no idea over 45 characters', () => {
        expect(allIdeas.filter(({ text }) => text.length > 45)).toEqual([]);
    });

    it('shows every idea without a cut or a split word on a 5x5 card of a 393-point screen', () => {
        const geometry = getGridGeometry(5, 361);
        const getDrawnText = (idea) =>
            buildSquareContent(geometry, { x: 0, y: 0 }, { square: { ...idea, count: 0 } }, { color: '#000000' })
                .flatMap((shape) => (shape.type === 'text' ? [shape.text] : []))
                .join(' ')
                .replaceAll('- ', '-');
        expect(allIdeas.filter((idea) => !getDrawnText(idea).includes(idea.text)).map(getDrawnText)).toEqual([]);
    });

    it('has only ideas that are valid squares', () => {
        const errors = allIdeas.map((idea) => validateSquare({ ...idea, note: '', isPrivate: false, count: 0 }));
        expect(errors.flatMap(Object.values)).toEqual([]);
    });

    it('turns the number in braces into the counter target', () => {
        expect(allIdeas).toContainEqual({ text: 'Write 20,000 words', target: 20000, category: 'making' });
    });
});

it.each([
    ['2027-01-02', 'day'],
    ['2027-03-31', 'month'],
    ['2027-09-30', 'year'],
])('suits a custom period from 1 January to %s with %s ideas', (endDate, expectedScale) => {
    expect(getIdeaScale({ periodType: 'custom', startDate: '2027-01-01', endDate })).toBe(expectedScale);
});

describe('pickIdeas', () => {
    const getRandom = () => 0.5;

    it('takes the same number of ideas from each category', () => {
        const document = buildDocument({ size: 5, freeCentre: true, goals: [] });
        const ideas = pickIdeas(getIdeaGroups('year'), document, getRandom);
        const counts = IDEA_CATEGORIES.map((category) => ideas.filter((idea) => idea.category === category).length);
        expect(counts).toEqual(IDEA_CATEGORIES.map(() => 3));
    });

    it('omits an idea that the card has', () => {
        const ideas = getIdeas(catalog, 'year', 'learning').slice(0, 2);
        const document = buildDocument({ goals: ['read 12 BOOKS'] });
        expect(pickIdeas([ideas], document, getRandom)).toEqual([ideas[1]]);
    });
});
