import { createPolyline, createRectangle, createStroke } from '../primitives';
import type { Point, Shape } from '../types';
import {
    type BackdropBuilder,
    type BackdropCanvas,
    createGlow,
    createPoint,
    createSky,
    createVerticalFill,
} from './backdropParts';

const FLOOR_HEIGHT = 118;
const ROW_COUNT = 6;
/** The distance between floor lines at the horizon and at the bottom edge. */
const FAR_SPACING = 24;
const NEAR_SPACING = 84;

/** A neon floor that recedes to a glowing horizon, under two beams of light. */
export const buildVoltBackdrop: BackdropBuilder = (canvas, palette) => {
    const { width, height, unit } = canvas;
    const horizonY = height - FLOOR_HEIGHT * unit;
    const floor = { x: 0, y: horizonY, width, height: height - horizonY };
    const floorFill = createVerticalFill(horizonY, height, [
        [0, '#3A0B38'],
        [0.7, palette.bg],
    ]);
    const horizon = [createPoint(0, horizonY), createPoint(width, horizonY)];
    return [
        createSky(canvas, [
            [0.45, palette.bg],
            [horizonY / height - 0.07, '#2B0A33'],
            [horizonY / height, '#8A1A7C'],
        ]),
        createGlow(createPoint(0, 0), 330 * unit, palette.line, 0.34),
        createGlow(createPoint(width, 0), 300 * unit, palette.done, 0.2),
        ...buildNeonLine([createPoint(-10, 118 * unit), createPoint(118 * unit, -10)], palette.line, unit),
        ...buildNeonLine([createPoint(width - 86 * unit, -10), createPoint(width + 10, 86 * unit)], palette.done, unit),
        createGlow(createPoint(width / 2, horizonY), Math.max(width * 0.5, 230 * unit), palette.line, 0.55),
        createRectangle(floor, 0, { fill: floorFill }),
        ...buildFloorLines(canvas, horizonY, palette.done),
        ...buildNeonLine(horizon, palette.line, unit),
    ];
};

function buildNeonLine(points: Point[], color: string, unit: number): Shape[] {
    return [
        createPolyline(points, createStroke(color, 11 * unit, 0.1)),
        createPolyline(points, createStroke(color, 5 * unit, 0.22)),
        createPolyline(points, createStroke(color, 1.6 * unit)),
    ];
}

function buildFloorLines({ width, height, unit }: BackdropCanvas, horizonY: number, color: string): Shape[] {
    const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
        const depth = ((index + 1) / (ROW_COUNT + 0.3)) ** 1.9;
        const y = horizonY + depth * (height - horizonY);
        const stroke = createStroke(color, unit * (0.6 + depth * 0.7), 0.3 + depth * 0.45);
        return createPolyline([createPoint(0, y), createPoint(width, y)], stroke);
    });
    const sideCount = Math.ceil(width / 2 / (FAR_SPACING * unit));
    const columns = Array.from({ length: sideCount * 2 + 1 }, (_, index) => {
        const far = createPoint(width / 2 + (index - sideCount) * FAR_SPACING * unit, horizonY);
        const near = createPoint(width / 2 + (index - sideCount) * NEAR_SPACING * unit, height);
        return createPolyline([far, near], createStroke(color, 0.9 * unit, 0.5));
    });
    return [...rows, ...columns];
}
