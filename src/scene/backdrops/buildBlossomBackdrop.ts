import {
    createCircle,
    createPolygon,
    createPolyline,
    createSolidFill,
    createStroke,
    getPolarPoint,
} from '../primitives';
import type { Point, Shape } from '../types';
import { type BackdropBuilder, createGlow, createPoint, createSky, getScatter } from './backdropParts';

/** Offsets from the corner that a branch grows out of: inwards along x, inwards along y. */
type Offset = [number, number];

interface Branch {
    stems: Offset[][];
    /** Each offset is followed by the flower's radius. */
    flowers: [...Offset, number][];
}

// prettier-ignore
const TOP_BRANCH: Branch = {
    stems: [
        [[-5, 92], [26, 66], [58, 52], [96, 24], [122, 18]],
        [[26, 66], [30, 104], [22, 138]],
    ],
    flowers: [[24, 62, 25], [70, 40, 18], [28, 116, 16], [118, 20, 11], [20, 152, 8]],
};

// prettier-ignore
const BOTTOM_BRANCH: Branch = {
    stems: [
        [[-5, 14], [60, 36], [124, 42], [186, 68], [252, 72], [300, 96]],
        [[60, 36], [46, 80], [22, 110]],
        [[124, 42], [170, 22], [226, 20]],
    ],
    flowers: [[26, 104, 21], [64, 38, 33], [132, 52, 24], [196, 72, 28], [222, 20, 17], [262, 78, 16], [302, 98, 10]],
};

const PETAL_COUNT = 5;

/** Cherry branches in two corners, with drifting petals. */
export const buildBlossomBackdrop: BackdropBuilder = (canvas, palette) => {
    const { width, height, unit } = canvas;
    return [
        createSky(canvas, [
            [0, '#FBD0DF'],
            [0.35, palette.bg],
            [0.7, '#FDEBE8'],
            [1, '#F9C3D4'],
        ]),
        createGlow(createPoint(width * 0.8, height * 0.12), 280 * unit, '#FFFFFF', 0.7),
        ...getScatter(16).map(({ x, y, weight }) =>
            buildPetal(createPoint(x * width, y * height), (7 + 7 * weight) * unit, x * 20),
        ),
        ...buildBranch(TOP_BRANCH, ([x, y]) => createPoint(x * unit, y * unit), unit),
        ...buildBranch(BOTTOM_BRANCH, ([x, y]) => createPoint(width - x * unit, height - y * unit), unit),
    ];
};

function buildBranch({ stems, flowers }: Branch, toPoint: (offset: Offset) => Point, unit: number): Shape[] {
    return [
        ...stems.map((stem, index) =>
            createPolyline(stem.map(toPoint), createStroke('#96526A', (index ? 2 : 3.4) * unit)),
        ),
        ...flowers.flatMap(([x, y, radius], index) => buildFlower(toPoint([x, y]), radius * unit, index)),
    ];
}

function buildFlower(center: Point, radius: number, variant: number): Shape[] {
    const stepCount = PETAL_COUNT * 10;
    const outline = Array.from({ length: stepCount }, (_, step) => {
        const angle = (step / stepCount) * 2 * Math.PI;
        const distance = radius * (0.42 + 0.58 * Math.abs(Math.sin((angle * PETAL_COUNT) / 2)) ** 0.55);
        const { x, y } = getPolarPoint(center, distance, angle + variant);
        return createPoint(x, y);
    });
    const stops = [
        { offset: 0.1, color: '#EE6D9A', opacity: 1 },
        { offset: 0.85, color: variant % 2 === 0 ? '#FFFFFF' : '#FBB9D0', opacity: 1 },
    ];
    return [
        createPolygon(outline, {
            fill: { type: 'radial', center, radius, stops },
            stroke: createStroke('#F19AB8', 0.6),
        }),
        createCircle(center, radius * 0.13, { fill: createSolidFill('#FFE3A3') }),
    ];
}

function buildPetal(base: Point, length: number, angle: number): Shape {
    const outline = Array.from({ length: 10 }, (_, step) => {
        const spread = (step / 10 - 0.5) * 1.3;
        const { x, y } = getPolarPoint(base, length * Math.cos((spread / 1.3) * Math.PI) ** 0.7, angle + spread);
        return createPoint(x, y);
    });
    return createPolygon(outline, { fill: createSolidFill('#F59BBA', 0.6) });
}
