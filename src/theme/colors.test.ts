import { MIN_TEXT_CONTRAST } from '../../test/contrast';
import { getContrastRatio, mixColors } from '../domain/color';
import { THEMES } from '../domain/themes';
import { createColors, GLOW_OPACITY } from './colors';

it.each(THEMES)('keeps every text colour of $name at 4.5:1 or more', ({ palette }) => {
    const colors = createColors(palette);
    const backgrounds = [
        colors.background,
        colors.sheet,
        colors.surface,
        mixColors(colors.background, colors.accent, GLOW_OPACITY),
    ];
    const foregrounds = [colors.text, colors.textSecondary, colors.accentText, colors.highlight, colors.danger];
    const pairs = [
        ...backgrounds.flatMap((background) => foregrounds.map((foreground) => [foreground, background])),
        [colors.placeholder, colors.surface],
        [colors.onAccent, colors.accent],
        [colors.onHighlight, colors.highlight],
    ];
    expect(pairs.filter(([first, second]) => getContrastRatio(first, second) < MIN_TEXT_CONTRAST)).toEqual([]);
});
