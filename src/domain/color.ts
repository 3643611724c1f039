import type { Palette } from './themes';

function parseChannels(color: string): number[] {
    return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannel(channel: number): string {
    return Math.round(channel).toString(16).padStart(2, '0').toUpperCase();
}

/** Returns the opaque colour of `overlay` drawn over `base` at `opacity` (0 to 1). Colours are `#RRGGBB`. */
export function mixColors(base: string, overlay: string, opacity: number): string {
    const overlayChannels = parseChannels(overlay);
    const channels = parseChannels(base).map(
        (channel, index) => channel * (1 - opacity) + (overlayChannels[index] ?? 0) * opacity,
    );
    return `#${channels.map(formatChannel).join('')}`;
}

/** Returns `#RRGGBBAA`. */
export function addAlpha(color: string, opacity: number): string {
    return color + formatChannel(opacity * 255);
}

/** Returns the WCAG 2 relative luminance. */
function getLuminance(color: string): number {
    const [red = 0, green = 0, blue = 0] = parseChannels(color).map((channel) => {
        const value = channel / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
    const luminances = [getLuminance(first), getLuminance(second)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns whichever of the palette's `bg` and `text` has more contrast with `background`. */
export function getForegroundColor({ bg, text }: Palette, background: string): string {
    return getContrastRatio(bg, background) > getContrastRatio(text, background) ? bg : text;
}

export function isDarkPalette({ bg, text }: Palette): boolean {
    return getLuminance(bg) < getLuminance(text);
}
