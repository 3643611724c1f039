import { createContext, use } from 'react';

import type { PopoverWindow } from './shell/popoverWindow';
import type { WallpaperController } from './wallpaper/wallpaperController';

/** What the desktop's own screens need beyond `Services`. */
export interface DesktopShell {
    popover: PopoverWindow;
    wallpaper: WallpaperController;
    /** Stores pending changes first, and asks before quitting if that fails. */
    quit(): void;
}

export const DesktopContext = createContext<DesktopShell | null>(null);

export function useDesktopShell(): DesktopShell {
    const shell = use(DesktopContext);
    if (!shell) throw new Error('DesktopContext has no provider');
    return shell;
}
