import type { DocumentLookup } from '../domain/mergeIncoming';
import type { CardDocument } from '../domain/types';
import type { DecodeFailure } from '../storage/versionedFormat';
import { getRevision, isOlderThanRevision, isPurgedRevision } from './revision';

/** What one version of a card file held when this device last read or wrote it. */
export interface CursorEntry {
    cardId: string;
    fileVersion: string;
    /**
     * `failed`: the read itself failed, so the next pull repeats it.
     * `needsRewrite`: the file is damaged and is this device's own.
     */
    status: 'ok' | 'failed' | 'needsRewrite' | DecodeFailure;
    /** Empty unless `status` is `ok`. */
    revision: string;
}

/** Entries by file name. Only this module, `FileSyncStore` and the repository look inside. */
export type SyncCursor = ReadonlyMap<string, CursorEntry>;

export const EMPTY_CURSOR: SyncCursor = new Map();

/**
 * The upload queue: the documents whose revision is in no file. Being derived, it cannot lose an entry in a crash,
 * and a card whose file goes missing or is damaged joins it again.
 */
export function selectQueuedDocuments(documents: readonly CardDocument[], cursor: SyncCursor): CardDocument[] {
    const entries = [...cursor.values()];
    const pushedRevisions = new Set(entries.map(({ cardId, revision }) => `${cardId} ${revision}`));
    const rewriteIds = new Set(entries.filter(({ status }) => status === 'needsRewrite').map(({ cardId }) => cardId));
    return documents.filter(
        (document) =>
            rewriteIds.has(document.card.id) || !pushedRevisions.has(`${document.card.id} ${getRevision(document)}`),
    );
}

/**
 * Omits the entries whose content this device does not have, because its stored card is unreadable or has reverted.
 * The next pull then reads those files before a push can overwrite them.
 */
export function omitUnmergedEntries(cursor: SyncCursor, getDocument: DocumentLookup): SyncCursor {
    function isMerged({ cardId, revision }: CursorEntry): boolean {
        const document = getDocument(cardId);
        return document !== undefined && !isOlderThanRevision(document, revision);
    }
    return new Map([...cursor].filter(([, entry]) => entry.status !== 'ok' || isMerged(entry)));
}

export function countDamagedFiles(cursor: SyncCursor): number {
    return [...cursor.values()].filter(({ status }) => status === 'damaged').length;
}

/** Returns the names of the files that still hold content of a card whose purged tombstone is in another file. */
export function selectSupersededFileNames(cursor: SyncCursor): string[] {
    const purgedEntries = [...cursor.values()].filter(({ revision }) => isPurgedRevision(revision));
    const purgedCardIds = new Set(purgedEntries.map(({ cardId }) => cardId));
    return [...cursor]
        .filter(([, { status }]) => status === 'ok' || status === 'damaged')
        .filter(([, { cardId, revision }]) => purgedCardIds.has(cardId) && !isPurgedRevision(revision))
        .map(([name]) => name);
}
