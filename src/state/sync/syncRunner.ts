import { isAllowed } from '../../domain/access';
import type { Entitlement } from '../../domain/entitlement';
import type { CloudFile } from '../../services/sync';
import { CloudError } from '../../sync/cloudError';
import { publishEntitlement } from '../../sync/entitlementFiles';
import { FileSyncStore } from '../../sync/FileSyncStore';
import { planPhotoSync } from '../../sync/photoPlan';
import { createPhotoTransfer } from '../../sync/photoTransfer';
import { omitUnmergedEntries, selectSupersededFileNames } from '../../sync/syncCursor';
import { getErrorCode, type SyncErrorCode, tryFileOperation } from '../../sync/syncError';
import { openSyncSession, type SyncSession } from '../../sync/syncSession';
import type { SyncStateRepository } from '../../sync/syncStateRepository';
import type { ControllerContext } from '../controllerContext';
import { notifyPhotoStored } from '../images/notifyPhotoStored';
import { syncCards } from './syncCards';

/** `uploading` means that every file is written and the cloud has not taken all of them yet. */
export type SyncResult = 'synced' | 'uploading' | SyncErrorCode;

/** Returns a function that runs one sync from start to end and never rejects. */
export function createSyncRunner(
    { services, store }: ControllerContext,
    repository: SyncStateRepository,
    getEntitlement: () => Entitlement,
): () => Promise<SyncResult> {
    const { system, backgroundPhotos } = services;
    const { logError } = system;
    const photoTransfer = createPhotoTransfer(backgroundPhotos, logError);
    const hasSyncAccess = (): boolean => isAllowed({ type: 'sync' }, store.state.getState());

    /** The desktop has no store of its own: its entitlement is a copy of a phone's. */
    async function shareEntitlement(session: SyncSession, files: readonly CloudFile[]): Promise<void> {
        const entitlement = getEntitlement();
        if (system.platform === 'desktop' || entitlement.checkedAt === 0) return;
        await publishEntitlement(session, files, entitlement, repository);
    }

    async function syncDirectory(session: SyncSession, files: readonly CloudFile[]): Promise<SyncResult> {
        const { directory, deviceId } = session;
        const syncStore = new FileSyncStore(directory, deviceId, logError);
        await syncCards(syncStore, store, repository);

        const localPhotoUris = await backgroundPhotos.listPhotos();
        const photoPlan = planPhotoSync({ documents: store.getDocuments(), localPhotoUris, files, deviceId });
        for (const name of [...selectSupersededFileNames(repository.getCursor()), ...photoPlan.obsoleteFileNames]) {
            await tryFileOperation(name, () => directory.deleteFile(name), logError);
        }
        const hasAllPhotos = await photoTransfer.run(session, photoPlan, (photoUri) =>
            notifyPhotoStored(store, photoUri),
        );

        const uploadStatus = await directory.getUploadStatus();
        if (!hasAllPhotos) return syncStore.lastError() ?? 'fileFailed';
        return syncStore.lastError() ?? (uploadStatus === 'uploaded' ? 'synced' : 'uploading');
    }

    async function runSync(): Promise<SyncResult> {
        // Runs offline and without Pro too: after a restore or an edit, a card no longer shows what it has lost.
        await repository.saveCursor(omitUnmergedEntries(repository.getCursor(), store.getDocument));

        const hadAccess = hasSyncAccess();
        const isCancelled = (): boolean =>
            !store.state.getState().settings.syncEnabled || hasSyncAccess() !== hadAccess;
        const session = await openSyncSession(services, repository, isCancelled);
        const files = await session.directory.listFiles();
        // Cards go first: a full cloud that refuses the entitlement must not stop changes from arriving.
        try {
            return hadAccess ? await syncDirectory(session, files) : 'proEnded';
        } finally {
            await shareEntitlement(session, files);
        }
    }

    return () =>
        runSync().catch((error: unknown) => {
            const isExpected = error instanceof CloudError && error.cause === undefined;
            if (!isExpected) logError('Sync failed', error);
            return getErrorCode(error);
        });
}
