import type { Scene } from '../../src/scene/types';
import type { ScreenMetrics } from '../../src/services/core';

/** `failed` covers rendering, writing and the system's program. */
export type WallpaperErrorCode = 'unsupportedDesktop' | 'notApplied' | 'failed';

export class WallpaperError extends Error {
    constructor(
        readonly code: WallpaperErrorCode,
        detail: string,
    ) {
        super(`Setting the wallpaper failed with code=${code}: ${detail}`);
    }
}

export interface WallpaperService {
    /** Describes the primary display. */
    getDisplayMetrics(): Promise<ScreenMetrics>;
    /** Draws no photo when `photoUri` is null or unreadable. */
    setWallpaper(scene: Scene, photoUri: string | null): Promise<{ isPhotoOmitted: boolean }>;
}
