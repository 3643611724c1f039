import { getForegroundColor, mixColors } from '../domain/color';
import type { GridCell } from '../domain/grid';
import type { Palette } from '../domain/themes';
import { fitText, MIN_FONT_SIZE } from './fitText';
import { BODY_FONT, getCenteredBaseline, measureText } from './fonts';
import type { SquareGeometry } from './gridGeometry';
import { buildCheckIcon, buildLockIcon, buildPlusIcon, buildStarIcon, type IconOptions } from './iconShapes';
import { addPoints, createCircle, createRectangle, createSolidFill, createStroke, insetRectangle } from './primitives';
import type { Point, Rectangle, Shape, TextShape } from './types';

/** The layers of a square, bottom to top: base, content, ring, badge. `origin` is the square's top left. */

export type SquareAppearance = 'normal' | 'empty' | 'done';

export type ContentCell = Pick<GridCell, 'square' | 'isFree' | 'isEmpty'>;

export interface ContentOptions {
    color: string;
    /** The system font scale. It raises the size at which fitting starts. */
    fontScale?: number;
    /** Draws a lock instead of a private goal, and nothing in an empty square. */
    isImage?: boolean;
}

const COUNTER_HEIGHT_EMS = 1.25;
const COUNTER_PADDING_EMS = 0.6;
/** The opacity of the counter's track, and of its progress bar over the track. */
export const COUNTER_TINT_OPACITY = 0.11;

export function getSquareAppearance({ isEmpty, isDone }: Pick<GridCell, 'isEmpty' | 'isDone'>): SquareAppearance {
    if (isEmpty) return 'empty';
    return isDone ? 'done' : 'normal';
}

/** Returns the colour of the content on a base of `appearance`. */
export function getContentColor(palette: Palette, appearance: SquareAppearance): string {
    if (appearance === 'empty') return mixColors(palette.bg, palette.text, 0.65);
    return appearance === 'done' ? getForegroundColor(palette, palette.done) : palette.text;
}

export function getSquareBounds({ side }: SquareGeometry, { x, y }: Point): Rectangle {
    return { x, y, width: side, height: side };
}

export function buildSquareBase(
    geometry: SquareGeometry,
    origin: Point,
    palette: Palette,
    appearance: SquareAppearance,
): Shape[] {
    const bounds = getSquareBounds(geometry, origin);
    if (appearance !== 'empty') {
        const fill = createSolidFill(appearance === 'done' ? palette.done : palette.square);
        return [createRectangle(bounds, geometry.cornerRadius, { fill })];
    }
    const stroke = { ...createStroke(palette.text, 1.5, 0.3), dash: [4, 5] };
    const fill = createSolidFill(palette.square, 0.4);
    return [createRectangle(insetRectangle(bounds, stroke.width / 2), geometry.cornerRadius, { fill, stroke })];
}

/** Returns the goal and its counter, the free centre's star or an empty square's plus. No position depends on `done`. */
export function buildSquareContent(
    geometry: SquareGeometry,
    origin: Point,
    { square, isFree, isEmpty }: ContentCell,
    { color, fontScale = 1, isImage = false }: ContentOptions,
): Shape[] {
    const box = insetRectangle(getSquareBounds(geometry, origin), geometry.textInset);
    const getIconOptions = (area: Rectangle, radiusRatio: number): IconOptions => ({
        center: { x: area.x + area.width / 2, y: area.y + area.height / 2 },
        radius: geometry.side * radiusRatio,
        color,
    });
    if (isFree) return buildStarIcon(getIconOptions(box, 0.22));
    if (isEmpty) return isImage ? [] : buildPlusIcon(getIconOptions(box, 0.09));

    const counterFontSize = Math.max(MIN_FONT_SIZE, geometry.fontSize * 0.76);
    const counterHeight = square.target === null ? 0 : counterFontSize * COUNTER_HEIGHT_EMS;
    const goalBox = { ...box, height: box.height - counterHeight };
    const goalShapes =
        isImage && square.isPrivate
            ? buildLockIcon(getIconOptions(goalBox, 0.17))
            : buildGoalText(square.text, goalBox, geometry, color, fontScale);
    if (square.target === null) return goalShapes;

    const counterBox = { ...box, y: box.y + goalBox.height, height: counterHeight };
    return [...goalShapes, ...buildCounter(square.count, square.target, counterBox, color)];
}

export function buildSquareRing(geometry: SquareGeometry, origin: Point, palette: Palette): Shape[] {
    const { ringWidth, cornerRadius } = geometry;
    const bounds = insetRectangle(getSquareBounds(geometry, origin), ringWidth / 2);
    return [createRectangle(bounds, cornerRadius - ringWidth / 2, { stroke: createStroke(palette.line, ringWidth) })];
}

/** The badge extends `geometry.badgeOverflow` beyond the square. */
export function buildCheckBadge(geometry: SquareGeometry, origin: Point, palette: Palette): Shape[] {
    const center = addPoints(origin, geometry.badgeCenter);
    const stroke = createStroke(palette.bg, geometry.badgeRadius * 0.17);
    return [
        createCircle(center, geometry.badgeRadius - stroke.width / 2, { fill: createSolidFill(palette.text), stroke }),
        ...buildCheckIcon({ center, radius: geometry.badgeRadius * 0.48, color: palette.bg }),
    ];
}

function createCenteredText(text: string, x: number, y: number, fontSize: number, color: string): TextShape {
    return { type: 'text', text, x, y, font: BODY_FONT, fontSize, color, anchor: 'middle' };
}

function buildGoalText(
    text: string,
    box: Rectangle,
    { cornerRadius, fontSize, badgeCenter, badgeRadius, textInset }: SquareGeometry,
    color: string,
    fontScale: number,
): Shape[] {
    const fitted = fitText(text, {
        width: box.width,
        height: box.height,
        font: BODY_FONT,
        maxFontSize: fontSize * Math.max(1, fontScale),
        // Above a counter, the box ends before the corners begin.
        bottomCornerRadius: box.height < box.width ? 0 : cornerRadius - textInset,
        exclusion: {
            center: { x: badgeCenter.x - textInset, y: badgeCenter.y - textInset },
            radius: badgeRadius + 0.5,
        },
    });
    const centerX = box.x + box.width / 2;
    return fitted.lines.map((line) =>
        createCenteredText(line.text, centerX, box.y + line.baseline, fitted.fontSize, color),
    );
}

/** Returns a pill that fills as `count` nears `target`. It shows a percentage when `count/target` is too wide. */
function buildCounter(count: number, target: number, box: Rectangle, color: string): Shape[] {
    const fontSize = box.height / COUNTER_HEIGHT_EMS;
    const measurePill = (text: string): number => (measureText(text, BODY_FONT) + 2 * COUNTER_PADDING_EMS) * fontSize;
    const fraction = `${count}/${target}`;
    const label =
        measurePill(fraction) <= box.width ? fraction : `${Math.min(999, Math.floor((count * 100) / target))}%`;

    const centerX = box.x + box.width / 2;
    const width = Math.max(measurePill(label), box.width * 0.55);
    const track = { ...box, x: centerX - width / 2, width };
    const bar = { ...track, width: box.height + (width - box.height) * Math.min(1, count / target) };
    const paint = { fill: createSolidFill(color, COUNTER_TINT_OPACITY) };
    return [
        ...(count > 0 ? [track, bar] : [track]).map((bounds) => createRectangle(bounds, box.height / 2, paint)),
        createCenteredText(label, centerX, getCenteredBaseline(box.y + box.height / 2, fontSize), fontSize, color),
    ];
}
