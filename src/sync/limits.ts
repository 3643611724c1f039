/** Above the largest valid card: 25 squares whose every grapheme cluster has the maximum length. */
export const MAX_CARD_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_ENTITLEMENT_FILE_BYTES = 4 * 1024;
export const MAX_PHOTO_FILE_BYTES = 16 * 1024 * 1024;
