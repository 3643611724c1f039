import { LineBreaker } from 'linebreak';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { measureGrapheme, measureText } from './fonts';
import type { SceneFont } from './types';

const ELLIPSIS = '…';

/** The fewest grapheme clusters that a broken word leaves on its last line. */
const MIN_FRAGMENT_LENGTH = 3;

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

/** Splits a segment that is wider than `maxWidth` ems into a part that fits and the rest. */
function breakSegment({ text }: TextSegment, maxWidth: number, font: SceneFont): [TextSegment, TextSegment] {
    const graphemes = collectGraphemes(text.trimEnd());
    const fittingCount = countFittingGraphemes(graphemes, maxWidth, font);
    const headCount = Math.min(fittingCount, Math.max(MIN_FRAGMENT_LENGTH, graphemes.length - MIN_FRAGMENT_LENGTH));
    const head = graphemes.slice(0, headCount).join('');
    return [createSegment(head, font), createSegment(text.slice(head.length), font)];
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
export function wrapAndBreakSegments(segments: TextSegment[], lineWidths: number[], font: SceneFont): WrappedText {
    const remaining = [...segments];
    const lines = lineWidths.map((lineWidth) => {
        const [first] = remaining;
        if (!first || first.width <= lineWidth) return fillLine(remaining, lineWidth);
        const [head, tail] = breakSegment(first, lineWidth, font);
        remaining[0] = tail;
        return head.text;
    });
    return { lines, overflow: remaining };
}

/** Returns the longest start of `text` that fits `maxWidth` ems with an ellipsis, cut between grapheme clusters. */
export function truncateLine(text: string, maxWidth: number, font: SceneFont): string {
    const graphemes = collectGraphemes(text);
    const count = countFittingGraphemes(graphemes, maxWidth - measureGrapheme(ELLIPSIS, font), font);
    return graphemes.slice(0, count).join('').trimEnd() + ELLIPSIS;
}
