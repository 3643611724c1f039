import { isDarkPalette } from '../domain/color';
import type { Progress } from '../domain/progress';
import type { Palette } from '../domain/themes';
import { fitText, MIN_FONT_SIZE } from './fitText';
import { BODY_FONT, getCenteredBaseline, getTitleFont, measureText } from './fonts';
import { createPolyline, createRectangle, createSolidFill, createStroke, insetRectangle } from './primitives';
import type { Rectangle, Shape, Stroke, TextShape } from './types';

/** The measurements below are in points for a header of this width, and scale with it. */
const REFERENCE_WIDTH = 360;
const TITLE_ROW_HEIGHT = 36;
const TITLE_FONT_SIZE = 28;
const LABEL_FONT_SIZE = 12.5;
const COLUMN_GAP = 10;
const BAR_HEIGHT = 5;
const BAR_GAP = 5;
const SEGMENT_GAP = 3;
const PLATE_PADDING = 11;

export interface HeaderOptions {
    title: string;
    progressLabel: string;
    longestProgressLabel: string;
    dateLabel: string | null;
    progress: Progress;
    palette: Palette;
    /** Draws an opaque plate behind the text, which keeps it legible over any photo. */
    hasPlate: boolean;
}

/** Returns the header's height as a fraction of its width. */
export function getHeaderRatio(hasPlate: boolean): number {
    return (TITLE_ROW_HEIGHT + BAR_GAP + BAR_HEIGHT + (hasPlate ? 2 * PLATE_PADDING : 0)) / REFERENCE_WIDTH;
}

export function buildHeader(bounds: Rectangle, options: HeaderOptions): Shape[] {
    const { title, progressLabel, longestProgressLabel, dateLabel, progress, palette, hasPlate } = options;
    const unit = bounds.width / REFERENCE_WIDTH;
    const content = hasPlate ? insetRectangle(bounds, PLATE_PADDING * unit) : bounds;
    const titleRow = { ...content, height: TITLE_ROW_HEIGHT * unit };

    const labels = dateLabel === null ? [progressLabel] : [dateLabel, progressLabel];
    const labelFontSize = Math.max(MIN_FONT_SIZE, LABEL_FONT_SIZE * unit);
    const labelWidth =
        Math.max(measureText(longestProgressLabel, BODY_FONT), measureText(dateLabel ?? '', BODY_FONT)) * labelFontSize;
    const titleBox = { ...titleRow, width: titleRow.width - labelWidth - COLUMN_GAP * unit };
    const barBox = { ...content, y: content.y + content.height - BAR_HEIGHT * unit, height: BAR_HEIGHT * unit };

    return [
        ...(hasPlate ? [createRectangle(bounds, 16 * unit, { fill: createSolidFill(palette.square) })] : []),
        ...buildTitle(title, titleBox, TITLE_FONT_SIZE * unit, palette.text),
        ...buildLabels(labels, titleRow, labelFontSize, getLastBaseline(titleRow, unit), palette.text),
        ...buildProgressBar(progress, barBox, SEGMENT_GAP * unit, palette),
    ];
}

function getLastBaseline(titleRow: Rectangle, unit: number): number {
    return getCenteredBaseline(titleRow.y + titleRow.height / 2, TITLE_FONT_SIZE * unit);
}

function buildTitle(title: string, box: Rectangle, maxFontSize: number, color: string): TextShape[] {
    const font = getTitleFont(title);
    const { lines, fontSize } = fitText(title, { width: box.width, height: box.height, font, maxFontSize });
    // A single line shares its baseline with the progress label, whatever its size.
    const singleBaseline = getCenteredBaseline(box.height / 2, maxFontSize);
    return lines.map(({ text, baseline }) => {
        const y = box.y + (lines.length === 1 ? singleBaseline : baseline);
        return { type: 'text', text, x: box.x, y, font, fontSize, color, anchor: 'start' };
    });
}

function buildLabels(
    labels: string[],
    row: Rectangle,
    fontSize: number,
    lastBaseline: number,
    color: string,
): TextShape[] {
    return labels.map((text, index) => {
        const y = lastBaseline - (labels.length - 1 - index) * fontSize * 1.3;
        return { type: 'text', text, x: row.x + row.width, y, font: BODY_FONT, fontSize, color, anchor: 'end' };
    });
}

/** Returns one pill per square, as two dashed lines rather than a shape for each. */
function buildProgressBar({ doneCount, totalCount }: Progress, box: Rectangle, gap: number, palette: Palette): Shape[] {
    const pitch = (box.width + gap) / totalCount;
    const dash = [pitch - gap - box.height, gap + box.height];
    const y = box.y + box.height / 2;
    const createSegments = (count: number, stroke: Stroke): Shape => {
        const start = { x: box.x + box.height / 2, y };
        const end = { x: box.x + count * pitch - gap - box.height / 2, y };
        return createPolyline([start, end], { ...stroke, dash });
    };
    const track = createSegments(totalCount, createStroke(palette.text, box.height, 0.16));
    if (doneCount === 0) return [track];
    const color = isDarkPalette(palette) ? palette.done : palette.line;
    return [track, createSegments(doneCount, createStroke(color, box.height))];
}
