import { isDarkPalette, mixColors } from '../../domain/color';
import { type BackdropBuilder, createGlow, createPoint, createSky } from './backdropParts';

/** The backdrop of the free themes: soft light from two corners. */
export const buildGlowBackdrop: BackdropBuilder = (canvas, palette) => {
    const { width, height } = canvas;
    const radius = Math.max(width, height) * 0.62;
    const strength = isDarkPalette(palette) ? 1 : 1.7;
    return [
        createSky(canvas, [
            [0.35, palette.bg],
            [1, mixColors(palette.bg, palette.square, 0.4)],
        ]),
        createGlow(createPoint(width * 0.04, 0), radius, palette.done, 0.3 * strength),
        createGlow(createPoint(width, height * 1.02), radius * 0.8, palette.done, 0.2 * strength),
    ];
};
