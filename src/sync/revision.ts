import { getCardRecordKey, getContentRecordKey, getProgressRecordKey } from '../domain/merge';
import { isPurged } from '../domain/tombstone';
import type { CardDocument } from '../domain/types';

const PURGED_PREFIX = 'purged-';
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Documents are immutable, so each is hashed once. */
const revisions = new WeakMap<CardDocument, string>();

/** Returns a string that is the same on every device for the same records, and changes when any record does. */
export function getRevision(document: CardDocument): string {
    const revision = revisions.get(document) ?? computeRevision(document);
    revisions.set(document, revision);
    return revision;
}

export function isPurgedRevision(revision: string): boolean {
    return revision.startsWith(PURGED_PREFIX);
}

/** The sum of the timestamps rises with every edit. The hash tells apart concurrent edits with equal sums. */
function computeRevision(document: CardDocument): string {
    const { card } = document;
    if (isPurged(document)) return `${PURGED_PREFIX}${card.deletedAt}`;
    const squares = [...document.squares].sort((first, second) => (first.id < second.id ? -1 : 1));
    const timestampSum = squares.reduce((sum, square) => sum + square.updatedAt + square.progressUpdatedAt, 0);
    const recordKeys = [
        getCardRecordKey(card),
        squares.map(getContentRecordKey),
        squares.map(getProgressRecordKey),
        card.restoredAt,
    ];
    return `${timestampSum + card.updatedAt}-${hashText(JSON.stringify(recordKeys))}`;
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): string {
    const { imul } = Math;
    let hash = FNV_OFFSET_BASIS;
    for (let index = 0; index < text.length; index += 1) hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    return (hash >>> 0).toString(16);
}
