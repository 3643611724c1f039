import { type ContentLayout, selectBySize } from '../../responsive/contentLayout';
import { spacing, type TextVariant } from '../../theme/tokens';

/** The largest share of the window's height that a featured card's grid takes. */
const FEATURED_GRID_RATIO = 0.3;

interface ItemMetrics {
    gridWidth: number;
    padding: number;
    lineGap: number;
    pillHeight: number;
    title: TextVariant;
    details: TextVariant;
    progress: TextVariant;
}

const PHONE_METRICS: ItemMetrics = {
    gridWidth: 84,
    padding: spacing.lg,
    lineGap: 5,
    pillHeight: 6,
    title: 'subheading',
    details: 'caption',
    progress: 'captionStrong',
};

const TABLET_METRICS: ItemMetrics = {
    gridWidth: 164,
    padding: spacing.xl,
    lineGap: spacing.md,
    pillHeight: 10,
    title: 'title',
    details: 'body',
    progress: 'bodyStrong',
};

/** Returns the sizes of a list item. A featured item has its grid above its text. */
export function getItemMetrics(layout: ContentLayout, isFeatured: boolean): ItemMetrics {
    if (!isFeatured) {
        return selectBySize(layout, {
            compact: { ...PHONE_METRICS, gridWidth: 64 },
            regular: PHONE_METRICS,
            tablet: TABLET_METRICS,
        });
    }
    const innerWidth = layout.contentWidth - 2 * TABLET_METRICS.padding;
    return {
        ...TABLET_METRICS,
        title: 'heading',
        gridWidth: Math.min(innerWidth, layout.windowHeight * FEATURED_GRID_RATIO),
    };
}
