import identifiers from '../../identifiers.json';

const CARD_URL_PREFIX = `${identifiers.urlScheme}://card/`;

export function getCardUrl(cardId: string): string {
    return CARD_URL_PREFIX + cardId;
}

/** Returns the id in `daubly://card/<id>`, which may match no card, or null for any other URL. */
export function parseCardUrl(url: string): string | null {
    const normalizedUrl = url.toLowerCase();
    if (!normalizedUrl.startsWith(CARD_URL_PREFIX)) return null;
    return normalizedUrl.slice(CARD_URL_PREFIX.length).replace(/[/?#].*/s, '');
}
