import { ShareScreen } from '../../screens/share/ShareScreen';
import { WallpaperPreviewScreen } from '../../screens/wallpaper/WallpaperPreviewScreen';
import { WallpaperSavedSheet } from '../../screens/wallpaper/WallpaperSavedSheet';
import { WallpaperScreen } from '../../screens/wallpaper/WallpaperScreen';
import type { RouteTable } from '../routeTable';

export type ImageParams = {
    Wallpaper: { cardId: string };
    WallpaperPreview: { cardId: string; themeId: string };
    WallpaperSaved: { cardId: string; isPhotoOmitted: boolean };
    Share: { cardId: string };
};

export const imageRoutes: RouteTable<ImageParams> = {
    Wallpaper: { component: WallpaperScreen },
    WallpaperPreview: { component: WallpaperPreviewScreen },
    WallpaperSaved: { component: WallpaperSavedSheet, presentation: 'sheet' },
    Share: { component: ShareScreen },
};
