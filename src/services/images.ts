import type { ComponentType } from 'react';

import type { Scene } from '../scene/types';
import type { BackgroundPhotoService } from './backgroundPhotos';

/** A PNG of exactly the scene's pixel size. */
export interface CapturedImage {
    /** A `data:` URI in a DOM. On a phone, the `file://` URI of a temporary file that later captures delete. */
    uri: string;
    /** The scene has a photo that is missing or unreadable, and the image was drawn without it. */
    isPhotoOmitted: boolean;
}

export interface SceneRasterizerProps {
    scene: Scene;
    /** The resolved URI of `scene.photo`, or null to draw no photo. */
    photoUri: string | null;
    onCapture(uri: string): void;
    onPhotoError(): void;
    onError(error: unknown): void;
}

export type SaveImageResult = 'saved' | 'permissionDenied';

export interface PhotoLibraryService {
    /** Asks for add-only permission, on every call, then adds the image at `uri`. */
    saveImage(uri: string): Promise<SaveImageResult>;
}

export interface SharedFile {
    /** The name that the recipient sees, with its extension and no directory. */
    fileName: string;
    mimeType: string;
    /** The uniform type identifier that iOS uses, for example `public.png`. */
    typeIdentifier: string;
    content: { uri: string } | { bytes: Uint8Array };
}

export interface SharingService {
    /** Opens the share sheet, or a save dialog on the desktop. Resolves when it closes, whether or not it was used. */
    shareFile(file: SharedFile): Promise<void>;
}

export interface ImageServices {
    /** Draws its scene out of sight and calls exactly one of its callbacks. Use it through `useSceneCapture`. */
    SceneRasterizer: ComponentType<SceneRasterizerProps>;
    /** Null on the desktop. */
    photoLibrary: PhotoLibraryService | null;
    sharing: SharingService;
    backgroundPhotos: BackgroundPhotoService;
}
