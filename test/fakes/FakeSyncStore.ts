import type { CardDocument } from '../../src/domain/types';
import { getRevision } from '../../src/sync/revision';
import type { CursorEntry, SyncCursor } from '../../src/sync/syncCursor';
import { getErrorCode } from '../../src/sync/syncError';
import type { SyncStore } from '../../src/sync/syncStore';

/** Keeps every pushed record in memory, in order of arrival. */
export class FakeSyncStore implements SyncStore {
    records: CardDocument[] = [];
    /** While set, `pull` and `push` reject with this error. */
    error: Error | null = null;
    /** Runs in the middle of each pull and push, as a user's edit can. */
    onTransfer = (_operation: 'pull' | 'push') => undefined;

    async pull(since: SyncCursor) {
        if (this.error) throw this.error;
        const records = this.records.filter((_, index) => !since.has(String(index)));
        this.onTransfer('pull');
        return { records, cursor: this.getCursor(), hasMore: false };
    }

    async push(records: readonly CardDocument[]) {
        if (this.error) throw this.error;
        this.onTransfer('push');
        this.records.push(...records);
        return this.getCursor();
    }

    lastError() {
        return this.error && getErrorCode(this.error);
    }

    private getCursor() {
        return new Map<string, CursorEntry>(
            this.records.map((record, index) => [
                String(index),
                { cardId: record.card.id, fileVersion: '1', status: 'ok', revision: getRevision(record) },
            ]),
        );
    }
}
