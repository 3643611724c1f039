import { getHiddenGoals } from './grid';
import { getSquareContent, getSquareProgress } from './square';
import { createPurgedDocument, isLive, isPurged } from './tombstone';
import { type Card, type CardDocument, GRID_SIZES, type Square } from './types';

/** The values of a record, most significant first. Of two versions of a record, the greater key wins. */
export type RecordKey = readonly (number | string)[];

/** A tombstone outranks every live record. The grid comes last, so `expandGridToFitGoals` outranks no other edit. */
export function getCardRecordKey(card: Card): RecordKey {
    return [
        card.deletedAt ?? -1,
        card.updatedAt,
        card.title,
        card.periodType,
        card.startDate,
        card.endDate,
        card.themeId,
        card.photoUri ?? '',
        card.photoOpacity,
        card.squareIds.join(),
        card.order,
        card.createdAt,
        card.size,
        Number(!card.freeCentre),
    ];
}

export function getContentRecordKey(square: Square): RecordKey {
    return [square.updatedAt, square.text, square.note, square.target ?? 0, Number(square.isPrivate)];
}

export function getProgressRecordKey(square: Square): RecordKey {
    return [square.progressUpdatedAt, Number(square.done), square.count, square.doneAt ?? -1];
}

/**
 * Merges two versions of one card, last-writer-wins per record: the card, each square's content and each square's
 * progress. Commutative, associative and idempotent. Returns `local` itself when `incoming` adds nothing.
 * The result can hold text outside its grid; pass it through `expandGridToFitGoals` before saving it.
 */
export function mergeDocuments(local: CardDocument, incoming: CardDocument): CardDocument {
    if (local.card.id !== incoming.card.id) {
        throw new Error(`Cannot merge cardId=${incoming.card.id} into cardId=${local.card.id}`);
    }
    if (isPurged(local) || isPurged(incoming)) {
        const deletedAt = Math.max(local.card.deletedAt ?? 0, incoming.card.deletedAt ?? 0);
        const isUnchanged = isPurged(local) && local.card.deletedAt === deletedAt;
        return isUnchanged ? local : createPurgedDocument(local.card.id, deletedAt);
    }

    const incomingSquares = new Map(incoming.squares.map((square) => [square.id, square]));
    const squares: Square[] = [];
    for (const square of local.squares) {
        const incomingSquare = incomingSquares.get(square.id);
        // A card keeps its squares for life, so a document with other squares is not a version of this card.
        if (!incomingSquare) return local;
        squares.push(mergeSquares(square, incomingSquare));
    }
    const card = mergeCards(local.card, incoming.card);
    const isUnchanged = card === local.card && squares.every((square, index) => square === local.squares[index]);
    return isUnchanged ? local : { card, squares };
}

/** Grows the grid, or turns the free centre off, until it shows every goal. Returns `document` itself if it does. */
export function expandGridToFitGoals(document: CardDocument): CardDocument {
    const { card } = document;
    if (!isLive(document) || getHiddenGoals(document, card).length === 0) return document;
    const shape = GRID_SIZES.filter((size) => size >= card.size)
        .map((size) => ({ size, freeCentre: false }))
        .find((candidate) => getHiddenGoals(document, candidate).length === 0);
    return { ...document, card: { ...card, ...shape } };
}

function mergeCards(local: Card, incoming: Card): Card {
    const latest = isGreater(getCardRecordKey(incoming), getCardRecordKey(local)) ? incoming : local;
    const { restoredAt } = (incoming.restoredAt ?? -1) > (local.restoredAt ?? -1) ? incoming : local;
    return latest.restoredAt === restoredAt ? latest : { ...latest, restoredAt };
}

function mergeSquares(local: Square, incoming: Square): Square {
    let square = local;
    if (isGreater(getContentRecordKey(incoming), getContentRecordKey(local))) {
        square = { ...square, ...getSquareContent(incoming), updatedAt: incoming.updatedAt };
    }
    if (isGreater(getProgressRecordKey(incoming), getProgressRecordKey(local))) {
        square = { ...square, ...getSquareProgress(incoming), progressUpdatedAt: incoming.progressUpdatedAt };
    }
    return square;
}

function isGreater(first: RecordKey, second: RecordKey): boolean {
    for (const [index, value] of first.entries()) {
        const otherValue = second[index] ?? value;
        if (value !== otherValue) return value > otherValue;
    }
    return false;
}
