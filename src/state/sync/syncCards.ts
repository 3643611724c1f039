import { omitUnmergedEntries, selectQueuedDocuments, type SyncCursor } from '../../sync/syncCursor';
import type { SyncStateRepository } from '../../sync/syncStateRepository';
import type { SyncStore } from '../../sync/syncStore';
import type { CoreStore } from '../coreStore';
import { saveIncomingDocuments } from '../incomingDocuments';

/**
 * Pulls and merges every change, then pushes the queue. Documents are stored before the cursor that covers them and
 * before they are pushed, so a crash at any point repeats work and loses none.
 */
export async function syncCards(
    syncStore: SyncStore,
    store: CoreStore,
    repository: SyncStateRepository,
): Promise<void> {
    const saveCursor = (updatedCursor: SyncCursor): Promise<void> =>
        repository.saveCursor(omitUnmergedEntries(updatedCursor, store.getDocument));

    let cursor = repository.getCursor();
    let hasMore = true;
    while (hasMore) {
        const page = await syncStore.pull(cursor);
        assertStored(await saveIncomingDocuments(store, page.records));
        await saveCursor(page.cursor);
        ({ cursor, hasMore } = page);
    }

    const queuedDocuments = selectQueuedDocuments(store.getDocuments(), cursor);
    assertStored(await store.retrySave());
    await saveCursor(await syncStore.push(queuedDocuments));
}

function assertStored(isStored: boolean): void {
    if (!isStored) throw new Error('Sync stopped because a write to userStorage failed');
}
