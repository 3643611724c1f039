import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeLine } from '../../domain/text';
import { translate } from '../../i18n/translate';

/** At up to 3 bytes each in UTF-8, this stays under the 255-byte limit of a file name. */
const MAX_CODE_UNITS = 80;

/** Characters that a file system forbids, or that have a meaning in a `file://` URI. */
const UNSAFE_CHARACTERS = /[\p{Cc}\\/:*?"<>|%#.[\]{}^`]/gu;

/** Returns a PNG file name that keeps as much of the card's title as is safe on every platform. */
export function getImageFileName(title: string): string {
    let baseName = '';
    for (const grapheme of collectGraphemes(title.replace(UNSAFE_CHARACTERS, ' '))) {
        if (baseName.length + grapheme.length > MAX_CODE_UNITS) break;
        baseName += grapheme;
    }
    return `${normalizeLine(baseName) || translate('common.appName')}.png`;
}
