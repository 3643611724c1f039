import { getCenteredBaseline } from './fonts';
import type { Point, SceneFont, Size } from './types';
import {
    type BreakOptions,
    splitIntoSegments,
    type TextSegment,
    truncateLine,
    wrapAndBreakSegments,
    wrapSegments,
} from './wrapText';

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
    bottomCornerRadius?: number;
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
 * Wraps `text` at the largest font size that fits the box. Only at the minimum size does it hyphenate a word,
 * and then truncate with an ellipsis. Equal arguments return the same object.
 */
export function fitText(text: string, options: FitTextOptions): FittedText {
    const { width, height, font, maxFontSize, bottomCornerRadius, exclusion } = options;
    const exclusionKey = exclusion && `${exclusion.center.x},${exclusion.center.y},${exclusion.radius}`;
    const key = `${width} ${height} ${font} ${maxFontSize} ${bottomCornerRadius} ${exclusionKey} ${text}`;
    const cached = cache.get(key);
    if (cached) return cached;

    if (cache.size >= MAX_CACHE_ENTRIES) cache.clear();
    const fitted = computeFit(text, options);
    cache.set(key, fitted);
    return fitted;
}

function computeFit(text: string, options: FitTextOptions): FittedText {
    const segments = splitIntoSegments(text, options.font);
    const startSize = Math.floor(options.maxFontSize / FONT_SIZE_STEP) * FONT_SIZE_STEP;
    for (let fontSize = startSize; fontSize > MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
        const fitted = fitWholeWords(segments, createBlocks(fontSize, LINE_HEIGHT, options));
        if (fitted) return fitted;
    }

    const blocks = [LINE_HEIGHT, TIGHT_LINE_HEIGHT].flatMap((lineHeight) =>
        createBlocks(MIN_FONT_SIZE, lineHeight, options),
    );
    return (
        fitWholeWords(segments, blocks) ??
        fitBrokenWords(segments, blocks, { font: options.font, prefersSyllables: true }) ??
        fitBrokenWords(segments, blocks, { font: options.font, prefersSyllables: false }) ??
        truncateText(segments, options)
    );
}

function fitWholeWords(segments: TextSegment[], blocks: Block[]): FittedText | undefined {
    for (const block of blocks) {
        const { lines, overflow } = wrapSegments(segments, block.lineWidths);
        if (overflow.length === 0) return toFittedText(balanceLines(segments, block) ?? lines, block, false);
    }
    return undefined;
}

function fitBrokenWords(segments: TextSegment[], blocks: Block[], breakOptions: BreakOptions): FittedText | undefined {
    for (const block of blocks) {
        const { lines, overflow } = wrapAndBreakSegments(segments, block.lineWidths, breakOptions);
        if (overflow.length === 0) return toFittedText(lines, block, false);
    }
    return undefined;
}

function balanceLines(segments: TextSegment[], { lineWidths }: Block): string[] | undefined {
    const getWidths = (factor: number): number[] => lineWidths.map((lineWidth) => lineWidth * factor);
    const candidates = BALANCING_FACTORS.map((factor) => wrapSegments(segments, getWidths(factor)));
    return candidates.find(({ overflow }) => overflow.length === 0)?.lines;
}

function truncateText(segments: TextSegment[], options: FitTextOptions): FittedText {
    const lineCount = getMaxLineCount(MIN_FONT_SIZE, TIGHT_LINE_HEIGHT, options);
    const block = createBlock(lineCount, MIN_FONT_SIZE, TIGHT_LINE_HEIGHT, options);
    const breakOptions = { font: options.font, prefersSyllables: true };
    const { lines, overflow } = wrapAndBreakSegments(segments, block.lineWidths.slice(0, -1), breakOptions);
    const remainingText = overflow.map((segment) => segment.text).join('');
    const lastLine = truncateLine(remainingText, block.lineWidths[lineCount - 1] ?? 0, options.font);
    return toFittedText([...lines, lastLine], block, true);
}

/** Returns a block for each number of lines that the box can hold, fewest first. */
function createBlocks(fontSize: number, lineHeight: number, options: FitTextOptions): Block[] {
    return Array.from({ length: getMaxLineCount(fontSize, lineHeight, options) }, (_, index) =>
        createBlock(index + 1, fontSize, lineHeight, options),
    );
}

function getMaxLineCount(fontSize: number, lineHeight: number, { height }: Size): number {
    return Math.max(1, Math.floor(height / (fontSize * lineHeight)));
}

function createBlock(lineCount: number, fontSize: number, lineHeight: number, options: FitTextOptions): Block {
    const baselines = Array.from({ length: lineCount }, (_, lineIndex) => {
        const centerY = options.height / 2 + (lineIndex - (lineCount - 1) / 2) * fontSize * lineHeight;
        return getCenteredBaseline(centerY, fontSize);
    });
    const lineWidths = baselines.map((baseline) => {
        const inset = Math.max(
            getExclusionInset(baseline - ASCENDER_HEIGHT * fontSize, options),
            getCornerInset(baseline, options),
        );
        return (options.width - 2 * inset) / fontSize;
    });
    return { fontSize, baselines, lineWidths };
}

/** Returns how far the exclusion reaches into the box from the right, at or below `lineTop`. */
function getExclusionInset(lineTop: number, { width, exclusion }: FitTextOptions): number {
    if (!exclusion) return 0;
    const { center, radius } = exclusion;
    const distance = Math.max(0, lineTop - center.y);
    return distance >= radius ? 0 : width - center.x + Math.sqrt(radius ** 2 - distance ** 2);
}

/** Returns how far a rounded bottom corner cuts into the box at `baseline`. */
function getCornerInset(baseline: number, { height, bottomCornerRadius: radius = 0 }: FitTextOptions): number {
    const depth = Math.min(radius, Math.max(0, baseline - (height - radius)));
    return radius - Math.sqrt(radius ** 2 - depth ** 2);
}

function toFittedText(lineTexts: string[], { fontSize, baselines }: Block, isTruncated: boolean): FittedText {
    const lines = baselines
        .map((baseline, lineIndex) => ({ text: lineTexts[lineIndex]?.trim() ?? '', baseline }))
        .filter((line) => line.text !== '');
    return { fontSize, lines, isTruncated };
}
