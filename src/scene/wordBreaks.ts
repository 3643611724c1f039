/** The fewest grapheme clusters on either side of a break inside a word. */
const MIN_FRAGMENT_LENGTH = 3;

const VOWEL_PATTERN = /^[aeiouyà-æè-ïò-öø-ýаеёиоуыэюя]/i;
const DIGRAPH_PATTERN = /^(ch|ck|gh|ph|sh|th|wh)$/i;

/** Latin, Greek and Cyrillic have case and use hyphens. Digits, emoji and most other scripts do neither. */
function isCasedLetter(grapheme = ''): boolean {
    return grapheme.toLowerCase() !== grapheme.toUpperCase();
}

export function needsHyphen(graphemes: string[], index: number): boolean {
    return isCasedLetter(graphemes[index - 1]) && isCasedLetter(graphemes[index]);
}

/** An approximation without a dictionary: a syllable starts at a consonant, or a digraph, that precedes a vowel. */
function isSyllableStart(graphemes: string[], index: number): boolean {
    const [previous = '', first = '', second = '', third = ''] = graphemes.slice(index - 1, index + 3);
    if (VOWEL_PATTERN.test(first) || DIGRAPH_PATTERN.test(previous + first)) return false;
    return VOWEL_PATTERN.test(DIGRAPH_PATTERN.test(first + second) ? third : second);
}

/** Returns the indexes at which a word can be hyphenated, nearest to its middle first. */
export function getSyllableBreaks(graphemes: string[]): number[] {
    const middle = graphemes.length / 2;
    return graphemes
        .map((_, index) => index)
        .slice(MIN_FRAGMENT_LENGTH, 1 - MIN_FRAGMENT_LENGTH)
        .filter((index) => needsHyphen(graphemes, index) && isSyllableStart(graphemes, index))
        .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle) || first - second);
}

/** Returns the index of the last break that leaves more than a stray character or two for the next line. */
export function getLastBreak(graphemes: string[]): number {
    return Math.max(MIN_FRAGMENT_LENGTH, graphemes.length - MIN_FRAGMENT_LENGTH);
}
