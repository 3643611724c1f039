import { invoke } from '@tauri-apps/api/core';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { App } from '../App';
import { createAppStore } from '../src/state/appStore';
import { FONT_FILES } from '../src/theme/fonts';
import { DesktopContext, type DesktopShell } from './desktopContext';
import { desktopRoutes } from './desktopRoutes';
import { labelActionSheets } from './dom/labelActionSheets';
import { DesktopInput } from './input/DesktopInput';
import { createDesktopServices } from './services/createDesktopServices';
import { createWallpaperService } from './services/createWallpaperService';
import { createErrorLog } from './services/errorLog';
import { createDirectory, openDirectory } from './services/files';
import { createPopoverWindow } from './shell/popoverWindow';
import { quitAfterSaving } from './shell/quit';
import { startTray } from './shell/tray';
import { createWallpaperController } from './wallpaper/wallpaperController';

export async function startDesktopApp(): Promise<void> {
    const dataPath = await invoke<string>('get_data_directory');
    const logError = createErrorLog(openDirectory(dataPath));
    window.addEventListener('error', (event) => logError('Uncaught error', event.error ?? event.message));
    window.addEventListener('unhandledrejection', (event) => logError('Unhandled rejection', event.reason));

    const popover = await createPopoverWindow(logError);
    const [services, wallpaperDirectory] = await Promise.all([
        createDesktopServices(dataPath, popover, logError),
        createDirectory(`${dataPath}/wallpapers`),
        loadAsync(FONT_FILES),
    ]);
    const store = createAppStore(services);
    const wallpaperService = createWallpaperService(wallpaperDirectory, services.system);
    const shell: DesktopShell = {
        popover,
        wallpaper: createWallpaperController(services, store, wallpaperService),
        quit: () => void quitAfterSaving(store, popover).catch((error: unknown) => logError('Quitting failed', error)),
    };
    store.start();
    shell.wallpaper.start();

    labelActionSheets();
    registerRootComponent(() => (
        <DesktopContext value={shell}>
            <App services={services} store={store} routes={desktopRoutes}>
                <DesktopInput />
            </App>
        </DesktopContext>
    ));
    await startTray(store, shell, logError);
    if (!(await invoke<boolean>('is_hidden_launch'))) popover.open();
}
