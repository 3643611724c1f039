import { getTextLength, isWithinLength, MAX_GOAL_LENGTH, normalizeLine } from './text';

const GOAL_WITH_FAMILY_EMOJI = `${'a'.repeat(59)}👨‍👩‍👧`;

it('counts an emoji sequence as one character', () => {
    expect(getTextLength(GOAL_WITH_FAMILY_EMOJI)).toBe(60);
});

it('does not count surrounding whitespace', () => {
    expect(getTextLength('  Run \n')).toBe(3);
});

it.each([
    [GOAL_WITH_FAMILY_EMOJI, true],
    [`a${GOAL_WITH_FAMILY_EMOJI}`, false],
])('compares the grapheme count of %s with the limit', (text, expected) => {
    expect(isWithinLength(text, MAX_GOAL_LENGTH)).toBe(expected);
});

it('refuses one grapheme with thousands of combining marks', () => {
    expect(isWithinLength(`a${'\u0301'.repeat(5000)}`, MAX_GOAL_LENGTH)).toBe(false);
});

it('replaces line breaks, tabs and no-break spaces with single spaces', () => {
    expect(normalizeLine('\uFEFF Run\r\n a\t\u00A010K ')).toBe('Run a 10K');
});
