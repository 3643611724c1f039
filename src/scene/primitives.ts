import type { EllipseShape, Fill, Paint, PathShape, Point, Rectangle, RectangleShape, Stroke } from './types';

export function createSolidFill(color: string, opacity = 1): Fill {
    return { type: 'solid', color, opacity };
}

export function createStroke(color: string, width: number, opacity = 1): Stroke {
    return { color, width, opacity };
}

export function createRectangle(
    { x, y, width, height }: Rectangle,
    cornerRadius: number,
    paint: Paint,
): RectangleShape {
    return { type: 'rectangle', x, y, width, height, cornerRadius, fill: paint.fill, stroke: paint.stroke };
}

export function createCircle(center: Point, radius: number, paint: Paint): EllipseShape {
    return { type: 'ellipse', center, radiusX: radius, radiusY: radius, fill: paint.fill, stroke: paint.stroke };
}

export function createPolygon(points: Point[], paint: Paint): PathShape {
    return { type: 'path', points, isClosed: true, fill: paint.fill, stroke: paint.stroke };
}

export function createPolyline(points: Point[], stroke: Stroke): PathShape {
    return { type: 'path', points, isClosed: false, stroke };
}

export function addPoints(first: Point, second: Point): Point {
    return { x: first.x + second.x, y: first.y + second.y };
}

/** Returns the point at `distance` from `center`. `angle` is in radians, clockwise from straight up. */
export function getPolarPoint(center: Point, distance: number, angle: number): Point {
    return { x: center.x + distance * Math.sin(angle), y: center.y - distance * Math.cos(angle) };
}

/** Returns `rectangle` moved inwards by `inset` on each side; a negative `inset` enlarges it. */
export function insetRectangle({ x, y, width, height }: Rectangle, inset: number): Rectangle {
    return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}
