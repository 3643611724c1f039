function isScrollableRow(target: EventTarget): target is Element {
    if (!(target instanceof Element) || target.scrollWidth <= target.clientWidth) return false;
    return getComputedStyle(target).overflowX === 'auto';
}

/** Lets a mouse wheel scroll a horizontal row, such as the themes. At the row's end the page scrolls as usual. */
export function scrollRowWithWheel(event: WheelEvent): void {
    const row = event.deltaX === 0 && event.composedPath().find(isScrollableRow);
    if (!row) return;
    const previousOffset = row.scrollLeft;
    row.scrollLeft += event.deltaY;
    if (row.scrollLeft !== previousOffset) event.preventDefault();
}
