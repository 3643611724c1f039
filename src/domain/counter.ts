import { MAX_COUNT, MIN_TARGET } from './square';

const DEFAULT_TARGET = 10;

/** Digits, optionally grouped in threes by a comma, full stop, space or apostrophe. */
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,.'’\s]\d{3})+)$/;

/** Reads a whole number as people type it: `12`, `10,000`, `10 000`. Returns NaN for anything else. */
export function parseCount(text: string): number {
    const trimmedText = text.normalize('NFKC').trim();
    return WHOLE_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(/\D/g, '')) : NaN;
}

/** Returns the first number in a goal that can be a target, such as 12 for `Read 12 books`, or a default. */
export function suggestTarget(goal: string): number {
    const numbers = (goal.match(/\d([\d,.]*\d)?/g) ?? []).map(parseCount);
    return numbers.find((value) => value >= MIN_TARGET && value <= MAX_COUNT) ?? DEFAULT_TARGET;
}
