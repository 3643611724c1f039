import type { Unsubscribe } from '../../services/core';
import type { ControllerContext } from '../controllerContext';
import type { DocumentChange } from '../coreStore';

/**
 * Deletes photo files that no card refers to. A deleted card keeps its photo until it is purged.
 *
 * A pick or a restore writes a photo before its card, so an unreferenced file is not necessarily unused. A file is
 * therefore considered only when a card stops referring to it, or when it was already there at launch.
 */
export function startPhotoCleanup({ services, store }: ControllerContext): Unsubscribe {
    const { backgroundPhotos, system } = services;

    async function removeUnreferencedPhotos(fileNames: readonly string[]): Promise<void> {
        // A card that this version cannot read may refer to any photo.
        if (fileNames.length === 0 || store.state.getState().unreadableValues.length > 0) return;
        const referencedFileNames = new Set(store.getDocuments().map(({ card }) => card.photoUri));
        const unreferencedFileNames = fileNames.filter((fileName) => !referencedFileNames.has(fileName));
        await Promise.all(unreferencedFileNames.map((fileName) => backgroundPhotos.removePhoto(fileName)));
    }

    async function removeReleasedPhotos(fileNames: readonly string[]): Promise<void> {
        // Until the change is stored, the next launch would open a card that still refers to the file.
        if (await store.retrySave()) await removeUnreferencedPhotos(fileNames);
    }

    function logFailure(error: unknown): void {
        system.logError('Removing unreferenced photos failed', error);
    }

    backgroundPhotos.listPhotos().then(removeUnreferencedPhotos).catch(logFailure);
    return store.subscribeToDocuments((changes) => {
        const fileNames = changes.flatMap(getReleasedFileNames);
        if (fileNames.length > 0) removeReleasedPhotos(fileNames).catch(logFailure);
    });
}

function getReleasedFileNames({ previous, document }: DocumentChange): string[] {
    const fileName = previous?.card.photoUri;
    return fileName && fileName !== document.card.photoUri ? [fileName] : [];
}
