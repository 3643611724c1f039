import { mergeIncomingDocuments } from '../../domain/mergeIncoming';
import { rewindMissingCards, selectQueuedDocuments } from '../../sync/syncCursor';
import type { SyncStateRepository } from '../../sync/syncStateRepository';
import type { SyncStore } from '../../sync/syncStore';
import type { CoreStore } from '../coreStore';

/**
 * Pulls and merges every change, then pushes the queue. Documents are stored before the cursor that covers them and
 * before they are pushed, so a crash at any point repeats work and loses none.
 */
export async function syncCards(
    syncStore: SyncStore,
    store: CoreStore,
    repository: SyncStateRepository,
): Promise<void> {
    let cursor = rewindMissingCards(repository.getCursor(), store.getDocument);
    let hasMore = true;
    while (hasMore) {
        const page = await syncStore.pull(cursor);
        // No await separates the merge from the save, so an edit made during the pull is part of the merge.
        const changedDocuments = mergeIncomingDocuments(page.records, store.getDocument);
        if (changedDocuments.length > 0) await store.saveDocuments(changedDocuments);
        await ensureStored(store);
        await repository.saveCursor(page.cursor);
        ({ cursor, hasMore } = page);
    }

    const queuedDocuments = selectQueuedDocuments(store.getDocuments(), cursor);
    await ensureStored(store);
    await repository.saveCursor(await syncStore.push(queuedDocuments));
}

async function ensureStored(store: CoreStore): Promise<void> {
    if (!(await store.retrySave())) throw new Error('Sync stopped because a write to userStorage failed');
}
