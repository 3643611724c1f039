import { LineBreaker } from 'linebreak';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { measureGrapheme, measureText } from './fonts';
import type { SceneFont } from './types';

const ELLIPSIS = '…';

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

/** Replaces each segment wider than `maxWidth` ems with its grapheme clusters. */
export function splitWideSegments(segments: TextSegment[], maxWidth: number, font: SceneFont): TextSegment[] {
    return segments.flatMap((segment) =>
        segment.width <= maxWidth
            ? segment
            : collectGraphemes(segment.text).map((grapheme) => createSegment(grapheme, font)),
    );
}

/** Fills one line for each of `lineWidths` (in ems). A line that is too narrow for the next segment stays empty. */
export function wrapSegments(segments: TextSegment[], lineWidths: number[]): WrappedText {
    const remaining = [...segments];
    const lines = lineWidths.map((lineWidth) => {
        let line = '';
        let usedWidth = 0;
        while (remaining[0] && usedWidth + remaining[0].width <= lineWidth) {
            line += remaining[0].text;
            usedWidth += remaining[0].width + remaining[0].trailingSpaceWidth;
            remaining.shift();
        }
        return line;
    });
    return { lines, overflow: remaining };
}

/** Returns the longest start of `text` that fits `maxWidth` ems with an ellipsis, cut between grapheme clusters. */
export function truncateLine(text: string, maxWidth: number, font: SceneFont): string {
    let line = '';
    let usedWidth = measureGrapheme(ELLIPSIS, font);
    for (const grapheme of collectGraphemes(text)) {
        usedWidth += measureGrapheme(grapheme, font);
        if (usedWidth > maxWidth) break;
        line += grapheme;
    }
    return line.trimEnd() + ELLIPSIS;
}
