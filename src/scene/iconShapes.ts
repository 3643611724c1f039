import {
    createCircle,
    createPolygon,
    createPolyline,
    createRectangle,
    createSolidFill,
    createStroke,
    getPolarPoint,
} from './primitives';
import type { Point, Shape } from './types';

/** Each icon is centred on `center` and fits a circle of `radius`. */
export interface IconOptions {
    center: Point;
    radius: number;
    color: string;
}

/** Converts coordinates in which the icon's radius is 1 to scene coordinates. */
function toScenePoints(coordinates: [number, number][], { center, radius }: IconOptions): Point[] {
    return coordinates.map(([x, y]) => ({ x: center.x + x * radius, y: center.y + y * radius }));
}

/** Returns the vertices of a star whose first tip points up. */
export function getStarPoints(center: Point, outerRadius: number, innerRadius: number, tipCount: number): Point[] {
    return Array.from({ length: tipCount * 2 }, (_, index) =>
        getPolarPoint(center, index % 2 === 0 ? outerRadius : innerRadius, (index * Math.PI) / tipCount),
    );
}

export function buildStarIcon({ center, radius, color }: IconOptions): Shape[] {
    // A five-pointed star extends further above its centre than below it.
    const opticalCenter = { x: center.x, y: center.y + radius * 0.06 };
    const points = getStarPoints(opticalCenter, radius * 0.88, radius * 0.42, 5);
    return [createPolygon(points, { fill: createSolidFill(color), stroke: createStroke(color, radius * 0.24) })];
}

export function buildCheckIcon(options: IconOptions): Shape[] {
    const coordinates: [number, number][] = [
        [-0.72, 0.04],
        [-0.22, 0.54],
        [0.72, -0.46],
    ];
    return [createPolyline(toScenePoints(coordinates, options), createStroke(options.color, options.radius * 0.44))];
}

export function buildPlusIcon({ center: { x, y }, radius, color }: IconOptions): Shape[] {
    const stroke = createStroke(color, radius * 0.26);
    return [
        createPolyline(
            [
                { x: x - radius, y },
                { x: x + radius, y },
            ],
            stroke,
        ),
        createPolyline(
            [
                { x, y: y - radius },
                { x, y: y + radius },
            ],
            stroke,
        ),
    ];
}

export function buildLockIcon({ center: { x, y }, radius, color }: IconOptions): Shape[] {
    const stroke = createStroke(color, radius * 0.17);
    const shackleCenter = { x, y: y - radius * 0.42 };
    const shackleRadius = radius * 0.42;
    const body = { x: x - radius * 0.7, y: y - radius * 0.16, width: radius * 1.4, height: radius * 1.04 };
    const arcPoints = Array.from({ length: 9 }, (_, step) =>
        getPolarPoint(shackleCenter, shackleRadius, (step / 8 - 0.5) * Math.PI),
    );
    return [
        createPolyline(
            [{ x: x - shackleRadius, y: body.y }, ...arcPoints, { x: x + shackleRadius, y: body.y }],
            stroke,
        ),
        createRectangle(body, radius * 0.24, { stroke }),
        createCircle({ x, y: body.y + body.height / 2 }, radius * 0.16, { fill: createSolidFill(color) }),
    ];
}
