import type { LockScreenService } from '../../src/services/widgets';

export class FakeLockScreen implements LockScreenService {
    imageUris: string[] = [];
    wallpaperId = 1;
    isAllowed = true;
    /** While set, `setWallpaper` rejects with this error. */
    error: Error | null = null;

    setWallpaper = async (imageUri) => {
        if (this.error) throw this.error;
        if (!this.isAllowed) return false;
        this.imageUris.push(imageUri);
        this.wallpaperId += 1;
        return true;
    };

    getWallpaperId = async () => this.wallpaperId;
}
