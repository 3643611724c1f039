import { millisecondsInDay } from 'date-fns/constants';

import { updateCard } from './card';
import { DEFAULT_THEME } from './themes';
import type { CardDocument, Timestamp } from './types';

export const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;
const PURGED_DATE = '1970-01-01';

type LiveDocument = CardDocument & { card: { deletedAt: null } };

/** `deletedAt` is never before `restoredAt`, so a slow clock cannot make a deletion look older than a restore. */
export function markDeleted(document: CardDocument, now: Timestamp): CardDocument {
    return updateCard(document, { deletedAt: Math.max(now, document.card.restoredAt ?? 0) }, now);
}

/** Returns whether the card exists and is not deleted. */
export function isLive(document: CardDocument | undefined): document is LiveDocument {
    return document?.card.deletedAt === null;
}

export function isPurged(document: CardDocument): boolean {
    return document.squares.length === 0;
}

export function isDueForPurge(document: CardDocument, now: Timestamp): boolean {
    const { deletedAt } = document.card;
    return deletedAt !== null && !isPurged(document) && now - deletedAt >= TOMBSTONE_RETENTION_MS;
}

/** Returns a document that holds only the card's id and deletion time, so the deletion can still sync. */
export function createPurgedDocument(cardId: string, deletedAt: Timestamp): CardDocument {
    return {
        card: {
            id: cardId,
            title: '',
            size: 3,
            freeCentre: false,
            periodType: 'day',
            startDate: PURGED_DATE,
            endDate: PURGED_DATE,
            themeId: DEFAULT_THEME.id,
            photoUri: null,
            photoOpacity: 0,
            squareIds: [],
            order: 0,
            createdAt: deletedAt,
            updatedAt: deletedAt,
            deletedAt,
            restoredAt: null,
        },
        squares: [],
    };
}
