import { expandGridToFitGoals, mergeDocuments } from './merge';
import { isLive } from './tombstone';
import type { CardDocument, Timestamp } from './types';

/** Returns the stored document with `cardId`, deleted or not. */
export type DocumentLookup = (cardId: string) => CardDocument | undefined;

const ID_PREFIX_LENGTH = 8;

/** Returns a live copy whose ids derive from the old ones, so every device that recreates a card gets the same card. */
export function recreateDocument({ card, squares }: CardDocument): CardDocument {
    const cardId = deriveId(card.id);
    return {
        card: { ...card, id: cardId, squareIds: card.squareIds.map(deriveId), deletedAt: null },
        squares: squares.map((square) => ({ ...square, id: deriveId(square.id), cardId })),
    };
}

/**
 * Returns the document to save for a live card from a backup: recreated if the card is deleted here, merged with the
 * stored version and marked with `restoredAt`. Returns the stored document itself when the backup adds nothing.
 */
export function restoreDocument(backup: CardDocument, getDocument: DocumentLookup, now: Timestamp): CardDocument {
    const local = getDocument(backup.card.id);
    if (local && !isLive(local)) return restoreDocument(recreateDocument(backup), getDocument, now);
    const merged = expandGridToFitGoals(local ? mergeDocuments(local, backup) : backup);
    if (merged === local) return local;
    return { ...merged, card: { ...merged.card, restoredAt: Math.max(now, merged.card.restoredAt ?? 0) } };
}

/**
 * Merges documents from other devices into the stored ones and returns those that changed. A card that was restored
 * after its deletion is recreated.
 */
export function mergeIncomingDocuments(
    incomingDocuments: readonly CardDocument[],
    getDocument: DocumentLookup,
): CardDocument[] {
    const changedDocuments = new Map<string, CardDocument>();

    function mergeIncomingDocument(incoming: CardDocument): void {
        const cardId = incoming.card.id;
        const local = changedDocuments.get(cardId) ?? getDocument(cardId);
        if (local && isRestoredAfter(local, incoming)) mergeIncomingDocument(recreateDocument(local));
        if (local && isRestoredAfter(incoming, local)) mergeIncomingDocument(recreateDocument(incoming));
        const merged = local ? mergeDocuments(local, incoming) : incoming;
        if (merged !== local) changedDocuments.set(cardId, merged);
    }

    incomingDocuments.forEach(mergeIncomingDocument);
    return [...changedDocuments.values()].map(expandGridToFitGoals);
}

function isRestoredAfter({ card }: CardDocument, { card: tombstone }: CardDocument): boolean {
    return card.deletedAt === null && tombstone.deletedAt !== null && (card.restoredAt ?? 0) > tombstone.deletedAt;
}

/** Increments the first group of a UUID. The remaining 90 random bits keep the result unique. */
function deriveId(id: string): string {
    const prefix = (Number.parseInt(id.slice(0, ID_PREFIX_LENGTH), 16) + 1) % 16 ** ID_PREFIX_LENGTH;
    return prefix.toString(16).padStart(ID_PREFIX_LENGTH, '0') + id.slice(ID_PREFIX_LENGTH);
}
