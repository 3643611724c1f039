import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_TITLE_LENGTH = 40;
export const MAX_GOAL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

/** Bounds the stored size of text whose grapheme clusters carry many combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

/** Trims a title or goal and replaces each run of whitespace, line breaks included, with one space. */
export function normalizeLine(text: string): string {
    return text.replace(/\s+/g, ' ').trim();
}

/** Returns the number of grapheme clusters in the trimmed text. */
export function getTextLength(text: string): number {
    return countGraphemes(text.trim());
}

export function isWithinLength(text: string, maxLength: number): boolean {
    if (text.length <= maxLength) return true;
    return text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && getTextLength(text) <= maxLength;
}
