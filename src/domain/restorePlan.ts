import { compareCardOrder, findMostRecentCard } from './card';
import { type DocumentLookup, restoreDocument } from './mergeIncoming';
import type { CalendarDate, Card, CardDocument, Timestamp } from './types';

/** `recreated` is an addition of a card that was deleted on this device. */
export type RestoreChange = 'added' | 'recreated' | 'updated' | 'unchanged';

export interface RestoreStep {
    change: RestoreChange;
    /** The card as it will be after the restore. */
    document: CardDocument;
}

/** Returns one step for each card that `backupDocuments` leads to, in the order of the backup. */
export function planRestore(
    backupDocuments: readonly CardDocument[],
    getDocument: DocumentLookup,
    now: Timestamp,
): RestoreStep[] {
    // A backup can hold a card and its recreated copy, which both lead to the copy's id.
    const steps = new Map<string, RestoreStep>();
    const getPlannedDocument: DocumentLookup = (cardId) => steps.get(cardId)?.document ?? getDocument(cardId);

    for (const backupDocument of backupDocuments) {
        const document = restoreDocument(backupDocument, getPlannedDocument, now);
        const change = getChange(backupDocument, getDocument(document.card.id), document);
        steps.set(document.card.id, { change, document });
    }
    return [...steps.values()];
}

export function getChangedDocuments(steps: readonly RestoreStep[]): CardDocument[] {
    return steps.filter(({ change }) => change !== 'unchanged').map(({ document }) => document);
}

/** Returns the one card that the free tier can edit after `steps`, or null when there are no other cards. */
export function findOnlyEditableCard(
    steps: readonly RestoreStep[],
    currentCards: readonly Card[],
    today: CalendarDate,
): Card | null {
    const cards = [...currentCards, ...steps.map(({ document }) => document.card)];
    const cardsById = new Map(cards.map((card) => [card.id, card]));
    return cardsById.size > 1
        ? (findMostRecentCard([...cardsById.values()].sort(compareCardOrder), today) ?? null)
        : null;
}

function getChange(backup: CardDocument, stored: CardDocument | undefined, result: CardDocument): RestoreChange {
    if (stored) return stored === result ? 'unchanged' : 'updated';
    return result.card.id === backup.card.id ? 'added' : 'recreated';
}
