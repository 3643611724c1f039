import { sizes, spacing } from '../theme/tokens';

const MIN_REGULAR_HEIGHT = 700;
const MIN_TABLET_SIDE = 700;

/** On a tall tablet the column takes this share of the height, so that a card's grid fills the screen. */
const COLUMN_TO_HEIGHT_RATIO = 0.64;

type SizeClass = 'compact' | 'regular' | 'tablet';

export interface ContentLayout {
    /** The width of a screen's column, with its gutters. */
    columnWidth: number;
    /** The width of a screen's column, inside its gutters. */
    contentWidth: number;
    windowHeight: number;
    /** A small phone or the desktop popover, where decoration gives way to content. */
    isCompact: boolean;
    isTablet: boolean;
}

export function getContentLayout(windowWidth: number, windowHeight: number): ContentLayout {
    const maxColumnWidth = Math.max(sizes.maxContentWidth, Math.round(windowHeight * COLUMN_TO_HEIGHT_RATIO));
    const columnWidth = Math.min(windowWidth, maxColumnWidth);
    return {
        columnWidth,
        contentWidth: columnWidth - 2 * spacing.lg,
        windowHeight,
        isCompact: windowHeight < MIN_REGULAR_HEIGHT,
        isTablet: Math.min(windowWidth, windowHeight) >= MIN_TABLET_SIDE,
    };
}

export function selectBySize<Value>(layout: ContentLayout, values: Record<SizeClass, Value>): Value {
    if (layout.isTablet) return values.tablet;
    return layout.isCompact ? values.compact : values.regular;
}
