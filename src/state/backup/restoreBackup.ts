import { getChangedDocuments, planRestore, type RestoreStep } from '../../domain/restorePlan';
import type { CardDocument } from '../../domain/types';
import type { Backup, BackupPhoto } from '../../storage/backupFormat';
import { JOURNAL_KEY_PREFIX, restoreJournalFormat } from '../../storage/restoreJournal';
import type { ControllerContext } from '../controllerContext';
import { notifyPhotoStored } from '../images/notifyPhotoStored';
import { omitNewerVersionCards, saveIncomingDocuments } from '../incomingDocuments';

export interface RestorePreview {
    backup: Backup;
    steps: RestoreStep[];
    /** The backup's photos that a card will use and that the photo directory lacks. */
    missingPhotos: BackupPhoto[];
}

export async function previewRestore({ services, store }: ControllerContext, backup: Backup): Promise<RestorePreview> {
    const storedFileNames = new Set(await services.backgroundPhotos.listPhotos());
    const documents = omitNewerVersionCards(store, backup.documents);
    const steps = planRestore(documents, store.getDocument, services.system.getTime());
    const usedFileNames = new Set(steps.map(({ document }) => document.card.photoUri));
    const missingPhotos = backup.photos.filter(
        ({ fileName }) => usedFileNames.has(fileName) && !storedFileNames.has(fileName),
    );
    return { backup, steps, missingPhotos };
}

/**
 * Restores everything or, when it rejects, nothing. The photos are written first and the journal second; once the
 * journal is stored the restore is committed, and `replayJournals` completes it after a failed write or a crash.
 */
export async function commitRestore(
    context: ControllerContext,
    { steps, missingPhotos }: RestorePreview,
): Promise<void> {
    const { backgroundPhotos, system, userStorage } = context.services;
    const journalKey = JOURNAL_KEY_PREFIX + system.createId();
    const documents = getChangedDocuments(steps);
    try {
        for (const { fileName, bytes } of missingPhotos) await backgroundPhotos.writePhoto(fileName, bytes);
        await userStorage.write(journalKey, restoreJournalFormat.encode({ documents }));
    } catch (error) {
        await rollBackRestore(context, journalKey, missingPhotos);
        throw error;
    }
    for (const { fileName } of missingPhotos) notifyPhotoStored(context.store, fileName);
    await applyJournal(context, journalKey, documents);
}

/** Completes every committed restore. The cards are in the store when this function returns. */
export function replayJournals(context: ControllerContext): void {
    const { system, userStorage } = context.services;
    for (const journalKey of userStorage.getKeys().filter((key) => key.startsWith(JOURNAL_KEY_PREFIX))) {
        const result = restoreJournalFormat.decode(userStorage.read(journalKey) ?? '');
        if (result.status === 'ok') void applyJournal(context, journalKey, result.value.documents);
        else system.logError(`Reading journalKey=${journalKey} failed`, new Error(result.status));
    }
}

/** Merges instead of replacing, because a card can be edited or deleted after the journal is written. */
async function applyJournal(
    { services, store }: ControllerContext,
    journalKey: string,
    documents: readonly CardDocument[],
): Promise<void> {
    if (!(await saveIncomingDocuments(store, documents))) return;
    await services.userStorage
        .remove(journalKey)
        .catch((error: unknown) => services.system.logError(`Removing journalKey=${journalKey} failed`, error));
}

async function rollBackRestore(
    { services }: ControllerContext,
    journalKey: string,
    photos: readonly BackupPhoto[],
): Promise<void> {
    const { backgroundPhotos, system, userStorage } = services;
    try {
        if (userStorage.read(journalKey) !== undefined) await userStorage.remove(journalKey);
        for (const { fileName } of photos) await backgroundPhotos.removePhoto(fileName);
    } catch (error) {
        system.logError(`Rolling back journalKey=${journalKey} failed`, error);
    }
}
