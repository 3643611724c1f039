import fc from 'fast-check';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { UNUSUAL_GOALS } from '../../test/sampleGoals';
import { normalizeLine } from '../domain/text';
import { fitText, type FitTextOptions, MIN_FONT_SIZE } from './fitText';
import { BODY_FONT, getTitleFont, measureText } from './fonts';

const BOX: FitTextOptions = { width: 58, height: 58, font: BODY_FONT, maxFontSize: 14 };

const getLineTexts = (text, options = BOX) => fitText(text, options).lines.map((line) => line.text);

const goalArbitrary = fc
    .oneof(
        fc.lorem({ maxCount: 12 }),
        fc.string({ unit: 'grapheme', maxLength: 60 }),
        fc.constantFrom(...UNUSUAL_GOALS),
    )
    .map(normalizeLine)
    .filter((text) => text !== '');

describe('fitText', () => {
    it('keeps the starting size when the text fits', () => {
        expect(fitText('Run', BOX)).toMatchObject({ fontSize: 14, lines: [{ text: 'Run' }], isTruncated: false });
    });

    it('shrinks a long word instead of breaking it', () => {
        expect(getLineTexts('Photograph')).toEqual(['Photograph']);
    });

    it('breaks inside a word only at the minimum size', () => {
        const { fontSize, lines } = fitText('Finish the woodworking', BOX);
        expect(fontSize).toBe(MIN_FONT_SIZE);
        expect(lines.map((line) => line.text)).toEqual(['Finish the', 'wood-', 'working']);
    });

    it.each([
        ['sourdough', 45, ['sour-', 'dough']],
        ['grandparents', 58, ['grand-', 'parents']],
        ['Mediterranean', 58, ['Mediter-', 'ranean']],
        ['meditation', 45, ['medi-', 'tation']],
    ])('hyphenates "%s" between syllables at a width of %d', (word, width, expected) => {
        expect(getLineTexts(word, { ...BOX, width })).toEqual(expected);
    });

    it('adds no hyphen to a broken number', () => {
        expect(getLineTexts('123456789012345').join('')).toBe('123456789012345');
    });

    it('keeps an amount of money on one line', () => {
        expect(getLineTexts('Save $3,000')).toEqual(['Save', '$3,000']);
    });

    it('evens out the lines', () => {
        expect(getLineTexts('Walk 100 km', { ...BOX, width: 70 })).toEqual(['Walk', '100 km']);
    });

    it('wraps Chinese between characters without shrinking it', () => {
        expect(fitText('每天读书三十分钟', BOX).fontSize).toBe(14);
    });

    it('truncates with an ellipsis at the minimum size', () => {
        const { fontSize, lines, isTruncated } = fitText('W'.repeat(60), BOX);
        expect({ fontSize, isTruncated }).toEqual({ fontSize: MIN_FONT_SIZE, isTruncated: true });
        expect(lines.at(-1).text).toMatch(/^W+…$/);
    });

    it('never splits an emoji sequence', () => {
        const graphemes = getLineTexts('👨‍👩‍👧'.repeat(60)).flatMap(collectGraphemes);
        expect(new Set(graphemes)).toEqual(new Set(['👨‍👩‍👧', '…']));
    });

    it('narrows only the lines that reach the exclusion', () => {
        const exclusion = { center: { x: 58, y: 0 }, radius: 10 };
        const [first, second] = getLineTexts('i'.repeat(200), { ...BOX, exclusion });
        expect(first.length).toBeLessThan(second.length);
    });

    it('returns the same object for equal arguments', () => {
        expect(fitText('Visit Lisbon', { ...BOX })).toBe(fitText('Visit Lisbon', { ...BOX }));
    });

    it('keeps every line inside the box', () => {
        fc.assert(
            fc.property(goalArbitrary, fc.integer({ min: 40, max: 120 }), (text, side) => {
                const { lines, fontSize } = fitText(text, { ...BOX, width: side, height: side });
                for (const line of lines) {
                    expect(measureText(line.text, BODY_FONT) * fontSize).toBeLessThanOrEqual(side + 1e-9);
                    expect(line.baseline - fontSize * 0.78).toBeGreaterThanOrEqual(0);
                    expect(line.baseline).toBeLessThanOrEqual(side);
                }
            }),
            { seed: 1, numRuns: 300 },
        );
    });

    it('loses no character unless it truncates', () => {
        fc.assert(
            fc.property(goalArbitrary, (text) => {
                fc.pre(!fitText(text, BOX).isTruncated);
                expect(getLineTexts(text).join('').replace(/[\s-]/g, '')).toBe(text.replace(/[\s-]/g, ''));
            }),
            { seed: 2, numRuns: 300 },
        );
    });
});

describe('getTitleFont', () => {
    it.each([
        ['My 2027', 'Fredoka-Bold'],
        ['Années folles', 'Fredoka-Bold'],
        ['Październik i książki', 'Inter-SemiBold'],
        ['Жизнь', 'Inter-SemiBold'],
    ])('sets "%s" in %s', (title, expected) => {
        expect(getTitleFont(title)).toBe(expected);
    });
});
