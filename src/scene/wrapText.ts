import { LineBreaker } from 'linebreak';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { measureGrapheme, measureText } from './fonts';
import type { SceneFont } from './types';
import { getLastBreak, getSyllableBreaks, needsHyphen } from './wordBreaks';

const ELLIPSIS = '…';
const HYPHEN = '-';

/** Text that stays on one line. Widths are in ems. */
export interface TextSegment {
    /** Includes trailing spaces. */
    text: string;
    /** Excludes trailing spaces, which take no room at the end of a line. */
    width: number;
    trailingSpaceWidth: number;
}

export interface WrappedText {
    lines: string[];
    /** The segments for which no line had room. */
    overflow: TextSegment[];
}

export interface BreakOptions {
    font: SceneFont;
    /** A break between syllables reads better; a break at the last character that fits leaves more room. */
    prefersSyllables: boolean;
}

function createSegment(text: string, font: SceneFont): TextSegment {
    const visibleText = text.trimEnd();
    return {
        text,
        width: measureText(visibleText, font),
        trailingSpaceWidth: measureText(text.slice(visibleText.length), font),
    };
}

/** Splits `text` at its Unicode line-break opportunities. */
export function splitIntoSegments(text: string, font: SceneFont): TextSegment[] {
    return Array.from(new LineBreaker(text), ({ substring }) => createSegment(substring, font));
}

/** Returns how many of `graphemes`, from the first, fit in `maxWidth` ems. */
function countFittingGraphemes(graphemes: string[], maxWidth: number, font: SceneFont): number {
    let usedWidth = 0;
    const overflowIndex = graphemes.findIndex((grapheme) => {
        usedWidth += measureGrapheme(grapheme, font);
        return usedWidth > maxWidth;
    });
    return overflowIndex === -1 ? graphemes.length : overflowIndex;
}

/** Returns how many of a word's `graphemes` stay on a line of `maxWidth` ems, with room for a hyphen if they need one. */
function findBreakIndex(graphemes: string[], maxWidth: number, { font, prefersSyllables }: BreakOptions): number {
    const countFitting = (width: number): number =>
        Math.min(countFittingGraphemes(graphemes, width, font), getLastBreak(graphemes));
    const fittingCount = countFitting(maxWidth);
    const hyphenatedCount = countFitting(maxWidth - measureGrapheme(HYPHEN, font));
    const syllableBreak = (prefersSyllables ? getSyllableBreaks(graphemes) : []).find(
        (index) => index <= hyphenatedCount && measureText(graphemes.slice(index).join(''), font) <= maxWidth,
    );
    return syllableBreak ?? (needsHyphen(graphemes, fittingCount) ? hyphenatedCount : fittingCount);
}

/** Splits a segment that is wider than `maxWidth` ems into a line that fits and the rest. */
function breakSegment({ text }: TextSegment, maxWidth: number, options: BreakOptions): [string, TextSegment] {
    const graphemes = collectGraphemes(text.trimEnd());
    const breakIndex = findBreakIndex(graphemes, maxWidth, options);
    const head = graphemes.slice(0, breakIndex).join('');
    const line = needsHyphen(graphemes, breakIndex) ? head + HYPHEN : head;
    return [line, createSegment(text.slice(head.length), options.font)];
}

/** Removes the segments that fit from the front of `remaining`, and returns their text. */
function fillLine(remaining: TextSegment[], lineWidth: number): string {
    let line = '';
    let usedWidth = 0;
    while (remaining[0] && usedWidth + remaining[0].width <= lineWidth) {
        line += remaining[0].text;
        usedWidth += remaining[0].width + remaining[0].trailingSpaceWidth;
        remaining.shift();
    }
    return line;
}

/** Fills one line for each of `lineWidths` (in ems). A line that is too narrow for the next segment stays empty. */
export function wrapSegments(segments: TextSegment[], lineWidths: number[]): WrappedText {
    const remaining = [...segments];
    return { lines: lineWidths.map((lineWidth) => fillLine(remaining, lineWidth)), overflow: remaining };
}

/** Wraps as `wrapSegments` does, but breaks a segment that is wider than a whole line. */
export function wrapAndBreakSegments(
    segments: TextSegment[],
    lineWidths: number[],
    options: BreakOptions,
): WrappedText {
    const remaining = [...segments];
    const lines = lineWidths.map((lineWidth) => {
        const [first] = remaining;
        if (!first || first.width <= lineWidth) return fillLine(remaining, lineWidth);
        const [line, tail] = breakSegment(first, lineWidth, options);
        remaining[0] = tail;
        return line;
    });
    return { lines, overflow: remaining };
}

/** Returns the longest start of `text` that fits `maxWidth` ems with an ellipsis, cut between grapheme clusters. */
export function truncateLine(text: string, maxWidth: number, font: SceneFont): string {
    const graphemes = collectGraphemes(text);
    const count = countFittingGraphemes(graphemes, maxWidth - measureGrapheme(ELLIPSIS, font), font);
    return graphemes.slice(0, count).join('').trimEnd() + ELLIPSIS;
}
