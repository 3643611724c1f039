import { getCenteredBaseline } from './fonts';
import type { Point, SceneFont, Size } from './types';
import { splitIntoSegments, splitWideSegments, type TextSegment, truncateLine, wrapSegments } from './wrapText';

export const MIN_FONT_SIZE = 9;
const FONT_SIZE_STEP = 0.5;

/** In ems. The tight value is the last resort before truncation. */
const LINE_HEIGHT = 1.18;
const TIGHT_LINE_HEIGHT = 1.05;
const ASCENDER_HEIGHT = 0.78;

/** The fractions of the available width that are tried, narrowest first, to even out line lengths. */
const BALANCING_FACTORS = [0.6, 0.7, 0.8, 0.9];

const MAX_CACHE_ENTRIES = 1000;

export interface FitTextOptions extends Size {
    font: SceneFont;
    maxFontSize: number;
    /** Defaults to `MIN_FONT_SIZE`. */
    minFontSize?: number;
    /** A circle at the top right of the box, in box coordinates, that centred lines keep clear of. */
    exclusion?: { center: Point; radius: number };
}

export interface FittedLine {
    text: string;
    /** From the top of the box, with the lines centred vertically. */
    baseline: number;
}

export interface FittedText {
    fontSize: number;
    lines: FittedLine[];
    isTruncated: boolean;
}

/** The position and width (in ems) of each line of a vertically centred block. */
interface Block {
    fontSize: number;
    baselines: number[];
    lineWidths: number[];
}

const cache = new Map<string, FittedText>();

/**
 * Wraps `text` at the largest font size that fits the box. Only at the minimum size does it break inside a word,
 * and then truncate with an ellipsis. Equal arguments return the same object.
 */
export function fitText(text: string, options: FitTextOptions): FittedText {
    const { width, height, font, maxFontSize, minFontSize, exclusion } = options;
    const exclusionKey = exclusion && `${exclusion.center.x},${exclusion.center.y},${exclusion.radius}`;
    const key = `${width} ${height} ${font} ${maxFontSize} ${minFontSize} ${exclusionKey} ${text}`;
    const cached = cache.get(key);
    if (cached) return cached;

    if (cache.size >= MAX_CACHE_ENTRIES) cache.clear();
    const fitted = computeFit(text, options);
    cache.set(key, fitted);
    return fitted;
}

function computeFit(text: string, options: FitTextOptions): FittedText {
    const { width, font, maxFontSize, minFontSize = MIN_FONT_SIZE } = options;
    const words = splitIntoSegments(text, font);
    const startSize = Math.floor(maxFontSize / FONT_SIZE_STEP) * FONT_SIZE_STEP;
    for (let fontSize = startSize; fontSize > minFontSize; fontSize -= FONT_SIZE_STEP) {
        const fitted = findFit(words, fontSize, LINE_HEIGHT, options);
        if (fitted) return fitted;
    }

    const segments = splitWideSegments(words, width / minFontSize, font);
    return (
        findFit(segments, minFontSize, LINE_HEIGHT, options) ??
        findFit(segments, minFontSize, TIGHT_LINE_HEIGHT, options) ??
        truncateText(segments, minFontSize, options)
    );
}

/** Returns the layout with the fewest lines that holds every segment. */
function findFit(
    segments: TextSegment[],
    fontSize: number,
    lineHeight: number,
    options: FitTextOptions,
): FittedText | undefined {
    for (let lineCount = 1; lineCount <= getMaxLineCount(fontSize, lineHeight, options); lineCount += 1) {
        const block = createBlock(lineCount, fontSize, lineHeight, options);
        const { lines, overflow } = wrapSegments(segments, block.lineWidths);
        if (overflow.length === 0) return toFittedText(balanceLines(segments, block) ?? lines, block, false);
    }
    return undefined;
}

function balanceLines(segments: TextSegment[], { lineWidths }: Block): string[] | undefined {
    const getWidths = (factor: number): number[] => lineWidths.map((lineWidth) => lineWidth * factor);
    const candidates = BALANCING_FACTORS.map((factor) => wrapSegments(segments, getWidths(factor)));
    return candidates.find(({ overflow }) => overflow.length === 0)?.lines;
}

function truncateText(segments: TextSegment[], fontSize: number, options: FitTextOptions): FittedText {
    const lineCount = getMaxLineCount(fontSize, TIGHT_LINE_HEIGHT, options);
    const block = createBlock(lineCount, fontSize, TIGHT_LINE_HEIGHT, options);
    const { lines, overflow } = wrapSegments(segments, block.lineWidths.slice(0, -1));
    const remainingText = overflow.map((segment) => segment.text).join('');
    const lastLine = truncateLine(remainingText, block.lineWidths[lineCount - 1] ?? 0, options.font);
    return toFittedText([...lines, lastLine], block, true);
}

function getMaxLineCount(fontSize: number, lineHeight: number, { height }: Size): number {
    return Math.max(1, Math.floor(height / (fontSize * lineHeight)));
}

function createBlock(lineCount: number, fontSize: number, lineHeight: number, options: FitTextOptions): Block {
    const baselines = Array.from({ length: lineCount }, (_, lineIndex) => {
        const centerY = options.height / 2 + (lineIndex - (lineCount - 1) / 2) * fontSize * lineHeight;
        return getCenteredBaseline(centerY, fontSize);
    });
    const lineWidths = baselines.map(
        (baseline) => getAvailableWidth(baseline - ASCENDER_HEIGHT * fontSize, options) / fontSize,
    );
    return { fontSize, baselines, lineWidths };
}

function getAvailableWidth(lineTop: number, { width, exclusion }: FitTextOptions): number {
    if (!exclusion) return width;
    const { center, radius } = exclusion;
    const verticalDistance = Math.max(0, lineTop - center.y);
    if (verticalDistance >= radius) return width;
    const rightLimit = center.x - Math.sqrt(radius ** 2 - verticalDistance ** 2);
    return Math.min(width, 2 * rightLimit - width);
}

function toFittedText(lineTexts: string[], { fontSize, baselines }: Block, isTruncated: boolean): FittedText {
    const lines = baselines
        .map((baseline, lineIndex) => ({ text: lineTexts[lineIndex]?.trim() ?? '', baseline }))
        .filter((line) => line.text !== '');
    return { fontSize, lines, isTruncated };
}
