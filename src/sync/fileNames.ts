/** Only names that match these patterns are read or deleted, and no match contains a dot segment or a separator. */
const ID = '([\\da-fA-F-]{36})';
const CARD_FILE_PATTERN = new RegExp(`^card_${ID}_${ID}\\.json$`);
const PHOTO_FILE_PATTERN = new RegExp(`^photo_${ID}_${ID}_${ID}_(\\d{1,10})\\.jpg$`);
const ENTITLEMENT_FILE_PATTERN = new RegExp(`^entitlement_${ID}\\.json$`);

export interface PhotoFileName {
    cardId: string;
    deviceId: string;
    /** The card's `photoUri`. */
    photoUri: string;
    /** The size of the complete file, so a listing shows whether the file is partial. */
    byteCount: number;
}

export function formatCardFileName(cardId: string, deviceId: string): string {
    return `card_${cardId}_${deviceId}.json`;
}

/** Returns the card id in a card file's name, or undefined for any other name. */
export function parseCardFileName(name: string): string | undefined {
    return CARD_FILE_PATTERN.exec(name)?.[1];
}

export function formatPhotoFileName({ cardId, deviceId, photoUri, byteCount }: PhotoFileName): string {
    return `photo_${cardId}_${deviceId}_${photoUri.replace('.jpg', '')}_${byteCount}.jpg`;
}

export function parsePhotoFileName(name: string): PhotoFileName | undefined {
    const [, cardId, deviceId, photoId, byteCount] = PHOTO_FILE_PATTERN.exec(name) ?? [];
    if (!cardId || !deviceId) return undefined;
    return { cardId, deviceId, photoUri: `${photoId}.jpg`, byteCount: Number(byteCount) };
}

export function formatEntitlementFileName(deviceId: string): string {
    return `entitlement_${deviceId}.json`;
}

export function isEntitlementFileName(name: string): boolean {
    return ENTITLEMENT_FILE_PATTERN.test(name);
}

export function isSyncFileName(name: string): boolean {
    return [CARD_FILE_PATTERN, PHOTO_FILE_PATTERN, ENTITLEMENT_FILE_PATTERN].some((pattern) => pattern.test(name));
}
