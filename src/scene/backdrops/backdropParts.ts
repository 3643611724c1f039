import type { Palette } from '../../domain/themes';
import { createCircle, createPolygon, createRectangle, createSolidFill } from '../primitives';
import type { Fill, Point, Shape, Size } from '../types';

/**
 * A backdrop suits any aspect ratio. Its artwork is near the bottom and the edges; behind the clock and the header
 * it stays close to `palette.bg`.
 */
export type BackdropBuilder = (canvas: BackdropCanvas, palette: Palette) => Shape[];

export interface BackdropCanvas extends Size {
    /** Scales artwork with the canvas; 1 on a phone of 393 x 852 points. */
    unit: number;
}

/** Rounds to a tenth of a point, which keeps a serialised scene small. */
export function createPoint(x: number, y: number): Point {
    return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

/** `colors` pairs each offset, from 0 at `top` to 1 at `bottom`, with a colour. */
export function createVerticalFill(top: number, bottom: number, colors: [number, string][]): Fill {
    const stops = colors.map(([offset, color]) => ({ offset, color, opacity: 1 }));
    return { type: 'linear', start: createPoint(0, top), end: createPoint(0, bottom), stops };
}

/** Returns the opaque gradient that covers the canvas. */
export function createSky({ width, height }: Size, colors: [number, string][]): Shape {
    return createRectangle({ x: 0, y: 0, width, height }, 0, { fill: createVerticalFill(0, height, colors) });
}

export function createGlow(center: Point, radius: number, color: string, opacity: number): Shape {
    const stops = [
        { offset: 0, color, opacity },
        { offset: 0.35, color, opacity: opacity * 0.5 },
        { offset: 0.7, color, opacity: opacity * 0.12 },
        { offset: 1, color, opacity: 0 },
    ];
    return createCircle(center, radius, { fill: { type: 'radial', center, radius, stops } });
}

export interface Wave {
    centerY: number;
    amplitude: number;
    wavelength: number;
    /** In radians, at the centre of the canvas. */
    phase: number;
}

export function getWavePoints({ width }: Size, { centerY, amplitude, wavelength, phase }: Wave): Point[] {
    const stepCount = Math.ceil((width / wavelength) * 32);
    return Array.from({ length: stepCount + 1 }, (_, step) => {
        const x = (step / stepCount) * width;
        return createPoint(x, centerY + amplitude * Math.sin(((x - width / 2) / wavelength) * 2 * Math.PI + phase));
    });
}

/** Fills the area between `outline`, which runs from left to right, and the bottom of the canvas. */
export function createSilhouette({ width, height }: Size, outline: Point[], fill: Fill): Shape {
    return createPolygon([...outline, { x: width, y: height }, { x: 0, y: height }], { fill });
}

/** Returns evenly scattered fractions from 0 to 1 that are the same on every call (the R2 low-discrepancy sequence). */
export function getScatter(count: number): { x: number; y: number; weight: number }[] {
    return Array.from({ length: count }, (_, index) => ({
        // The quadratic terms break up the sequence's diagonal rows.
        x: (0.13 + index * 0.7548777 + (index ** 2 % 7) * 0.02) % 1,
        y: (0.31 + index * 0.5698403 + (index ** 2 % 5) * 0.02) % 1,
        weight: ((index * 7) % 10) / 10,
    }));
}

/** Returns small dots scattered over the top `heightRatio` of the canvas. */
export function createDots(
    { width, height, unit }: BackdropCanvas,
    { count, heightRatio, maxRadius, color }: { count: number; heightRatio: number; maxRadius: number; color: string },
): Shape[] {
    return getScatter(count).map(({ x, y, weight }) => {
        const radius = Math.round(maxRadius * unit * (4 + 6 * weight)) / 10;
        const fill = createSolidFill(color, Math.round(30 + 55 * weight) / 100);
        return createCircle(createPoint(x * width, y * height * heightRatio), radius, { fill });
    });
}
