import { createPolygon, createSolidFill } from '../primitives';
import type { Point, Shape } from '../types';
import {
    type BackdropBuilder,
    type BackdropCanvas,
    createDots,
    createGlow,
    createPoint,
    createSky,
    createVerticalFill,
    getScatter,
} from './backdropParts';

/** From the farthest to the nearest. */
const RANGES = [
    { spacing: 128, offset: 0.35, peakHeight: 215, light: '#C4DDF7', shade: '#A5C6EE', mist: '#E4F0FC' },
    { spacing: 150, offset: 0.95, peakHeight: 140, light: '#97C0F0', shade: '#6C9FE0', mist: '#C9E0F9' },
    { spacing: 190, offset: 0.2, peakHeight: 84, light: '#5C97E0', shade: '#356FC2', mist: '#7FB0EC' },
];

/** Snow falling on faceted mountains. */
export const buildGlacierBackdrop: BackdropBuilder = (canvas, palette) => [
    createSky(canvas, [
        [0, '#A9CDF5'],
        [0.36, palette.bg],
        [0.8, '#F4F9FF'],
    ]),
    createGlow(createPoint(canvas.width * 0.85, canvas.height * 0.06), 260 * canvas.unit, '#FFFFFF', 0.85),
    ...createDots(canvas, { count: 24, heightRatio: 0.3, maxRadius: 3, color: '#FFFFFF' }),
    ...RANGES.flatMap((range) => buildRange(canvas, range)),
];

function buildRange({ width, height, unit }: BackdropCanvas, range: (typeof RANGES)[number]): Shape[] {
    const spacing = range.spacing * unit;
    return getScatter(Math.ceil(width / spacing) + 1).flatMap(({ y: variation }, index) => {
        const peakHeight = range.peakHeight * unit * (0.72 + 0.36 * variation);
        const peakX = (index - 0.5 + range.offset) * spacing;
        // Both arguments are fractions of the peak's height, measured from the summit.
        const getPoint = (right: number, down: number): Point =>
            createPoint(peakX + right * peakHeight * 1.2, height - (1 - down) * peakHeight);
        const createFace = (points: Point[], color: string): Shape =>
            createPolygon(points, {
                fill: createVerticalFill(height - peakHeight, height, [
                    [0.35, color],
                    [1, range.mist],
                ]),
            });
        const summit = getPoint(0, 0);
        const snowLine = [getPoint(0.28, 0.28), getPoint(0.13, 0.23), getPoint(0.04, 0.36), getPoint(-0.08, 0.25)];
        const ridge = [getPoint(-0.22, 1), getPoint(-0.03, 0.58), getPoint(-0.08, 0.25)];
        return [
            createFace([summit, getPoint(1, 1), getPoint(-1, 1)], range.light),
            createFace([summit, getPoint(-1, 1), ...ridge], range.shade),
            createPolygon([summit, ...snowLine], { fill: createSolidFill('#FFFFFF') }),
            createPolygon([summit, getPoint(-0.08, 0.25), getPoint(-0.2, 0.34), getPoint(-0.27, 0.27)], {
                fill: createSolidFill('#DCEBFC'),
            }),
        ];
    });
}
