import type { PhotoFiles } from '../services/backgroundPhotos';
import { formatPhotoFileName } from './fileNames';
import type { CloudPhoto, PhotoPlan } from './photoPlan';
import { type ErrorLogger, tryFileOperation } from './syncError';
import type { SyncSession } from './syncSession';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export interface PhotoTransfer {
    /** Resolves to false when a photo failed and a retry is due. Calls `onDownload` for each photo that it stores. */
    run(session: SyncSession, plan: PhotoPlan, onDownload: (photoUri: string) => void): Promise<boolean>;
}

export function createPhotoTransfer(photos: PhotoFiles, logError: ErrorLogger): PhotoTransfer {
    /** File versions by name, so that an invalid photo is not downloaded on every sync. */
    const invalidFileVersions = new Map<string, string>();

    /** Resolves to false when the photo was removed from the device after the plan was made. */
    async function uploadPhoto(
        { directory, deviceId }: SyncSession,
        cardId: string,
        photoUri: string,
    ): Promise<boolean> {
        const bytes = await photos.readPhoto(photoUri);
        if (bytes === null) return false;
        await directory.writeFile(formatPhotoFileName({ cardId, deviceId, photoUri, byteCount: bytes.length }), bytes);
        return true;
    }

    /** Resolves to whether the photo was valid and is now stored. */
    async function downloadPhoto({ directory }: SyncSession, photo: CloudPhoto): Promise<boolean> {
        if (invalidFileVersions.get(photo.name) === photo.version) return false;
        const bytes = await directory.readFile(photo.name);
        if (bytes?.length !== photo.byteCount) {
            throw new Error(`fileName=${photo.name} was read with size=${bytes?.length}`);
        }
        if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
            invalidFileVersions.set(photo.name, photo.version);
            return false;
        }
        await photos.writePhoto(photo.photoUri, bytes);
        return true;
    }

    return {
        async run(session, plan, onDownload) {
            let hasFailure = false;
            const downloadedPhotoUris = new Set<string>();
            for (const photo of plan.downloads) {
                if (downloadedPhotoUris.has(photo.photoUri)) continue;
                const isStored = await tryFileOperation(photo.name, () => downloadPhoto(session, photo), logError);
                hasFailure ||= isStored === undefined;
                if (!isStored) continue;
                downloadedPhotoUris.add(photo.photoUri);
                onDownload(photo.photoUri);
            }
            for (const { cardId, photoUri } of plan.uploads) {
                const isUploaded = await tryFileOperation(
                    photoUri,
                    () => uploadPhoto(session, cardId, photoUri),
                    logError,
                );
                hasFailure ||= isUploaded === undefined;
            }
            return !hasFailure;
        },
    };
}
