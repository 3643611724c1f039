import { isLive, isPurged } from '../domain/tombstone';
import type { CardDocument } from '../domain/types';
import type { CloudFile } from '../services/sync';
import { parsePhotoFileName, type PhotoFileName } from './fileNames';
import { MAX_PHOTO_FILE_BYTES } from './limits';

export type CloudPhoto = CloudFile & PhotoFileName;

export interface PhotoPlan {
    uploads: { cardId: string; photoUri: string }[];
    /** Can hold several copies of one photo; the first valid one is kept. */
    downloads: CloudPhoto[];
    obsoleteFileNames: string[];
}

interface PhotoInventory {
    documents: readonly CardDocument[];
    localPhotoUris: readonly string[];
    files: readonly CloudFile[];
    deviceId: string;
}

/** Compares the photos that live cards use with those on the device and in the cloud. */
export function planPhotoSync({ documents, localPhotoUris, files, deviceId }: PhotoInventory): PhotoPlan {
    const documentsById = new Map(documents.map((document) => [document.card.id, document]));
    const localPhotos = new Set(localPhotoUris);
    const uploadedCardIds = new Set<string>();
    const plan: PhotoPlan = { uploads: [], downloads: [], obsoleteFileNames: [] };

    for (const file of files) {
        const parsedName = parsePhotoFileName(file.name);
        const document = parsedName && documentsById.get(parsedName.cardId);
        if (!parsedName || !document) continue;
        const photo = { ...file, ...parsedName };
        if (photo.photoUri !== document.card.photoUri) {
            // Another device's photo can arrive before the card record that uses it.
            if (photo.deviceId === deviceId || isPurged(document)) plan.obsoleteFileNames.push(photo.name);
        } else if (isComplete(photo) && isLive(document)) {
            uploadedCardIds.add(photo.cardId);
            if (!localPhotos.has(photo.photoUri)) plan.downloads.push(photo);
        }
    }

    for (const { card } of documents.filter(isLive)) {
        const { id: cardId, photoUri } = card;
        if (photoUri === null || uploadedCardIds.has(cardId)) continue;
        if (localPhotos.has(photoUri)) plan.uploads.push({ cardId, photoUri });
    }
    return plan;
}

function isComplete({ size, byteCount }: CloudPhoto): boolean {
    return byteCount <= MAX_PHOTO_FILE_BYTES && (size ?? byteCount) === byteCount;
}
