import { isEmojiPresentation } from 'unicode-segmenter/emoji';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import fontMetrics from './fontMetrics.json';
import type { SceneFont } from './types';

/** The advance widths of consecutive code points from `start`, in thousandths of an em. */
export interface AdvanceRun {
    start: number;
    advances: number[];
}

export const BODY_FONT: SceneFont = 'Inter-SemiBold';
export const DISPLAY_FONT: SceneFont = 'Fredoka-Bold';

/** In ems. Both fonts are within 0.03 of it. */
const CAP_HEIGHT = 0.72;

/** In ems. Apple Color Emoji at small sizes is the widest of the system emoji fonts. */
const EMOJI_WIDTH = 1.4;
const EMOJI_SEQUENCE_PATTERN = /\u200D|\uFE0F|\u20E3/;

/** Upper estimates in ems for scripts that a system font draws: the first code point of a cluster, and each other. */
const FALLBACK_WIDTHS = [
    { script: 'Hebrew and Arabic', start: 0x0590, end: 0x08ff, baseWidth: 0.72, markWidth: 0 },
    { script: 'Devanagari to Oriya', start: 0x0900, end: 0x0b7f, baseWidth: 0.95, markWidth: 0.35 },
    { script: 'Tamil to Sinhala', start: 0x0b80, end: 0x0dff, baseWidth: 1.35, markWidth: 0.6 },
    { script: 'Thai and Lao', start: 0x0e00, end: 0x0eff, baseWidth: 0.8, markWidth: 0.15 },
    { script: 'Chinese, Japanese and Korean', start: 0x2e80, end: 0xd7ff, baseWidth: 1.02, markWidth: 0 },
];
const DEFAULT_FALLBACK_WIDTHS = { baseWidth: 1.3, markWidth: 0.5 };

function getCodePoints(text: string): number[] {
    return Array.from(text, (character) => character.codePointAt(0) ?? 0);
}

/** Returns the advance width in ems, or undefined when `font` has no glyph for `codePoint`. */
function findAdvance(codePoint: number, font: SceneFont): number | undefined {
    const run = fontMetrics[font].find(({ start, advances }) => codePoint < start + advances.length);
    const advance = run?.advances[codePoint - run.start];
    return advance === undefined ? undefined : advance / 1000;
}

function estimateAdvance(codePoint: number, isBase: boolean): number {
    const { baseWidth, markWidth } =
        FALLBACK_WIDTHS.find(({ start, end }) => codePoint >= start && codePoint <= end) ?? DEFAULT_FALLBACK_WIDTHS;
    return isBase ? baseWidth : markWidth;
}

/** Returns the width of one grapheme cluster in ems. */
export function measureGrapheme(grapheme: string, font: SceneFont): number {
    const codePoints = getCodePoints(grapheme);
    const isEmoji = codePoints.some(isEmojiPresentation) || EMOJI_SEQUENCE_PATTERN.test(grapheme);
    if (isEmoji) return EMOJI_WIDTH;
    return codePoints.reduce(
        (width, codePoint, index) => width + (findAdvance(codePoint, font) ?? estimateAdvance(codePoint, index === 0)),
        0,
    );
}

/** Returns the width of one line in ems, without kerning. */
export function measureText(text: string, font: SceneFont): number {
    return collectGraphemes(text).reduce((width, grapheme) => width + measureGrapheme(grapheme, font), 0);
}

/** Returns the baseline that centres capital letters of `fontSize` on `centerY`. */
export function getCenteredBaseline(centerY: number, fontSize: number): number {
    return centerY + (fontSize * CAP_HEIGHT) / 2;
}

/** Returns Fredoka when it covers every character of `title`, so that a title never mixes typefaces. */
export function getTitleFont(title: string): SceneFont {
    const isCovered = getCodePoints(title).every((codePoint) => findAdvance(codePoint, DISPLAY_FONT) !== undefined);
    return isCovered ? DISPLAY_FONT : BODY_FONT;
}
