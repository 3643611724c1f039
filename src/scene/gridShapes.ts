import type { GridCell } from '../domain/grid';
import type { Line } from '../domain/progress';
import type { Palette } from '../domain/themes';
import { getCellOrigin, getLineEndPoints, type GridGeometry } from './gridGeometry';
import {
    addPoints,
    createPolyline,
    createRectangle,
    createSolidFill,
    createStroke,
    insetRectangle,
} from './primitives';
import {
    buildCheckBadge,
    buildSquareBase,
    buildSquareContent,
    buildSquareRing,
    getContentColor,
    getSquareAppearance,
    getSquareBounds,
} from './squareShapes';
import type { Point, Shape } from './types';

export interface GridOptions {
    cells: readonly GridCell[];
    completeLines: readonly Line[];
    palette: Palette;
}

/** Returns the whole grid as an image shows it, with its top left at `origin`. */
export function buildGrid(
    geometry: GridGeometry,
    origin: Point,
    { cells, completeLines, palette }: GridOptions,
): Shape[] {
    const getOrigin = (cell: GridCell): Point => addPoints(origin, getCellOrigin(geometry, cell.index));
    const lineCells = cells.filter((cell) => completeLines.some((line) => line.indexes.includes(cell.index)));

    const glows = lineCells.map((cell) => {
        const spread = geometry.gap * 0.42;
        const bounds = insetRectangle(getSquareBounds(geometry, getOrigin(cell)), -spread);
        return createRectangle(bounds, geometry.cornerRadius + spread, { fill: createSolidFill(palette.line, 0.2) });
    });
    const strokes = completeLines.map((line) => {
        const { start, end } = getLineEndPoints(geometry, line);
        const points = [addPoints(origin, start), addPoints(origin, end)];
        return createPolyline(points, createStroke(palette.line, geometry.lineWidth));
    });
    // The hairline separates a square from a backdrop or photo of the same colour.
    const hairline = createStroke(palette.text, 0.75, 0.1);
    const squares = cells.flatMap((cell) => {
        const appearance = getSquareAppearance(cell);
        const base = buildSquareBase(geometry, getOrigin(cell), palette, appearance);
        const color = getContentColor(palette, appearance);
        return [
            ...(appearance === 'normal' ? base.map((shape) => ({ ...shape, stroke: hairline })) : base),
            ...buildSquareContent(geometry, getOrigin(cell), cell, { color, isImage: true }),
        ];
    });
    const rings = lineCells.flatMap((cell) => buildSquareRing(geometry, getOrigin(cell), palette));
    const badges = cells
        .filter((cell) => cell.isDone && !cell.isFree)
        .flatMap((cell) => buildCheckBadge(geometry, getOrigin(cell), palette));
    return [...glows, ...strokes, ...squares, ...rings, ...badges];
}
