/** The app's photo directory. Every `fileName` is `<uuid>.jpg`, and a file never changes once written. */
export interface PhotoFiles {
    listPhotos(): Promise<string[]>;
    /** Resolves to the JPEG's bytes, or to null when the file is missing. */
    readPhoto(fileName: string): Promise<Uint8Array | null>;
    /** Leaves no partial file under `fileName` when it fails. */
    writePhoto(fileName: string, bytes: Uint8Array): Promise<void>;
    /** Resolves when the file is already missing. */
    removePhoto(fileName: string): Promise<void>;
}

export interface BackgroundPhotoService extends PhotoFiles {
    /** Lets the user pick a photo and stores a downsampled copy. Resolves to its file name, or null if cancelled. */
    pickPhoto(): Promise<string | null>;
    /** Resolves to a URI for an image view, or to null when the file is missing. */
    getPhotoUri(fileName: string): Promise<string | null>;
}

/** From 0 to 1. */
export const PHOTO_JPEG_QUALITY = 0.85;
