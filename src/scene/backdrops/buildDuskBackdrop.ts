import { createCircle } from '../primitives';
import {
    type BackdropBuilder,
    createDots,
    createGlow,
    createPoint,
    createSilhouette,
    createSky,
    createVerticalFill,
    getWavePoints,
} from './backdropParts';

/** From the farthest to the nearest. `elevation` is the distance from the bottom edge. */
const DUNES = [
    { elevation: 88, amplitude: 13, wavelength: 400, phase: 1.9, top: '#D9566B', bottom: '#A23265' },
    { elevation: 62, amplitude: 15, wavelength: 520, phase: -0.4, top: '#93295F', bottom: '#621D55' },
    { elevation: 32, amplitude: 15, wavelength: 600, phase: 3.2, top: '#4E1650', bottom: '#2C0C37' },
];

/** A sunset behind dunes, under the first stars. */
export const buildDuskBackdrop: BackdropBuilder = (canvas, palette) => {
    const { width, height, unit } = canvas;
    // In landscape the card covers the middle of the horizon.
    const sunCenter = createPoint(width * (width > height ? 0.83 : 0.5), height - 78 * unit);
    const sunRadius = 58 * unit;
    const sunFill = createVerticalFill(sunCenter.y - sunRadius, sunCenter.y, [
        [0, '#FFF3C9'],
        [1, '#FFC273'],
    ]);
    return [
        createSky(canvas, [
            [0, '#1E0A33'],
            [0.25, palette.bg],
            [0.5, '#6E1F5E'],
            [0.72, '#C23F6B'],
            [0.9, '#FF9160'],
        ]),
        ...createDots(canvas, { count: 22, heightRatio: 0.29, maxRadius: 1.2, color: palette.text }),
        createGlow(sunCenter, 250 * unit, '#FFD08A', 0.8),
        createCircle(sunCenter, sunRadius, { fill: sunFill }),
        ...DUNES.map(({ elevation, amplitude, wavelength, phase, top, bottom }) => {
            const centerY = height - elevation * unit;
            const wave = { centerY, amplitude: amplitude * unit, wavelength: wavelength * unit, phase };
            const fill = createVerticalFill(centerY - wave.amplitude, centerY + 45 * unit, [
                [0, top],
                [1, bottom],
            ]);
            return createSilhouette(canvas, getWavePoints(canvas, wave), fill);
        }),
    ];
};
