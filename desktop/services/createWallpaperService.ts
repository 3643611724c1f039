import { invoke } from '@tauri-apps/api/core';

import type { Scene } from '../../src/scene/types';
import type { SystemService } from '../../src/services/core';
import { decodeDataUri } from '../dom/dataUri';
import { PhotoDecodingError, rasterizeScene } from '../dom/rasterizeScene';
import { getPrimaryMonitor, toScreenMetrics } from '../shell/displays';
import { WallpaperError, type WallpaperErrorCode, type WallpaperService } from '../wallpaper/wallpaperService';
import type { FileDirectory } from './files';

async function renderImage(scene: Scene, photoUri: string | null): Promise<{ uri: string; isPhotoOmitted: boolean }> {
    try {
        return { uri: await rasterizeScene(scene, photoUri), isPhotoOmitted: scene.photo !== null && !photoUri };
    } catch (error) {
        if (error instanceof PhotoDecodingError) return renderImage(scene, null);
        throw error;
    }
}

export function createWallpaperService(directory: FileDirectory, system: SystemService): WallpaperService {
    async function applyFile(fileName: string): Promise<void> {
        try {
            await invoke('set_wallpaper', { path: directory.getPath(fileName) });
        } catch (error) {
            await directory.removeFile(fileName);
            const { code, detail } = error as { code: WallpaperErrorCode; detail: string };
            throw new WallpaperError(code, detail);
        }
    }

    return {
        getDisplayMetrics: async () => toScreenMetrics(await getPrimaryMonitor()),
        async setWallpaper(scene, photoUri) {
            const { uri, isPhotoOmitted } = await renderImage(scene, photoUri);
            const previousFileNames = await directory.listFiles();
            // macOS ignores a new image at the current wallpaper's path.
            const fileName = `daubly-${system.createId()}.png`;
            await directory.writeFile(fileName, decodeDataUri(uri));
            await applyFile(fileName);
            await Promise.all(previousFileNames.map(directory.removeFile));
            return { isPhotoOmitted };
        },
    };
}
