import { createCircle, createPolyline, createSolidFill, createStroke } from '../primitives';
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
const WAVES = [
    { elevation: 124, amplitude: 7, wavelength: 210, phase: 0.6, top: '#14528F', bottom: '#0B3568' },
    { elevation: 96, amplitude: 10, wavelength: 260, phase: 3.1, top: '#1A6DB4', bottom: '#104A8A' },
    { elevation: 64, amplitude: 12, wavelength: 320, phase: 0.9, top: '#2A8FD6', bottom: '#1662A9' },
    { elevation: 28, amplitude: 13, wavelength: 400, phase: 4.1, top: '#55BDF5', bottom: '#2585CC' },
];

/** A moonlit sea. */
export const buildTideBackdrop: BackdropBuilder = (canvas, palette) => {
    const { width, height, unit } = canvas;
    // The squarer the canvas, the more of it the card covers, and the higher the moon must be.
    const moonCenter = createPoint(width * 0.88, Math.max(18 * unit, Math.abs(height - width) * 0.17));
    return [
        createSky(canvas, [
            [0, '#031024'],
            [0.35, palette.bg],
            [0.86, '#0D4078'],
        ]),
        ...createDots(canvas, { count: 18, heightRatio: 0.29, maxRadius: 1.1, color: palette.text }),
        createGlow(moonCenter, 210 * unit, palette.done, 0.26),
        createGlow(moonCenter, 46 * unit, palette.line, 0.5),
        createCircle(moonCenter, 13 * unit, { fill: createSolidFill('#FFF1CC') }),
        ...WAVES.flatMap(({ elevation, amplitude, wavelength, phase, top, bottom }) => {
            const centerY = height - elevation * unit;
            const wave = { centerY, amplitude: amplitude * unit, wavelength: wavelength * unit, phase };
            const crest = getWavePoints(canvas, wave);
            const fill = createVerticalFill(centerY - wave.amplitude, centerY + 42 * unit, [
                [0, top],
                [1, bottom],
            ]);
            return [createSilhouette(canvas, crest, fill), createPolyline(crest, createStroke('#BFE9FF', unit, 0.4))];
        }),
    ];
};
