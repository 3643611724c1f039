import { sizes, spacing } from '../theme/tokens';

const MIN_REGULAR_HEIGHT = 700;

export interface ContentLayout {
    /** The width of a screen's column, inside its gutters. */
    contentWidth: number;
    windowHeight: number;
    /** A small phone or the desktop popover, where decoration gives way to content. */
    isCompact: boolean;
}

export function getContentLayout(windowWidth: number, windowHeight: number): ContentLayout {
    return {
        contentWidth: Math.min(windowWidth, sizes.maxContentWidth) - 2 * spacing.lg,
        windowHeight,
        isCompact: windowHeight < MIN_REGULAR_HEIGHT,
    };
}
