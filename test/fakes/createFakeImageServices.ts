import { useEffect } from 'react';

import type { Scene } from '../../src/scene/types';
import type { PhotoLibraryService, SharedFile, SharingService } from '../../src/services/images';
import { FakePhotoFiles } from './FakePhotoFiles';
import { createTestId } from './FakeSystem';

class FakePhotoLibrary implements PhotoLibraryService {
    isPermissionGranted = true;
    error: Error | null = null;
    savedUris: string[] = [];

    saveImage = async (uri) => {
        if (this.error) throw this.error;
        if (!this.isPermissionGranted) return 'permissionDenied' as const;
        this.savedUris.push(uri);
        return 'saved' as const;
    };
}

class FakeSharing implements SharingService {
    error: Error | null = null;
    sharedFiles: SharedFile[] = [];

    shareFile = async (file) => {
        if (this.error) throw this.error;
        this.sharedFiles.push(file);
    };
}

export class FakeBackgroundPhotos extends FakePhotoFiles {
    pickResult: 'picked' | 'cancelled' | 'unreadable' = 'picked';

    getPhotoUri = async (fileName) => (this.files.has(fileName) ? `file:///photos/${fileName}` : null);

    pickPhoto = async () => {
        if (this.pickResult === 'unreadable') throw new Error('The picked file is not an image');
        if (this.pickResult === 'cancelled') return null;
        const fileName = `${createTestId()}.jpg`;
        this.files.set(fileName, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
        return fileName;
    };
}

class FakeRasterizer {
    error: Error | null = null;
    canDecodePhotos = true;
    captures: { scene: Scene; photoUri: string | null; uri: string }[] = [];

    capture({ scene, photoUri, onCapture, onPhotoError, onError }) {
        if (this.error) return onError(this.error);
        if (photoUri && !this.canDecodePhotos) return onPhotoError();
        const uri = `file:///captures/${this.captures.length + 1}.png`;
        this.captures.push({ scene, photoUri, uri });
        return onCapture(uri);
    }
}

export function createFakeImageServices() {
    const rasterizer = new FakeRasterizer();
    function SceneRasterizer({ scene, photoUri, onCapture, onPhotoError, onError }) {
        useEffect(() => {
            rasterizer.capture({ scene, photoUri, onCapture, onPhotoError, onError });
        }, [scene, photoUri, onCapture, onPhotoError, onError]);
        return null;
    }
    return {
        rasterizer,
        SceneRasterizer,
        photoLibrary: new FakePhotoLibrary(),
        sharing: new FakeSharing(),
        backgroundPhotos: new FakeBackgroundPhotos(),
    };
}
