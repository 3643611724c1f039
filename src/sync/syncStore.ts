import type { CardDocument } from '../domain/types';
import type { SyncCursor } from './syncCursor';
import type { SyncErrorCode } from './syncError';

export interface PullResult {
    /** Can hold several versions of one card. */
    records: CardDocument[];
    /** The `since` of the next pull. Store it only after `records` are stored. */
    cursor: SyncCursor;
    /** True when the page is full and another pull must follow. */
    hasMore: boolean;
}

/** `pull` and `push` reject when the store as a whole fails. A record that fails is skipped and sets `lastError`. */
export interface SyncStore {
    /** Resolves to the records that reached the store after `since`, whatever their `updatedAt`. */
    pull(since: SyncCursor): Promise<PullResult>;
    /** Must follow a complete pull. Resolves to that pull's cursor, advanced past the pushed records. */
    push(records: readonly CardDocument[]): Promise<SyncCursor>;
    /** Returns the failure of the latest pull or of a push after it. */
    lastError(): SyncErrorCode | null;
}
