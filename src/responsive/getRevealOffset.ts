/** A vertical range in the coordinates of a scroll view's content. */
export interface VerticalRange {
    top: number;
    height: number;
}

/** Returns the nearest scroll offset that shows `target`, or its bottom when it is taller than `viewport`. */
export function getRevealOffset(target: VerticalRange, viewport: VerticalRange): number {
    const bottomAlignedOffset = target.top + target.height - viewport.height;
    return Math.max(0, bottomAlignedOffset, Math.min(viewport.top, target.top));
}
