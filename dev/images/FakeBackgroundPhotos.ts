import { randomUUID } from 'expo-crypto';

import { encodeDataUri } from '../../desktop/dom/dataUri';
import { downsamplePhoto } from '../../desktop/dom/downsamplePhoto';
import { getPixelSize } from '../../src/scene/imageSize';
import type { BackgroundPhotoService } from '../../src/services/backgroundPhotos';

const STORE_NAME = 'photos';
const PHONE_PIXEL_SIZE = getPixelSize({ width: 440, height: 956, scale: 3 });

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(new Error('An IndexedDB request failed', { cause: request.error }));
    });
}

async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
    const openRequest = indexedDB.open('daubly-photos');
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    const database = await waitForRequest(openRequest);
    try {
        return await waitForRequest(
            createRequest(database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)),
        );
    } finally {
        database.close();
    }
}

function chooseImageFile(): Promise<File | undefined> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
        input.onchange = () => resolve(input.files?.[0]);
        input.oncancel = () => resolve(undefined);
        input.click();
    });
}

/** Keeps photos in IndexedDB and picks them with the browser's file chooser. */
export class FakeBackgroundPhotos implements BackgroundPhotoService {
    listPhotos = async (): Promise<string[]> => (await runRequest((store) => store.getAllKeys())).map(String);

    readPhoto = async (fileName: string): Promise<Uint8Array | null> =>
        (await runRequest((store) => store.get(fileName) as IDBRequest<Uint8Array | undefined>)) ?? null;

    writePhoto = async (fileName: string, bytes: Uint8Array): Promise<void> => {
        await runRequest((store) => store.put(bytes, fileName));
    };

    removePhoto = (fileName: string): Promise<void> => runRequest((store) => store.delete(fileName));

    getPhotoUri = async (fileName: string): Promise<string | null> => {
        const bytes = await this.readPhoto(fileName);
        return bytes && encodeDataUri(bytes, 'image/jpeg');
    };

    pickPhoto = async (): Promise<string | null> => {
        const file = await chooseImageFile();
        if (!file) return null;
        const fileName = `${randomUUID()}.jpg`;
        await this.writePhoto(
            fileName,
            await downsamplePhoto(new Uint8Array(await file.arrayBuffer()), PHONE_PIXEL_SIZE),
        );
        return fileName;
    };
}
