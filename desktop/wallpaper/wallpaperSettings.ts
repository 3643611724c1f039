import * as v from 'valibot';

import { createVersionedFormat } from '../../src/storage/versionedFormat';

/** The key in `installationStorage`. */
export const WALLPAPER_SETTINGS_KEY = 'desktopWallpaper';

export const wallpaperSettingsFormat = createVersionedFormat(1, v.object({ isAutoUpdateEnabled: v.boolean() }));
