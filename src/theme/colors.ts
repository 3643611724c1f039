import { addAlpha, getForegroundColor, isDarkPalette, mixColors } from '../domain/color';
import type { Palette } from '../domain/themes';

/** The strength of the accent glow in a screen's top left corner. */
export const GLOW_OPACITY = 0.18;

export interface Colors {
    background: string;
    sheet: string;
    surface: string;
    border: string;
    /** Unfilled progress segments and switch tracks. */
    track: string;
    scrim: string;
    text: string;
    textSecondary: string;
    /** Legible on `surface` only. */
    placeholder: string;
    /** A fill, with `onAccent` for what is drawn on it. */
    accent: string;
    onAccent: string;
    /** The accent for text, icons and outlines: legible on `background` and `surface`. */
    accentText: string;
    accentTint: string;
    /** The colour of a complete line; legible as text. */
    highlight: string;
    onHighlight: string;
    danger: string;
    /** The outline of a focused field. In a light theme, `accentText` can be mistaken for `danger`. */
    focus: string;
}

export function createColors(palette: Palette): Colors {
    const isDark = isDarkPalette(palette);
    return {
        background: palette.bg,
        sheet: mixColors(palette.bg, palette.square, 0.4),
        surface: palette.square,
        border: mixColors(palette.square, palette.text, 0.13),
        track: addAlpha(palette.text, 0.15),
        scrim: addAlpha('#000000', isDark ? 0.6 : 0.4),
        text: palette.text,
        textSecondary: mixColors(palette.bg, palette.text, 0.76),
        placeholder: mixColors(palette.square, palette.text, 0.64),
        accent: palette.done,
        onAccent: getForegroundColor(palette, palette.done),
        accentText: isDark ? palette.done : palette.line,
        accentTint: addAlpha(palette.done, isDark ? 0.18 : 0.3),
        highlight: palette.line,
        onHighlight: getForegroundColor(palette, palette.line),
        danger: isDark ? '#FFA19A' : '#A61B14',
        focus: isDark ? palette.done : palette.text,
    };
}
