import { getStarPoints } from '../iconShapes';
import { createCircle, createPolygon, createSolidFill, createStroke, getPolarPoint } from '../primitives';
import type { Fill, Point, Shape } from '../types';
import {
    type BackdropBuilder,
    createGlow,
    createPoint,
    createSky,
    createVerticalFill,
    getScatter,
} from './backdropParts';

const RAY_COUNT = 17;
const ARC_RADII = [66, 74, 104, 108];

/** An Art Deco sunburst in gold. */
export const buildGiltBackdrop: BackdropBuilder = (canvas, palette) => {
    const { width, height, unit } = canvas;
    const center = createPoint(width / 2, height);
    const sunRadius = 58 * unit;
    const sunFill = createVerticalFill(height - sunRadius, height, [
        [0, '#FBE7AE'],
        [1, '#B98528'],
    ]);
    return [
        createSky(canvas, [
            [0, '#0A0805'],
            [0.5, palette.bg],
            [1, '#2B210D'],
        ]),
        buildRays(center, Math.hypot(width / 2, height) * 1.05, palette.done),
        createGlow(center, 300 * unit, palette.done, 0.42),
        createCircle(center, 108 * unit, { fill: createSolidFill(palette.bg, 0.55) }),
        ...ARC_RADII.map((radius, index) =>
            createCircle(center, radius * unit, { stroke: createStroke(palette.done, (index % 2 ? 0.7 : 1.6) * unit) }),
        ),
        createCircle(center, 89 * unit, {
            stroke: { ...createStroke(palette.done, 3 * unit), dash: [0.1, 11.55 * unit] },
        }),
        createCircle(center, sunRadius, { fill: sunFill }),
        ...getScatter(11).map(({ x, y, weight }) => {
            const radius = (2.5 + 4.5 * weight) * unit;
            const points = getStarPoints({ x: x * width, y: y * height * 0.28 }, radius, radius * 0.24, 4);
            const fill = createSolidFill(palette.done, 0.35 + weight / 2);
            return createPolygon(
                points.map((point) => createPoint(point.x, point.y)),
                { fill },
            );
        }),
    ];
};

/** Returns the rays as one polygon that returns to `center` between them. */
function buildRays(center: Point, radius: number, color: string): Shape {
    const rayAngle = Math.PI / RAY_COUNT;
    const points = Array.from({ length: RAY_COUNT }, (_, index) => {
        const angle = (index - (RAY_COUNT - 1) / 2) * rayAngle;
        const tips = [-1, 1].map((side) => getPolarPoint(center, radius, angle + side * rayAngle * 0.22));
        return [center, ...tips.map(({ x, y }) => createPoint(x, y))];
    });
    const stops = [
        { offset: 0, color, opacity: 0.6 },
        { offset: 0.35, color, opacity: 0.16 },
        { offset: 1, color, opacity: 0.03 },
    ];
    const fill: Fill = { type: 'radial', center, radius, stops };
    return createPolygon(points.flat(), { fill });
}
