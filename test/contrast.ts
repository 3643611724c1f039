/** The WCAG 2 AA ratio for normal text. */
export const MIN_TEXT_CONTRAST = 4.5;
