import { getCardRecordKey, getContentRecordKey, getProgressRecordKey } from '../domain/merge';
import { sumTimestamps } from '../domain/record';
import { isLive, isPurged } from '../domain/tombstone';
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

/** Returns true only if `document` cannot be the result of a merge with `revision`. */
export function isOlderThanRevision(document: CardDocument, revision: string): boolean {
    return isLive(document) && (isPurgedRevision(revision) || sumTimestamps(document) < Number.parseInt(revision, 10));
}

/** Returns `<sum of timestamps>-<hash>`. The hash tells apart concurrent edits with equal sums. */
function computeRevision(document: CardDocument): string {
    const { card } = document;
    if (isPurged(document)) return `${PURGED_PREFIX}${card.deletedAt}`;
    const squares = [...document.squares].sort((first, second) => (first.id < second.id ? -1 : 1));
    const recordKeys = [
        getCardRecordKey(card),
        squares.map(getContentRecordKey),
        squares.map(getProgressRecordKey),
        card.restoredAt,
    ];
    return `${sumTimestamps(document)}-${hashText(JSON.stringify(recordKeys))}`;
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): string {
    const { imul } = Math;
    let hash = FNV_OFFSET_BASIS;
    for (let index = 0; index < text.length; index += 1) hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    return (hash >>> 0).toString(16);
}
