import type { Line } from '../domain/progress';
import type { GridSize } from '../domain/types';
import type { Point } from './types';

/** The gap between squares as a fraction of the grid's width. */
const GAP_RATIOS: Record<GridSize, number> = { 3: 0.027, 4: 0.021, 5: 0.015 };

/** The measurements that every square of a grid shares, in points. */
export interface SquareGeometry {
    side: number;
    cornerRadius: number;
    /** The ring is drawn inside the square's outline. */
    ringWidth: number;
    /** Includes the badge's border. */
    badgeRadius: number;
    /** Relative to the square's origin. */
    badgeCenter: Point;
    /** How far the badge extends beyond the square's top and right edges. */
    badgeOverflow: number;
    /** The distance from the outline to the text box. */
    textInset: number;
    /** The size at which text fitting starts. */
    fontSize: number;
}

export interface GridGeometry extends SquareGeometry {
    size: GridSize;
    /** The width and height of the whole grid. */
    gridWidth: number;
    gap: number;
    /** The top left of each cell by grid index, relative to the grid's top left. */
    cellOrigins: Point[];
    /** The width of the stroke behind a complete line. */
    lineWidth: number;
}

export function getGridGeometry(size: GridSize, gridWidth: number): GridGeometry {
    const gap = gridWidth * GAP_RATIOS[size];
    const side = (gridWidth - gap * (size - 1)) / size;
    const badgeRadius = 1.5 + side * 0.092;
    const badgeInset = side * 0.08 - 2;
    return {
        size,
        gridWidth,
        gap,
        side,
        cornerRadius: side / 5,
        ringWidth: side * 0.032,
        badgeRadius,
        badgeCenter: { x: side - badgeInset, y: badgeInset },
        badgeOverflow: badgeRadius - badgeInset,
        textInset: Math.max(side * 0.066, side * 0.14 - 5),
        fontSize: 3.8 + side * 0.115,
        lineWidth: side * 0.2,
        cellOrigins: Array.from({ length: size * size }, (_, index) => ({
            x: (index % size) * (side + gap),
            y: Math.floor(index / size) * (side + gap),
        })),
    };
}

export function getCellOrigin({ cellOrigins, size }: GridGeometry, index: number | undefined): Point {
    const origin = index === undefined ? undefined : cellOrigins[index];
    if (!origin) throw new RangeError(`index=${index} is outside a grid of size=${size}`);
    return origin;
}

function getCellCenter(geometry: GridGeometry, index: number | undefined): Point {
    const { x, y } = getCellOrigin(geometry, index);
    return { x: x + geometry.side / 2, y: y + geometry.side / 2 };
}

/** Returns the centres of the first and last cells of `line`, relative to the grid's top left. */
export function getLineEndPoints(geometry: GridGeometry, { indexes }: Line): { start: Point; end: Point } {
    return {
        start: getCellCenter(geometry, indexes[0]),
        end: getCellCenter(geometry, indexes[indexes.length - 1]),
    };
}
