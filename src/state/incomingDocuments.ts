import { mergeIncomingDocuments } from '../domain/mergeIncoming';
import { isLive } from '../domain/tombstone';
import type { CardDocument } from '../domain/types';
import { getCardKey } from '../storage/userDataRepository';
import type { CoreStore } from './coreStore';

/** Omits the cards that a newer app has stored here: that value is never overwritten, so an edit would be lost. */
export function omitNewerVersionCards(store: CoreStore, documents: readonly CardDocument[]): CardDocument[] {
    const { unreadableValues } = store.state.getState();
    const newerKeys = new Set(unreadableValues.filter(({ reason }) => reason === 'newerVersion').map(({ key }) => key));
    return documents.filter(({ card }) => !newerKeys.has(getCardKey(card.id)));
}

/**
 * Merges documents from a sync or a restore into the store. The live cards are in memory before the first `await`.
 * Resolves to true once every card in memory is stored.
 */
export async function saveIncomingDocuments(store: CoreStore, documents: readonly CardDocument[]): Promise<boolean> {
    const incomingDocuments = omitNewerVersionCards(store, documents);
    const changedDocuments = mergeIncomingDocuments(incomingDocuments, store.getDocument);
    const liveDocuments = changedDocuments.filter(isLive);
    if (liveDocuments.length > 0) await store.saveDocuments(liveDocuments);
    if (!(await store.retrySave())) return false;
    if (liveDocuments.length === changedDocuments.length) return true;

    // A tombstone can replace a restored card, so it waits until that card's recreated copy is stored.
    // Merging again includes the edits made meanwhile.
    return store.saveDocuments(mergeIncomingDocuments(incomingDocuments, store.getDocument));
}
